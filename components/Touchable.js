// A pressable area with Paper's press feedback, which lays out its children itself.
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { DISABLED_OPACITY, SIZE } from '../constants/theme.js';

export function Touchable({ role = 'button', disabled, onPress, style, children, ...props }) {
  return (
    <TouchableRipple
      borderless
      role={role}
      disabled={disabled}
      onPress={() => onPress?.()}
      style={[styles.touchable, disabled && styles.disabled, style]}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  touchable: {
    minHeight: SIZE.touchTarget,
    minWidth: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  disabled: { opacity: DISABLED_OPACITY },
});
