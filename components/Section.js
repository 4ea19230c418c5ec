// A part of a page, with a heading above it and an optional note below.
import { StyleSheet } from 'react-native';

import { SPACE } from '../constants/theme.js';
import { Column } from './Layout.js';
import { Text } from './Text.js';

export function Section({ title, note, children }) {
  return (
    <Column gap="sm" style={title && styles.titled}>
      {title && (
        <Text variant="section" tone="secondaryText" role="heading" style={styles.inset}>
          {title}
        </Text>
      )}
      {children}
      {note && (
        <Text variant="caption" tone="secondaryText" style={styles.inset}>
          {note}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  titled: { marginTop: SPACE.sm },
  inset: { paddingHorizontal: SPACE.xs },
});
