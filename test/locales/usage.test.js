// Compares the English keys with those that the source code uses.
import { scanSources } from './scanSources.js';
import { getTextEntries, getUniqueKeys } from './textEntries.js';

const ENGLISH_KEYS = getUniqueKeys(getTextEntries('en'));
// core/signin turns these errors into the reason of an outcome.
const OUTCOME_CODES = ['timeout', 'unreachable', 'replyTooLarge'];

const { keys, errorCodes, names, keyPatterns } = scanSources();

const isMissing = (key) => !ENGLISH_KEYS.includes(key);

function isUsed(key) {
  const canBuildKey = (pattern) =>
    pattern
      .exec(key)
      ?.slice(1)
      .every((part) => names.has(part));
  return names.has(key) || keyPatterns.some(canBuildKey);
}

test('every literal key passed to t() has English text', () => {
  expect(keys).toContain('common.cancel');
  expect(keys.filter(isMissing)).toEqual([]);
});

test('every error code has English text', () => {
  const errorKeys = errorCodes.map((code) =>
    OUTCOME_CODES.includes(code) ? `outcome.reasons.${code}` : `errors.${code}`,
  );
  expect(errorKeys).toContain('errors.wrongPin');
  expect(errorKeys.filter(isMissing)).toEqual([]);
});

test('every English key is used', () => {
  expect(ENGLISH_KEYS.filter((key) => !isUsed(key))).toEqual([]);
});

test('a key that only matches the shape of a template counts as unused', () => {
  expect(isUsed('errors.neverRaised')).toBe(false);
});
