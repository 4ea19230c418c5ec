// One choice among short options, as chips that wrap or scroll sideways.
import { ScrollView, StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '../constants/theme.js';
import { usePalette } from '../contexts/AppearanceContext.js';
import { Inline } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

function Chip({ label, count, isSelected, onPress }) {
  const palette = usePalette();
  const backgroundColor = isSelected ? palette.accent : palette.field;
  const borderColor = isSelected ? palette.accent : palette.hairline;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, { backgroundColor, borderColor }]}
    >
      <Text variant="chip" tone={isSelected ? 'onAccent' : 'text'}>
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="caption" tone={isSelected ? 'onAccent' : 'secondaryText'}>
          {count}
        </Text>
      )}
    </Touchable>
  );
}

/** Each option is `{ value, label, count }`; `count` is optional. */
export function ChoiceChips({ label, options, selectedValue, onSelect, scrolls }) {
  const chips = (
    <Inline role="radiogroup" aria-label={label} wraps={!scrolls}>
      {options.map(({ value, ...chipProps }) => (
        <Chip
          key={value}
          {...chipProps}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </Inline>
  );

  if (!scrolls) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.chip,
    borderWidth: StyleSheet.hairlineWidth,
  },
  // The chips scroll to the edges of the screen, through the page margin.
  scroller: { flexGrow: 0, marginHorizontal: -SPACE.lg },
  scrollerContent: { paddingHorizontal: SPACE.lg },
});
