// Backup: the way to Export and to Import.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BackupStatusRow } from '../components/BackupStatusRow.js';
import { RowGroup } from '../components/Card.js';
import { Page } from '../components/Page.js';
import { Row } from '../components/Row.js';
import { StatusPanel } from '../components/StatusPanel.js';

export default function Backup() {
  const { t } = useTranslation();
  return (
    <Page title={t('backup.title')}>
      <StatusPanel
        isCompact
        icon="shield-checkmark-outline"
        title={t('backup.heading')}
        message={t('backup.message')}
      />
      <RowGroup>
        <BackupStatusRow
          icon="share-outline"
          label={t('export.title')}
          onPress={() => router.navigate('/export')}
        />
        <Row
          icon="download-outline"
          label={t('import.title')}
          description={t('import.summary')}
          onPress={() => router.navigate('/import')}
        />
      </RowGroup>
    </Page>
  );
}
