// Finding and activating accounts whose registration the site has not confirmed.
import { matchesTarget } from '../hosts/savedHost.js';

export const isPending = (account) => account.status === 'pending';

export function listPendingAccounts(accounts, target) {
  return accounts.filter((account) => isPending(account) && matchesTarget(account, target));
}

export function findPendingAccount(accounts, target, login) {
  return listPendingAccounts(accounts, target).find((account) => account.login === login.trim());
}

export function activateAccount({ registration, ...account }) {
  return { ...account, status: 'active' };
}
