// Counts PIN attempts on a full disk, by deleting empty files that were created in advance.
import { didSucceed } from '../async.js';

// Ten failures reach MAX_LOCKOUT_MS, so further ones need no count.
const TOKEN_KEYS = Array.from({ length: 10 }, (_, index) => `attempt.${index}`);
// Written last. Without it, a wiped store would read as ten failed attempts.
const MARKER_KEY = 'attempt.ready';

export function createAttemptTokens(fileStorage) {
  /** Returns the unused tokens, or null when the set was never completed. */
  async function listTokens() {
    const keys = await fileStorage.getKeys().catch(() => []);
    return keys.includes(MARKER_KEY) ? TOKEN_KEYS.filter((key) => keys.includes(key)) : null;
  }

  async function countConsumed() {
    const tokens = await listTokens();
    return tokens ? TOKEN_KEYS.length - tokens.length : 0;
  }

  /** Resolves to whether the attempt will be remembered after a restart. */
  async function consumeToken() {
    const tokens = await listTokens();
    if (!tokens) return false;
    return tokens.length === 0 || didSucceed(fileStorage.remove(tokens[0]));
  }

  async function restoreTokens() {
    const keys = await fileStorage.getKeys();
    for (const key of [...TOKEN_KEYS, MARKER_KEY]) {
      if (!keys.includes(key)) await fileStorage.set(key, '');
    }
  }

  return { countConsumed, consumeToken, restoreTokens };
}
