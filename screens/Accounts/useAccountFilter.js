// The search text and the chosen group, and the accounts that they leave, in display order.
import { useDeferredValue, useMemo, useState } from 'react';

import { countGroups, orderAccounts } from '../../core/accounts/listing.js';
import { searchAccounts } from '../../core/accounts/search.js';
import { useSetting } from '../../hooks/useCoreState.js';

export function useAccountFilter(accounts) {
  const sortOrder = useSetting('sortOrder');
  const [query, setQuery] = useState('');
  const [chosenGroup, setGroup] = useState('');
  const deferredQuery = useDeferredValue(query.trim());

  const groups = useMemo(() => countGroups(accounts), [accounts]);
  const group = groups.some(({ name }) => name === chosenGroup) ? chosenGroup : '';
  const groupAccounts = useMemo(() => {
    const members = group ? accounts.filter((account) => account.group === group) : accounts;
    return orderAccounts(members, sortOrder);
  }, [accounts, group, sortOrder]);
  const matches = useMemo(
    () => searchAccounts(groupAccounts, deferredQuery),
    [groupAccounts, deferredQuery],
  );

  return { query, setQuery, group, setGroup, groups, matches, key: group + deferredQuery };
}
