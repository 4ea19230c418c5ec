// Vault check: weak points found on the phone, each leading to its fix.
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountListRow } from '../components/AccountListRow.js';
import { BackupStatusRow } from '../components/BackupStatusRow.js';
import { Column } from '../components/Layout.js';
import { ListCard, SectionedList } from '../components/List.js';
import { MissingPage } from '../components/MissingPage.js';
import { Page } from '../components/Page.js';
import { StatusPanel } from '../components/StatusPanel.js';
import { RECOMMENDED_PASSWORD_LENGTH } from '../constants/limits.js';
import { checkAccounts } from '../core/accounts/vaultCheck.js';
import { useAccounts, useIsVaultOpen } from '../hooks/useCoreState.js';
import { getDetailRoute, getEditRoute } from '../utils/routes.js';

function renderFinding({ item: account, section }) {
  const route =
    section.key === 'pending'
      ? getDetailRoute(account.id)
      : getEditRoute({ accountId: account.id });
  return <AccountListRow account={account} onPress={() => router.navigate(route)} />;
}

export default function VaultCheck() {
  const { t } = useTranslation();
  const accounts = useAccounts();
  const findings = useMemo(() => checkAccounts(accounts), [accounts]);
  if (!useIsVaultOpen()) return <MissingPage />;

  const count = new Set(Object.values(findings).flat()).size;
  const sections = Object.entries(findings).map(([key, data]) => ({
    key,
    data,
    title: t(`vaultCheck.${key}.title`, { total: data.length }),
    note: t(`vaultCheck.${key}.message`, { limit: RECOMMENDED_PASSWORD_LENGTH }),
  }));
  const header = (
    <Column gap="xl">
      <StatusPanel
        isCompact
        icon={count > 0 ? 'shield-half-outline' : 'shield-checkmark-outline'}
        tone={count > 0 ? 'caution' : 'good'}
        title={t(count > 0 ? 'vaultCheck.attention' : 'vaultCheck.allGood', { count })}
        message={t('vaultCheck.offline')}
      />
      <ListCard>
        <BackupStatusRow label={t('export.title')} onPress={() => router.navigate('/export')} />
      </ListCard>
    </Column>
  );

  return (
    <Page title={t('vaultCheck.title')} scrolls={false}>
      <SectionedList sections={sections} renderItem={renderFinding} ListHeaderComponent={header} />
    </Page>
  );
}
