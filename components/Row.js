// A row of a grouped card: icon tile, label, description and a trailing value or control.
import { StyleSheet } from 'react-native';

import { SPACE } from '../constants/theme.js';
import { Icon } from './Icon.js';
import { IconTile } from './IconTile.js';
import { Column, Inline } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

export function Row({ icon, tone, leading, label, description, trailing, onPress, ...props }) {
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <Column isFlexible>
        <Text variant="label">{label}</Text>
        {Boolean(description) && (
          <Text variant="caption" tone="secondaryText">
            {description}
          </Text>
        )}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} />)}
    </>
  );

  if (!onPress) return <Inline style={styles.row}>{content}</Inline>;
  return (
    <Touchable onPress={onPress} style={styles.row} {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
