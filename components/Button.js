// A filled, tinted or plain button. Paper's Button truncates its label, so this one uses its ripple.
import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADIUS, SIZE, SPACE } from '../constants/theme.js';
import { usePalette, useTint } from '../contexts/AppearanceContext.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

export function Button({
  label,
  icon,
  variant = 'filled',
  tone = 'accent',
  isCompact,
  isBusy,
  disabled,
  style,
  ...props
}) {
  const palette = usePalette();
  const backgroundColor = { filled: palette[tone], tinted: useTint(tone) }[variant];
  const contentTone = variant === 'filled' ? 'onAccent' : tone;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, !isCompact && styles.fullSize, { backgroundColor }, style]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[contentTone]} />}
      {!isBusy && icon && <Icon name={icon} tone={contentTone} size={isCompact ? 18 : 20} />}
      <Text variant={isCompact ? 'chip' : 'label'} tone={contentTone} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

/** A small tinted button for the secondary actions of a card. */
export function ActionChip(props) {
  return <Button variant="tinted" isCompact {...props} />;
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  fullSize: { minHeight: SIZE.control, paddingHorizontal: SPACE.lg },
});
