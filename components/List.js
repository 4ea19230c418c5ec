// Virtualised lists of cards, plain or in sections, with the standard margin and spacing.
import { FlatList, SectionList, StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../constants/theme.js';
import { Card } from './Card.js';
import { Section } from './Section.js';

const LIST_PROPS = {
  initialNumToRender: 8,
  maxToRenderPerBatch: 6,
  windowSize: 5,
  keyboardDismissMode: 'on-drag',
  keyboardShouldPersistTaps: 'handled',
};

/** `bottomSpace` keeps the last row clear of a floating button. */
export function List({ bottomSpace = SPACE.lg, ...props }) {
  const contentStyle = [styles.content, { paddingBottom: bottomSpace }];
  return <FlatList {...LIST_PROPS} contentContainerStyle={contentStyle} {...props} />;
}

export function ListHeading({ title, note }) {
  return (
    <View style={styles.heading}>
      <Section title={title} note={note} />
    </View>
  );
}

function renderSectionHeader({ section }) {
  return <ListHeading title={section.title} note={section.note} />;
}

/** A section has a `title` and an optional `note`. Empty sections are left out. */
export function SectionedList({ sections, ...props }) {
  return (
    <SectionList
      {...LIST_PROPS}
      sections={sections.filter((section) => section.data.length > 0)}
      renderSectionHeader={renderSectionHeader}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

export function ListCard(props) {
  return <Card isPadded={false} style={styles.card} {...props} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACE.lg, paddingTop: SPACE.xs },
  heading: { paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
  card: { borderRadius: RADIUS.row, marginBottom: SPACE.sm },
});
