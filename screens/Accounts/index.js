// Accounts: the searchable list with live codes, and the Scan button.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button.js';
import { ChoiceChips } from '../../components/ChoiceChips.js';
import { IconButton } from '../../components/IconButton.js';
import { ScrollContent } from '../../components/ScrollContent.js';
import { SearchField } from '../../components/SearchField.js';
import { Spinner } from '../../components/Spinner.js';
import { TabPage } from '../../components/TabPage.js';
import { FLOATING_SHADOW, SPACE } from '../../constants/theme.js';
import { useCore } from '../../contexts/CoreContext.js';
import { useAccounts, useCoreState, useIsVaultOpen } from '../../hooks/useCoreState.js';
import { getEditRoute } from '../../utils/routes.js';
import { AccountList } from './AccountList.js';
import { EmptyVault } from './EmptyVault.js';
import { useAccountFilter } from './useAccountFilter.js';
import { VaultNotices } from './VaultNotices.js';

export default function Accounts() {
  const { t } = useTranslation();
  const { lock } = useCore();
  const accounts = useAccounts();
  const isVaultOpen = useIsVaultOpen();
  const isDamaged = useCoreState('vault', 'status') === 'damaged';
  const filter = useAccountFilter(accounts);
  const isEmpty = isVaultOpen && accounts.length === 0;

  const actions = (
    <>
      <IconButton
        icon="lock-closed-outline"
        label={t('accounts.lockNow')}
        onPress={lock.lockByUser}
      />
      <IconButton
        icon="add"
        size={28}
        label={t('accounts.add')}
        onPress={() => router.navigate(getEditRoute())}
      />
    </>
  );

  if (isEmpty) {
    return (
      <TabPage title={t('accounts.title')} actions={actions}>
        <ScrollContent>
          <VaultNotices />
          {!isDamaged && <EmptyVault />}
        </ScrollContent>
      </TabPage>
    );
  }

  const groupOptions = [
    { value: '', label: t('common.all'), count: accounts.length },
    ...filter.groups.map(({ name, count }) => ({ value: name, label: name, count })),
  ];
  const controls = (
    <>
      <SearchField
        label={t('accounts.search')}
        value={filter.query}
        onChangeText={filter.setQuery}
      />
      {filter.groups.length > 0 && (
        <ChoiceChips
          scrolls
          label={t('fields.group')}
          options={groupOptions}
          selectedValue={filter.group}
          onSelect={filter.setGroup}
        />
      )}
    </>
  );

  // A new key starts at the top with one screen of rows, instead of refilling the whole window.
  const list = (
    <AccountList key={filter.key} accounts={filter.matches} isFiltered={filter.key !== ''} />
  );

  return (
    <TabPage title={t('accounts.title')} actions={actions} controls={controls}>
      {isVaultOpen ? list : <Spinner />}
      <Button
        icon="scan-outline"
        label={t('accounts.scan')}
        onPress={() => router.navigate('/scanner')}
        style={styles.scanButton}
      />
    </TabPage>
  );
}

const styles = StyleSheet.create({
  scanButton: {
    position: 'absolute',
    right: SPACE.lg,
    bottom: SPACE.lg,
    minHeight: 56,
    paddingHorizontal: SPACE.xl,
    borderRadius: 28,
    boxShadow: FLOATING_SHADOW,
  },
});
