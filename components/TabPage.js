// The frame of a tab: a large title, its actions, and controls that stay above the content.
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACE } from '../constants/theme.js';
import { Column, Inline } from './Layout.js';
import { Text } from './Text.js';

export function TabPage({ title, actions, controls, children }) {
  return (
    <View style={[styles.page, { paddingTop: useSafeAreaInsets().top }]}>
      <Column gap="md" style={styles.header}>
        <Inline style={styles.titleRow}>
          <Text variant="tabTitle" role="heading">
            {title}
          </Text>
          <Inline gap="xs">{actions}</Inline>
        </Inline>
        {controls}
      </Column>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: { padding: SPACE.lg, paddingBottom: SPACE.sm },
  titleRow: { minHeight: SIZE.touchTarget, justifyContent: 'space-between' },
});
