// A small tinted label for a state.
import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '../constants/theme.js';
import { useTint } from '../contexts/AppearanceContext.js';
import { Icon } from './Icon.js';
import { Inline } from './Layout.js';
import { Text } from './Text.js';

export function Badge({ label, icon, tone }) {
  return (
    <Inline gap="xs" style={[styles.badge, { backgroundColor: useTint(tone) }]}>
      {icon && <Icon name={icon} tone={tone} size={13} />}
      <Text variant="badge" tone={tone}>
        {label}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.chip,
  },
});
