// Operations on the stored vault that need no key: finding out whether it exists, and erasing it.
import { AppError } from '../errors.js';
import { isRootKey } from './entryKeys.js';
import { readEnvelopes } from './root.js';

/**
 * Returns `{ exists, acceptsKeyId }`. Any key is accepted when no root is left to name one.
 * Rejects when absence cannot be told from a read failure.
 */
export async function inspectStoredVault(replicas) {
  const { storedKeys, hasReadError } = await replicas.listKeys();
  if (storedKeys.length === 0 && hasReadError) throw new AppError('storageUnavailable');

  const rootKeys = storedKeys.filter(isRootKey);
  const envelopes = await Promise.all(rootKeys.map((key) => readEnvelopes(replicas, key)));
  const keyIds = envelopes.flat().map(({ keyId }) => keyId);
  const acceptsKeyId = (keyId) => keyIds.length === 0 || keyIds.includes(keyId);
  return { exists: storedKeys.length > 0, acceptsKeyId };
}

export async function eraseStoredVault(replicas) {
  const { storedKeys, hasReadError } = await replicas.listKeys();
  const results = await Promise.all(storedKeys.map(replicas.remove));
  if (hasReadError || results.includes(false)) throw new AppError('storageUnavailable');
}
