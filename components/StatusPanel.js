// A large icon with a title and a message: an empty state, or the result of an action.
import { StyleSheet } from 'react-native';

import { SPACE } from '../constants/theme.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { IconTile } from './IconTile.js';
import { Column } from './Layout.js';
import { Text } from './Text.js';

/** It fills and centres in the free height, unless `isCompact`. `isResult` announces it. */
export function StatusPanel({ icon, tone, title, message, isResult, isCompact, children }) {
  useAnnouncement(isResult && [title, message].filter(Boolean).join('. '));

  return (
    <Column gap="xl" style={!isCompact && styles.filling}>
      <Column gap="sm" role={isResult ? 'alert' : undefined} style={styles.summary}>
        <IconTile icon={icon} tone={tone} size={isCompact ? 56 : 80} />
        <Text variant="title" role="heading" isCentered style={styles.title}>
          {title}
        </Text>
        {Boolean(message) && (
          <Text tone="secondaryText" isCentered>
            {message}
          </Text>
        )}
      </Column>
      {children && <Column gap="md">{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  filling: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACE.xl },
  summary: { alignItems: 'center', paddingHorizontal: SPACE.sm },
  title: { marginTop: SPACE.sm },
});
