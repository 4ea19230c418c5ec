// The frame of a tab: a large title, its actions, and controls that stay above the content.
import { StyleSheet } from 'react-native';

import { SIZE, SPACE } from '../constants/theme.js';
import { Column, Inline } from './Layout.js';
import { ScreenFrame } from './ScreenFrame.js';
import { Text } from './Text.js';

export function TabPage({ title, actions, controls, children }) {
  return (
    <ScreenFrame>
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
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACE.lg, paddingBottom: SPACE.sm },
  titleRow: { minHeight: SIZE.touchTarget, justifyContent: 'space-between' },
});
