// The host that a code points to, never truncated, with its HTTPS or HTTP badge and any warnings.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACE } from '../constants/theme.js';
import { useIsHttpRefused } from '../hooks/useIsHttpRefused.js';
import { Badge } from './Badge.js';
import { Card } from './Card.js';
import { Notice } from './Notice.js';
import { Text } from './Text.js';

export function TargetCard({ target, source, question }) {
  const { t } = useTranslation();
  const isHttpRefused = useIsHttpRefused(target);

  return (
    <>
      <Card style={styles.card}>
        <Text variant="tabTitle" role="heading" isCentered style={styles.host}>
          {target.displayHost}
        </Text>
        {target.isSecure ? (
          <Badge icon="lock-closed" tone="good" label={t('target.https')} />
        ) : (
          <Badge icon="lock-open" tone="danger" label={t('target.http')} />
        )}
        <Text tone="secondaryText" isCentered>
          {question}
        </Text>
      </Card>
      {isHttpRefused && (
        <Notice tone="danger" title={t('target.httpRefused')} message={t('errors.httpRefused')} />
      )}
      {source !== 'camera' && <Notice tone="caution" message={t(`target.source.${source}`)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.xl },
  host: { fontSize: 28, lineHeight: 34 },
});
