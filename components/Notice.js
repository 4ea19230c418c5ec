// A tinted message within a page. Warnings and errors are announced.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '../constants/theme.js';
import { useTint } from '../contexts/AppearanceContext.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { describeError } from '../utils/describeError.js';
import { Icon } from './Icon.js';
import { Column, Inline } from './Layout.js';
import { Text } from './Text.js';

export const ICONS_BY_TONE = {
  accent: 'information-circle-outline',
  good: 'checkmark-circle-outline',
  caution: 'warning-outline',
  danger: 'alert-circle-outline',
};

export function Notice({ tone = 'accent', title, message, children }) {
  const isAlert = tone === 'caution' || tone === 'danger';
  useAnnouncement(isAlert && [title, message].filter(Boolean).join('. '));

  return (
    <Inline gap="md" style={[styles.notice, { backgroundColor: useTint(tone) }]}>
      <Icon name={ICONS_BY_TONE[tone]} tone={tone} />
      <Column gap="md" isFlexible>
        <Column gap="xs" role={isAlert ? 'alert' : undefined}>
          {title && <Text variant="chip">{title}</Text>}
          <Text variant="note">{message}</Text>
        </Column>
        {children && <Inline wraps>{children}</Inline>}
      </Column>
    </Inline>
  );
}

export function ErrorNotice({ error }) {
  const { t } = useTranslation();
  return error ? <Notice tone="danger" message={describeError(t, error)} /> : null;
}

const styles = StyleSheet.create({
  notice: { alignItems: 'flex-start', padding: SPACE.lg, borderRadius: RADIUS.row },
});
