// The empty state of a search or a filter.
import { useTranslation } from 'react-i18next';

import { StatusPanel } from './StatusPanel.js';

export function NoMatches() {
  const { t } = useTranslation();
  return (
    <StatusPanel
      icon="search-outline"
      title={t('common.noMatches.title')}
      message={t('common.noMatches.message')}
    />
  );
}
