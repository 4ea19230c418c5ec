// A masked value that can be copied, and revealed by a tap or for as long as a button is held.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SIZE } from '../constants/theme.js';
import { useCopySecret } from '../hooks/useCopySecret.js';
import { Icon } from './Icon.js';
import { MASKED_TEXT, SecretText } from './SecretText.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { ValueRow } from './ValueRow.js';

export function SecretRow({ label, value, revealsOnHold }) {
  const { t } = useTranslation();
  const copySecret = useCopySecret();
  const [isRevealed, setIsRevealed] = useState(false);
  const toggleReveal = () => setIsRevealed(!isRevealed);

  const tapProps = {
    'aria-label': t(isRevealed ? 'common.hideValue' : 'common.showValue', { label }),
    onPress: toggleReveal,
  };
  // A screen reader cannot hold a button while it reads the value, so its activation toggles.
  const holdProps = {
    'aria-label': t('common.holdToShowValue', { label }),
    onPressIn: () => setIsRevealed(true),
    onPressOut: () => setIsRevealed(false),
    accessibilityActions: [{ name: 'activate', label: tapProps['aria-label'] }],
    onAccessibilityTap: toggleReveal,
    onAccessibilityAction: toggleReveal,
  };
  const revealButton = (
    <Touchable style={styles.revealButton} {...(revealsOnHold ? holdProps : tapProps)}>
      <Icon name={isRevealed ? 'eye-off-outline' : 'eye-outline'} tone="accent" size={22} />
    </Touchable>
  );

  return (
    <ValueRow label={label} value={value} onCopy={copySecret} action={revealButton}>
      {isRevealed ? (
        <SecretText value={value} />
      ) : (
        <Text isMonospace aria-hidden>
          {MASKED_TEXT}
        </Text>
      )}
    </ValueRow>
  );
}

const styles = StyleSheet.create({
  revealButton: { justifyContent: 'center', borderRadius: SIZE.touchTarget / 2 },
});
