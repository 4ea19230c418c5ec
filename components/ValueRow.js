// A labelled value in a grouped card, with an optional copy button.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACE } from '../constants/theme.js';
import { IconButton } from './IconButton.js';
import { Column, Inline } from './Layout.js';
import { Text } from './Text.js';

/** `children` replaces the plain text of `value`. `onCopy` receives `value`. */
export function ValueRow({ label, value, onCopy, action, children }) {
  const { t } = useTranslation();
  return (
    <Inline gap="xs" style={styles.row}>
      <Column isFlexible style={styles.content}>
        <Text variant="caption" tone="secondaryText">
          {label}
        </Text>
        {children ?? <Text>{value}</Text>}
      </Column>
      {action}
      {onCopy && (
        <IconButton
          icon="copy-outline"
          label={t('common.copyValue', { label })}
          onPress={() => onCopy(value)}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: SPACE.lg, paddingRight: SPACE.sm, paddingVertical: SPACE.md },
  content: { gap: 2, paddingRight: SPACE.sm },
});
