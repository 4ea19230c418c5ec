// An icon-only button with a spoken label.
import { StyleSheet } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';

import { SIZE } from '../constants/theme.js';
import { usePalette } from '../contexts/AppearanceContext.js';

export function IconButton({ icon, label, tone = 'accent', size = 22, onPress, style, ...props }) {
  return (
    <PaperIconButton
      icon={icon}
      size={size}
      iconColor={usePalette()[tone]}
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={[styles.button, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    borderRadius: SIZE.touchTarget / 2,
    margin: 0,
  },
});
