// Paper's text input in the app's style, with autocorrect and autofill off so nothing is learned.
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';

import { RADIUS, SIZE } from '../constants/theme.js';
import { usePalette, useScheme } from '../contexts/AppearanceContext.js';
import { MONOSPACE_FONT } from './Text.js';

/** `action` is an optional `{ icon, label, onPress }` at the end of the box. */
export function TextBox({ action, isMonospace, style, ...props }) {
  const palette = usePalette();
  const actionButton = action && (
    <TextInput.Icon
      icon={action.icon}
      accessibilityLabel={action.label}
      onPress={action.onPress}
      forceTextInputFocus={false}
      size={22}
      style={styles.action}
    />
  );

  return (
    <TextInput
      mode="outlined"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      scrollEnabled={false}
      importantForAutofill="no"
      keyboardAppearance={useScheme()}
      right={actionButton}
      outlineColor={palette.field}
      outlineStyle={styles.outline}
      contentStyle={isMonospace && styles.monospace}
      style={[
        props.multiline ? styles.multiline : styles.singleLine,
        { backgroundColor: palette.field },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  singleLine: { height: SIZE.control },
  multiline: { minHeight: 88 },
  outline: { borderRadius: RADIUS.control },
  monospace: { fontFamily: MONOSPACE_FONT },
  action: { width: SIZE.touchTarget, height: SIZE.touchTarget },
});
