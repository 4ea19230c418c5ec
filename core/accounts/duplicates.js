// The rule that makes two accounts duplicates: the same host and the same login.
import { getHostKey } from '../hosts/savedHost.js';

/** Returns a key that is equal for duplicates, or null for an account without a host or a login. */
export function getDuplicateKey({ host, login }) {
  return host && login ? `${getHostKey(host)}\n${login}` : null;
}
