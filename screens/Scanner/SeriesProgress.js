// The counter of a series of transfer codes, such as "2 of 4".
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/Badge.js';
import { ActionChip } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Inline } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { SPACE } from '../../constants/theme.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';

export function SeriesProgress({ receivedCount, totalCount, onFinish }) {
  const { t } = useTranslation();
  const counter = t('import.transfer.progress', { received: receivedCount, total: totalCount });
  useAnnouncement(counter);

  return (
    <Card style={styles.card}>
      <Inline wraps role="status">
        <Badge icon="checkmark-circle" tone="good" label={counter} />
        <Text variant="chip">{t('import.transfer.hint')}</Text>
      </Inline>
      <ActionChip label={t('import.transfer.finish')} onPress={onFinish} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { maxWidth: '100%', gap: SPACE.sm, padding: SPACE.md },
});
