// Finds the accounts that deserve attention: reused or short passwords, and pending registrations.
import { RECOMMENDED_PASSWORD_LENGTH } from '../../constants/limits.js';
import { isPending } from '../register/pending.js';

/** Returns `{ pending, reused, short }`, each an array of accounts. */
export function checkAccounts(accounts) {
  const withPassword = accounts.filter((account) => account.password);
  const useCounts = new Map();
  for (const { password } of withPassword) {
    useCounts.set(password, (useCounts.get(password) ?? 0) + 1);
  }

  return {
    pending: accounts.filter(isPending),
    reused: withPassword.filter(({ password }) => useCounts.get(password) > 1),
    short: withPassword.filter(({ password }) => password.length < RECOMMENDED_PASSWORD_LENGTH),
  };
}
