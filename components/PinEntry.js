// A full screen that asks for a PIN. It shows only the digits typed, never the PIN's length.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../constants/limits.js';
import { SPACE } from '../constants/theme.js';
import { usePalette } from '../contexts/AppearanceContext.js';
import { useIsCovered } from '../contexts/CoverContext.js';
import { useAction } from '../hooks/useAction.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useBiometricPrompt } from '../hooks/useBiometricPrompt.js';
import { useLockoutSeconds } from '../hooks/useLockoutSeconds.js';
import { describeError } from '../utils/describeError.js';
import { formatCountdown } from '../utils/formatText.js';
import { AppMark } from './AppMark.js';
import { DigitPad } from './DigitPad.js';
import { Inline } from './Layout.js';
import { PageHeader } from './PageHeader.js';
import { ScreenFrame } from './ScreenFrame.js';
import { Text } from './Text.js';

const MIN_HEIGHT_FOR_MARK = 700;
const DOT_SIZE = 14;

function PinDots({ count }) {
  const { t } = useTranslation();
  const { text: backgroundColor, hairline: borderColor } = usePalette();
  return (
    <Inline
      accessible
      role="img"
      aria-label={t('pin.digitCount', { count })}
      style={[styles.dots, { borderColor }]}
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.dot, { backgroundColor }]} />
      ))}
    </Inline>
  );
}

/** `onSubmit(pin)` and the optional `onBiometrics()` report a failure by rejecting. */
export function PinEntry({
  title,
  message,
  confirmLabel,
  onSubmit,
  onBiometrics,
  onBack,
  children,
}) {
  const { t } = useTranslation();
  const showsMark = useWindowDimensions().height >= MIN_HEIGHT_FOR_MARK;
  const [pin, setPin] = useState('');
  const [error, setError] = useState(null);
  const lockoutSeconds = useLockoutSeconds();
  const promptBiometrics = useBiometricPrompt(onBiometrics, setError);
  if (useIsCovered() && pin) setPin('');

  const [submitPin, isBusy] = useAction(async () => {
    setError(null);
    try {
      await onSubmit(pin);
    } finally {
      setPin('');
    }
  }, setError);

  function appendDigit(digit) {
    setError(null);
    setPin((current) => (current + digit).slice(0, MAX_PIN_LENGTH));
  }

  function getErrorText() {
    if (lockoutSeconds > 0) return t('pin.lockedOut', { time: formatCountdown(lockoutSeconds) });
    return error && error.code !== 'lockedOut' ? describeError(t, error) : null;
  }

  const errorText = getErrorText();
  const disabled = isBusy || lockoutSeconds > 0;
  useAnnouncement(error && describeError(t, error));

  return (
    <ScreenFrame>
      {onBack && <PageHeader onBack={onBack} />}
      <ScrollView tabIndex={0} contentContainerStyle={styles.prompt}>
        {showsMark && <AppMark size={64} />}
        <Text variant="title" role="heading" isCentered>
          {title}
        </Text>
        <Text
          variant="note"
          tone={errorText ? 'danger' : 'secondaryText'}
          role={errorText ? 'alert' : undefined}
          isCentered
          style={styles.message}
        >
          {errorText ?? message}
        </Text>
        <PinDots count={pin.length} />
        {children}
      </ScrollView>
      <DigitPad
        disabled={disabled}
        onDigit={appendDigit}
        onErase={() => setPin((current) => current.slice(0, -1))}
        onBiometrics={promptBiometrics}
        confirm={{
          label: confirmLabel ?? t('common.continue'),
          disabled: disabled || pin.length < MIN_PIN_LENGTH,
          isBusy,
          onPress: submitPin,
        }}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.md,
  },
  message: { minHeight: 40 },
  // The line is wide enough for the longest PIN, whatever the length of this one.
  dots: {
    width: MAX_PIN_LENGTH * (DOT_SIZE + SPACE.lg),
    height: DOT_SIZE + SPACE.md,
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: SPACE.lg,
    borderBottomWidth: 2,
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
});
