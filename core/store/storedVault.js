// Operations on the stored vault that need no key: finding out whether it exists, and erasing it.
import { AppError } from '../errors.js';
import { isRootKey } from './entryKeys.js';
import { readEnvelopes } from './root.js';

/**
 * Returns `{ exists, acceptsKeyId }`. Any key is accepted when no root is left to name one.
 * Rejects when absence cannot be told from a read failure.
 */
export async function inspectStoredVault(replicas) {
  const listings = await replicas.listKeysByStore();
  const keys = [...new Set(listings.filter(Boolean).flat())];
  if (keys.length === 0 && listings.includes(null)) throw new AppError('storageUnavailable');

  const rootKeys = keys.filter(isRootKey);
  const envelopes = await Promise.all(rootKeys.map((key) => readEnvelopes(replicas, key)));
  const keyIds = envelopes.flat().map(({ keyId }) => keyId);
  const acceptsKeyId = (keyId) => keyIds.length === 0 || keyIds.includes(keyId);
  return { exists: keys.length > 0, acceptsKeyId };
}

export async function eraseStoredVault(replicas) {
  const listings = await replicas.listKeysByStore();
  const keys = [...new Set(listings.filter(Boolean).flat())];
  const results = await Promise.all(keys.map(replicas.remove));
  if (listings.includes(null) || results.includes(false)) throw new AppError('storageUnavailable');
}
