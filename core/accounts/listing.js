// Ordering and grouping of the account list. The input is in title order.
import { createTargetMatcher } from '../hosts/savedHost.js';

/** Accounts that were never used keep their order, after the others. */
function sortByLastUse(accounts) {
  const used = accounts.filter((account) => account.lastUsedAt);
  used.sort((left, right) => (left.lastUsedAt < right.lastUsedAt ? 1 : -1));
  return used.concat(accounts.filter((account) => !account.lastUsedAt));
}

/** Returns the accounts that may sign in at `target`, the most recently used first. */
export function findMatches(accounts, target) {
  return sortByLastUse(accounts.filter(createTargetMatcher(target)));
}

/** Puts favourites first. `sortOrder` is 'name' or 'lastUsed'. */
export function orderAccounts(accounts, sortOrder) {
  const sorted = sortOrder === 'lastUsed' ? sortByLastUse(accounts) : accounts;
  const favourites = sorted.filter((account) => account.favourite);
  return favourites.concat(sorted.filter((account) => !account.favourite));
}

/** Returns `{ name, count }` for each group, by name. */
export function countGroups(accounts) {
  const counts = new Map();
  for (const { group } of accounts) {
    if (group) counts.set(group, (counts.get(group) ?? 0) + 1);
  }
  return [...counts]
    .map(([name, count]) => ({ name, count }))
    .sort((left, right) => left.name.localeCompare(right.name));
}
