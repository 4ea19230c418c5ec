// Encrypted, write-once pages with an atomic commit: new pages, then the root, then the clean-up.
import { mapInTimeSlices } from '../async.js';
import { createCipher } from '../crypto/cipher.js';
import { AppError } from '../errors.js';
import { parseJsonBytes } from '../json.js';
import { createPageKey, getGeneration, getRootKey, isRootKey } from './entryKeys.js';
import { encodeRoot, findCurrentRoot } from './root.js';

function getPageKeys(root) {
  return [...root.accountPages, ...Object.values(root.eventBuckets)].map((page) => page.key);
}

export function createPageStore({ replicas, random, vaultKey }) {
  const cipher = createCipher(vaultKey.bytes, random);
  const encryption = { cipher, keyId: vaultKey.id };
  let nextGeneration = 0;
  let currentRootKey;
  let obsoleteKeys = [];

  /**
   * Returns the current `root`, a `damageReason` if there is one, the `orphanKeys` that the root
   * does not name, and the `singleCopyKeys` of pages that one store lacks.
   */
  async function open() {
    const { keyLists, storedKeys, hasReadError } = await replicas.listKeys();
    const { root, rootKey, damageReason } = await findCurrentRoot(replicas, keyLists, encryption);
    currentRootKey = rootKey;
    nextGeneration = 1 + storedKeys.reduce((max, key) => Math.max(max, getGeneration(key)), 0);

    const pageKeys = getPageKeys(root);
    const liveKeys = new Set([rootKey, ...pageKeys]);
    const keySets = keyLists.map((keys) => new Set(keys));
    const isUnavailable = hasReadError || storedKeys.length === 0;
    return {
      root,
      damageReason: isUnavailable ? 'storageUnavailable' : damageReason,
      orphanKeys: storedKeys.filter((key) => !liveKeys.has(key)),
      singleCopyKeys: pageKeys.filter((key) => !keySets.every((keys) => keys.has(key))),
    };
  }

  /** Returns `{ content, byteCount, hasReadError }`; `content` is null when no copy is authentic. */
  async function decodePage(key, pendingCopies) {
    const decodeCopy = (text) => cipher.decrypt(text, key);
    const { value: bytes, hasReadError } = await replicas.readAndRepair(
      key,
      decodeCopy,
      pendingCopies,
    );
    const content = bytes && parseJsonBytes(bytes);
    return { content, byteCount: bytes?.length ?? 0, hasReadError };
  }

  const readPage = (key) => decodePage(key, replicas.readCopies(key));

  /** The stores read the next page while the current one is decrypted. */
  function readPages(keys) {
    let nextCopies;
    return mapInTimeSlices(keys, (key, index) => {
      const copies = nextCopies ?? replicas.readCopies(key);
      if (index + 1 < keys.length) nextCopies = replicas.readCopies(keys[index + 1]);
      return decodePage(key, copies);
    });
  }

  async function removeKeys(keys) {
    const results = await Promise.all(keys.map(replicas.remove));
    return keys.filter((_, index) => !results[index]);
  }

  /** Pages go only after every obsolete root, so that no stored root names a missing page. */
  async function removeObsolete(keys) {
    const allKeys = [...obsoleteKeys, ...keys];
    const remainingRoots = await removeKeys(allKeys.filter(isRootKey));
    const pageKeys = allKeys.filter((key) => !isRootKey(key));
    obsoleteKeys =
      remainingRoots.length > 0 ? [...remainingRoots, ...pageKeys] : await removeKeys(pageKeys);
  }

  /** Resolves once both stores hold `root` and its `newPages` (`{ key, bytes }`). */
  async function commit({ root, newPages = [], replacedKeys = [], onProgress }) {
    // A failed commit also uses up its generation, in case its root could not be removed.
    const rootKey = getRootKey(nextGeneration++);
    try {
      const writePage = ({ key, bytes }) => replicas.write(key, cipher.encrypt(bytes, key));
      await mapInTimeSlices(newPages, writePage, onProgress);
      await replicas.write(rootKey, encodeRoot(root, rootKey, encryption));
    } catch {
      await removeObsolete([rootKey, ...newPages.map((page) => page.key)]);
      throw new AppError('saveFailed');
    }
    const previousRootKeys = currentRootKey ? [currentRootKey] : [];
    currentRootKey = rootKey;
    await removeObsolete([...previousRootKeys, ...replacedKeys]);
  }

  const createKey = (kind) => createPageKey(kind, nextGeneration, random);

  return { open, readPage, readPages, createKey, commit, removeObsolete };
}
