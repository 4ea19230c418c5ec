// The empty state, with the ways to get a first account.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button.js';
import { StatusPanel } from '../../components/StatusPanel.js';
import { getEditRoute } from '../../utils/routes.js';

export function EmptyVault() {
  const { t } = useTranslation();
  return (
    <StatusPanel
      icon="qr-code-outline"
      title={t('accounts.empty.title')}
      message={t('accounts.empty.message')}
    >
      <Button
        icon="scan-outline"
        label={t('accounts.empty.scan')}
        onPress={() => router.navigate('/scanner')}
      />
      <Button
        variant="tinted"
        icon="create-outline"
        label={t('accounts.empty.add')}
        onPress={() => router.navigate(getEditRoute())}
      />
      <Button
        variant="plain"
        icon="download-outline"
        label={t('accounts.empty.restore')}
        onPress={() => router.navigate('/import')}
      />
    </StatusPanel>
  );
}
