// An account's one-time code, which a tap copies. A counter-based code appears only on request.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '../constants/theme.js';
import { useCore } from '../contexts/CoreContext.js';
import { useAction } from '../hooks/useAction.js';
import { useCopySecret } from '../hooks/useCopySecret.js';
import { useTimedCode } from '../hooks/useTimedCode.js';
import { formatOtpCode } from '../utils/formatText.js';
import { ActionChip } from './Button.js';
import { CountdownRing } from './CountdownRing.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { Inline } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

function CopyableCode({ code, tone = 'accent', hint, caption, showsCopyIcon, children }) {
  const { t } = useTranslation();
  const copySecret = useCopySecret();
  return (
    <Touchable
      aria-label={t('otp.copyCode', { code: formatOtpCode(code) })}
      accessibilityHint={hint}
      onPress={() => copySecret(code)}
      style={styles.code}
    >
      <Inline wraps style={styles.digits}>
        <Text variant="code" tone={tone} isMonospace>
          {formatOtpCode(code)}
        </Text>
        {caption && (
          <Text variant="badge" tone="secondaryText">
            {caption}
          </Text>
        )}
      </Inline>
      {children}
      {showsCopyIcon && <Icon name="copy-outline" tone="accent" size={22} />}
    </Touchable>
  );
}

function TimedCode({ account: { otp }, isVisible = true, showsCopyIcon }) {
  const { t } = useTranslation();
  const { code, nextCode, remainingSeconds } = useTimedCode(otp, isVisible);
  const tone = nextCode ? 'caution' : 'accent';
  return (
    <CopyableCode
      code={code}
      tone={tone}
      hint={t('otp.secondsLeft', { count: remainingSeconds })}
      caption={nextCode && `${t('otp.next')}\n${formatOtpCode(nextCode)}`}
      showsCopyIcon={showsCopyIcon}
    >
      <CountdownRing remainingSeconds={remainingSeconds} period={otp.period} tone={tone} />
    </CopyableCode>
  );
}

function CounterCode({ account, showsCopyIcon }) {
  const { t } = useTranslation();
  const { accounts } = useCore();
  const [shown, setShown] = useState(null);
  const [showNextCode, isBusy] = useAction(async () => {
    const code = await accounts.takeOtpCode(account.id);
    setShown({ code, otp: accounts.getAccount(account.id)?.otp });
  });

  // A code is stale once the counter has moved on elsewhere, or the key has changed.
  if (shown?.otp !== account.otp) {
    return (
      <ActionChip icon="eye-outline" label={t('otp.show')} isBusy={isBusy} onPress={showNextCode} />
    );
  }
  return (
    <>
      <CopyableCode code={shown.code} showsCopyIcon={showsCopyIcon} />
      <IconButton icon="refresh-outline" label={t('otp.showNext')} onPress={showNextCode} />
    </>
  );
}

export function OtpCode({ style, ...props }) {
  const Code = props.account.otp.type === 'hotp' ? CounterCode : TimedCode;
  return (
    <Inline style={style}>
      <Code {...props} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  code: { flex: 1, gap: SPACE.lg + SPACE.xs, paddingRight: 3, borderRadius: RADIUS.tile },
  digits: { flex: 1, rowGap: 0, columnGap: SPACE.md },
});
