// Returns the id of the account that the user picks. With `twinOf`, it lists those without an OTP key.
import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AccountListRow } from '../components/AccountListRow.js';
import { List } from '../components/List.js';
import { NoMatches } from '../components/NoMatches.js';
import { Page } from '../components/Page.js';
import { SearchField } from '../components/SearchField.js';
import { SPACE } from '../constants/theme.js';
import { useScreenResult } from '../contexts/ScreenResultContext.js';
import { searchAccounts } from '../core/accounts/search.js';
import { listTwinCandidates } from '../core/accounts/twins.js';
import { useAccount, useAccounts } from '../hooks/useCoreState.js';

export default function AccountChooser() {
  const { t } = useTranslation();
  const { returnResult } = useScreenResult();
  const codeAccount = useAccount(useLocalSearchParams().twinOf);
  const accounts = useAccounts();
  const [query, setQuery] = useState('');
  const candidates = useMemo(
    () => (codeAccount ? listTwinCandidates(codeAccount, accounts) : accounts),
    [accounts, codeAccount],
  );

  const renderAccount = ({ item: account }) => (
    <AccountListRow account={account} onPress={() => returnResult(account.id)} />
  );

  return (
    <Page title={t('accounts.choose')} scrolls={false}>
      <View style={styles.search}>
        <SearchField label={t('accounts.search')} value={query} onChangeText={setQuery} />
      </View>
      <List
        data={searchAccounts(candidates, query)}
        renderItem={renderAccount}
        ListEmptyComponent={<NoMatches />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});
