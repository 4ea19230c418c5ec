// A virtualised list of cards with the standard margin and spacing.
import { FlatList, StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '../constants/theme.js';
import { Card } from './Card.js';

/** `bottomSpace` keeps the last row clear of a floating button. */
export function List({ bottomSpace = SPACE.lg, ...props }) {
  return (
    <FlatList
      initialNumToRender={8}
      maxToRenderPerBatch={6}
      windowSize={5}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottomSpace }]}
      {...props}
    />
  );
}

export function ListCard(props) {
  return <Card isPadded={false} style={styles.card} {...props} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs },
  card: { borderRadius: RADIUS.row, marginBottom: SPACE.sm },
});
