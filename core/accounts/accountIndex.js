// The decrypted accounts in memory, by id and in title order.
import { createObservable } from '../observable.js';
import { foldText } from './search.js';

// Above this many changes, sorting again is faster than inserting one by one.
const MAX_INCREMENTAL_CHANGES = 50;

function getSortKey(account) {
  return `${foldText(account.title)}\n${account.login}\n${account.id}`;
}

function sortByTitle(accounts) {
  return accounts
    .map((account) => ({ account, key: getSortKey(account) }))
    .sort((left, right) => (left.key < right.key ? -1 : 1))
    .map((entry) => entry.account);
}

function findSortedIndex(sortedAccounts, account) {
  const key = getSortKey(account);
  let low = 0;
  let high = sortedAccounts.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (getSortKey(sortedAccounts[middle]) < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function createAccountIndex() {
  const { getState, setState, subscribe } = createObservable({ accounts: [] });
  const accountsById = new Map();

  function replaceAll(accounts) {
    accountsById.clear();
    for (const account of accounts) accountsById.set(account.id, account);
    setState({ accounts: sortByTitle(accounts) });
  }

  function applyChanges(putAccounts, removeAccountIds) {
    const changedIds = [...putAccounts.map((account) => account.id), ...removeAccountIds];
    if (changedIds.length === 0) return;
    const outdatedAccounts = changedIds.map((id) => accountsById.get(id)).filter(Boolean);
    for (const account of putAccounts) accountsById.set(account.id, account);
    for (const id of removeAccountIds) accountsById.delete(id);

    if (changedIds.length > MAX_INCREMENTAL_CHANGES) {
      setState({ accounts: sortByTitle([...accountsById.values()]) });
      return;
    }
    const accounts = getState().accounts.slice();
    for (const account of outdatedAccounts) accounts.splice(findSortedIndex(accounts, account), 1);
    for (const account of putAccounts) {
      accounts.splice(findSortedIndex(accounts, account), 0, account);
    }
    setState({ accounts });
  }

  const getAccount = (id) => accountsById.get(id);

  return { getState, subscribe, getAccount, replaceAll, applyChanges };
}
