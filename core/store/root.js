// The root entry, which names the pages of one generation, and the choice of the current root.
import { utf8ToBytes } from '@noble/hashes/utils.js';

import { parseJsonBytes, parseJsonOrNull } from '../json.js';
import { computeChecksum } from './checksum.js';
import { getGeneration, isAccountPageKey, isRootKey, sortNewestFirst } from './entryKeys.js';

const FORMAT_VERSION = 1;

export const EMPTY_ROOT = {
  accountPages: [],
  eventBuckets: {},
  metadata: { contentRevision: 0, exportedRevision: 0, lastExportAt: null },
};

// Without it, a damaged header would read as another vault's or as a newer format's.
const computeHeaderChecksum = ({ version, keyId }) => computeChecksum({ version, keyId });

function parseEnvelope(text) {
  const envelope = parseJsonOrNull(text);
  return envelope && envelope.checksum === computeHeaderChecksum(envelope) ? envelope : null;
}

export function encodeRoot(root, rootKey, { cipher, keyId }) {
  const ciphertext = cipher.encrypt(utf8ToBytes(JSON.stringify(root)), rootKey);
  const header = { version: FORMAT_VERSION, keyId };
  return JSON.stringify({ ...header, checksum: computeHeaderChecksum(header), ciphertext });
}

function decodeRoot(text, rootKey, { cipher, keyId }) {
  const envelope = parseEnvelope(text);
  if (envelope?.version !== FORMAT_VERSION || envelope.keyId !== keyId) return null;
  const bytes = cipher.decrypt(envelope.ciphertext, rootKey);
  return bytes && parseJsonBytes(bytes);
}

/** Returns the unencrypted `{ version, keyId }` of each well-formed copy of a root. */
export async function readEnvelopes(replicas, rootKey) {
  const copies = await replicas.readCopies(rootKey);
  return copies.map(parseEnvelope).filter(Boolean);
}

// A commit removes the previous root before it is confirmed. A root that reached only one store,
// and still has its predecessor beside it, was therefore never confirmed.
function isInterruptedCommit(rootKey, holders) {
  const isOlderRoot = (key) => isRootKey(key) && getGeneration(key) < getGeneration(rootKey);
  return holders.length === 1 && holders[0].some(isOlderRoot);
}

// A store keeps a root throughout a commit, so newer pages with no root beside them have lost theirs.
function hasLostNewerRoot(keys, rootKey) {
  const isNewerPage = (key) => isAccountPageKey(key) && getGeneration(key) > getGeneration(rootKey);
  return !keys.some(isRootKey) && keys.some(isNewerPage);
}

function rebuildRoot(keyLists, damageReason = 'rootLost') {
  const pageKeys = sortNewestFirst(keyLists.flat().filter(isAccountPageKey));
  const root = {
    ...EMPTY_ROOT,
    accountPages: pageKeys.map((key) => ({ key, count: 0 })),
    metadata: { ...EMPTY_ROOT.metadata, contentRevision: 1 },
  };
  return { root, damageReason };
}

/**
 * Returns `{ root, rootKey, damageReason }` for the highest generation. When a confirmed root is
 * unreadable, it is rebuilt from the pages beside it: an older root would roll the vault back.
 */
export async function findCurrentRoot(replicas, keyLists, encryption) {
  for (const rootKey of sortNewestFirst(keyLists.flat().filter(isRootKey))) {
    if (keyLists.some((keys) => hasLostNewerRoot(keys, rootKey))) break;

    const decodeCopy = (text) => decodeRoot(text, rootKey, encryption);
    const { value: root, hasReadError } = await replicas.readAndRepair(rootKey, decodeCopy);
    if (root) return { root, rootKey };

    const envelopes = await readEnvelopes(replicas, rootKey);
    if (envelopes.some(({ version }) => version > FORMAT_VERSION)) {
      return { root: EMPTY_ROOT, damageReason: 'newerFormat' };
    }
    // Generation 0 is the empty vault that Setup writes.
    if (getGeneration(rootKey) === 0) return { root: EMPTY_ROOT, rootKey };

    const holders = keyLists.filter((keys) => keys.includes(rootKey));
    if (hasReadError) return rebuildRoot(holders, 'storageUnavailable');
    const isForeign =
      envelopes.length === holders.length &&
      envelopes.every(({ keyId }) => keyId !== encryption.keyId);
    if (!isForeign && !isInterruptedCommit(rootKey, holders)) return rebuildRoot(holders);
  }
  return rebuildRoot(keyLists);
}
