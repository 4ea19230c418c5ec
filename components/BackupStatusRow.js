// A row that says how old the last export is, and whether it holds every change.
import { useTranslation } from 'react-i18next';

import { hasUnexportedChanges } from '../core/backup/exporter.js';
import { useAccounts, useCoreState } from '../hooks/useCoreState.js';
import { formatTimeAgo } from '../utils/formatDate.js';
import { Row } from './Row.js';

export function BackupStatusRow(rowProps) {
  const { t, i18n } = useTranslation();
  const metadata = useCoreState('vault', 'metadata');
  const isOutdated = useAccounts().length > 0 && hasUnexportedChanges(metadata);
  const { lastExportAt } = metadata;
  const lines = [
    t(isOutdated ? 'backup.status.outdated' : 'backup.status.current'),
    lastExportAt &&
      t('backup.status.lastExport', { time: formatTimeAgo(lastExportAt, i18n.language) }),
  ];

  return (
    <Row
      icon="archive-outline"
      tone={isOutdated ? 'caution' : 'good'}
      description={lines.filter(Boolean).join('\n')}
      {...rowProps}
    />
  );
}
