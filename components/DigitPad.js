// The navy keypad sheet: digits, a fingerprint key, an erase key and a confirm key.
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SIZE, SPACE } from '../constants/theme.js';
import { usePalette } from '../contexts/AppearanceContext.js';
import { playTapHaptic } from '../utils/haptics.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const KEY_HEIGHT_RATIO = 0.078;

function Key({ label, icon, disabled, onPress }) {
  const height = useWindowDimensions().height * KEY_HEIGHT_RATIO;
  const { navyPressed } = usePalette();

  function handlePress() {
    playTapHaptic();
    onPress();
  }

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      rippleColor={navyPressed}
      underlayColor={navyPressed}
      onPress={handlePress}
      style={[styles.key, { height }]}
    >
      {icon ? (
        <Icon name={icon} tone="onNavy" size={28} />
      ) : (
        <Text variant="code" tone="onNavy" style={styles.digit}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

/** `confirm` is `{ label, disabled, isBusy, onPress }`. Without `onBiometrics` that key is absent. */
export function DigitPad({ disabled, onDigit, onErase, onBiometrics, confirm }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.lg;

  const renderDigit = (digit) => (
    <Key key={digit} label={digit} disabled={disabled} onPress={() => onDigit(digit)} />
  );

  return (
    <View style={[styles.sheet, { backgroundColor: palette.navy, paddingBottom }]}>
      <View style={styles.grid}>
        {Array.from('123456789', renderDigit)}
        {onBiometrics ? (
          <Key label={t('pin.useBiometrics')} icon="finger-print" onPress={onBiometrics} />
        ) : (
          <View style={styles.key} />
        )}
        {renderDigit('0')}
        <Key
          label={t('pin.erase')}
          icon="backspace-outline"
          disabled={disabled}
          onPress={onErase}
        />
      </View>
      <Touchable
        aria-label={confirm.label}
        disabled={confirm.disabled}
        rippleColor={`${palette.navy}29`}
        onPress={confirm.onPress}
        style={[styles.confirm, { backgroundColor: palette.onNavy }]}
      >
        {confirm.isBusy && <ActivityIndicator aria-hidden color={palette.navy} />}
        <Text variant="header" tone="navy" isCentered>
          {confirm.label}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  key: { width: '33.3%', justifyContent: 'center', borderRadius: RADIUS.card },
  digit: { fontSize: 28, lineHeight: 34 },
  confirm: {
    minHeight: SIZE.control,
    justifyContent: 'center',
    gap: SPACE.sm,
    borderRadius: RADIUS.control,
  },
});
