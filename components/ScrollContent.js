// Scrolling page content with the standard margin and spacing.
import { ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '../constants/theme.js';

export function ScrollContent({ children }) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.lg, padding: SPACE.lg, paddingTop: SPACE.sm },
});
