// Builds the next version of an account from a user's changes.
import { MAX_PREVIOUS_PASSWORDS } from '../../constants/limits.js';
import { getHostKey } from '../hosts/savedHost.js';
import { parseAccount } from './schema.js';

/** A replaced password joins `previousPasswords`. A new host invalidates `endpoint`. */
export function reviseAccount(account, changes, timestamp) {
  const revised = { ...account, ...changes, id: account.id, updatedAt: timestamp };
  if (account.password && revised.password !== account.password) {
    revised.previousPasswords = [
      { password: account.password, replacedAt: timestamp },
      ...(revised.previousPasswords ?? []),
    ].slice(0, MAX_PREVIOUS_PASSWORDS);
  }
  if (getHostKey(revised.host) !== getHostKey(account.host)) delete revised.endpoint;
  return parseAccount(revised);
}
