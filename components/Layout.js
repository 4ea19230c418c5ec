// Spacing primitives: a vertical stack and a horizontal one.
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../constants/theme.js';

/** `gap` is a key of SPACE. `isFlexible` takes the space that a parent Inline has left. */
export function Column({ gap, isFlexible, style, ...props }) {
  return <View style={[{ gap: SPACE[gap] }, isFlexible && styles.flexible, style]} {...props} />;
}

export function Inline({ gap = 'sm', wraps, style, ...props }) {
  return (
    <View style={[styles.inline, { gap: SPACE[gap] }, wraps && styles.wrap, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
