// The storage keys of vault entries: vault.<kind>.<generation>[.<random suffix>].
import { bytesToHex } from '@noble/hashes/utils.js';

const ENTRY_KEY_PATTERN = /^vault\.(root\.\d+|(accounts|events)\.\d+\.[0-9a-f]+)$/;
const SUFFIX_BYTES = 6;

export const isEntryKey = (key) => ENTRY_KEY_PATTERN.test(key);
export const isRootKey = (key) => key.startsWith('vault.root.');
export const isAccountPageKey = (key) => key.startsWith('vault.accounts.');

export const getRootKey = (generation) => `vault.root.${generation}`;
export const getGeneration = (key) => Number(key.split('.')[2]);

/** The random suffix keeps a page from ever being overwritten. */
export function createPageKey(kind, generation, random) {
  return `vault.${kind}.${generation}.${bytesToHex(random.getBytes(SUFFIX_BYTES))}`;
}

export function sortNewestFirst(keys) {
  return [...new Set(keys)].sort((left, right) => getGeneration(right) - getGeneration(left));
}
