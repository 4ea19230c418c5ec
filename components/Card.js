// Cards: one with padded content, and one that separates rows with hairlines.
import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { CARD_SHADOW, RADIUS, SPACE } from '../constants/theme.js';
import { usePalette } from '../contexts/AppearanceContext.js';

export function Card({ isPadded = true, style, ...props }) {
  const backgroundColor = usePalette().card;
  return (
    <View style={[styles.card, isPadded && styles.padded, { backgroundColor }, style]} {...props} />
  );
}

export function RowGroup({ children, ...props }) {
  return (
    <Card isPadded={false} {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider leftInset />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, boxShadow: CARD_SHADOW, overflow: 'hidden' },
  padded: { padding: SPACE.lg, gap: SPACE.lg },
});
