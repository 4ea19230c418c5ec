// Text in the app's type scale and palette.
import { Platform, StyleSheet, Text as NativeText } from 'react-native';

import { TYPE_SCALE } from '../constants/theme.js';
import { usePalette } from '../contexts/AppearanceContext.js';

export const MONOSPACE_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' });

// Display sizes grow less with the system's text size, as the platforms' own titles do.
const MAX_SCALE_BY_VARIANT = { tabTitle: 1.25, title: 1.4, code: 1.3, header: 1.5 };

export function Text({
  variant = 'body',
  tone = 'text',
  isMonospace,
  isCentered,
  style,
  ...props
}) {
  const palette = usePalette();
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={MAX_SCALE_BY_VARIANT[variant]}
      style={[
        TYPE_SCALE[variant],
        styles.text,
        { color: palette[tone] },
        isMonospace && styles.monospace,
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  monospace: { fontFamily: MONOSPACE_FONT },
  centered: { textAlign: 'center' },
});
