// The end of an import, with the reminder to delete an unencrypted export.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button.js';
import { Notice } from '../../components/Notice.js';
import { Page } from '../../components/Page.js';
import { StatusPanel } from '../../components/StatusPanel.js';
import { useAccounts } from '../../hooks/useCoreState.js';

export function ImportDone({ leavesPlainCopy }) {
  const { t } = useTranslation();
  const count = useAccounts().length;
  return (
    <Page
      title={t('import.title')}
      footer={<Button label={t('common.goToAccounts')} onPress={() => router.dismissTo('/')} />}
    >
      <StatusPanel
        isResult
        icon="checkmark"
        tone="good"
        title={t('import.done.title')}
        message={t('import.done.message', { count })}
      >
        {leavesPlainCopy && (
          <Notice
            tone="caution"
            title={t('import.deleteExport.title')}
            message={t('import.deleteExport.message')}
          />
        )}
      </StatusPanel>
    </Page>
  );
}
