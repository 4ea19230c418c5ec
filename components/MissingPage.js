// Stands in for a screen whose account or scan is absent: a spinner until the vault is open.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useIsVaultOpen } from '../hooks/useCoreState.js';
import { Button } from './Button.js';
import { Page } from './Page.js';
import { Spinner } from './Spinner.js';
import { StatusPanel } from './StatusPanel.js';

export function MissingPage() {
  const { t } = useTranslation();
  return (
    <Page>
      {useIsVaultOpen() ? (
        <StatusPanel icon="file-tray-outline" title={t('common.missing')}>
          <Button label={t('common.goToAccounts')} onPress={() => router.dismissTo('/')} />
        </StatusPanel>
      ) : (
        <Spinner />
      )}
    </Page>
  );
}
