// Finds a saved host that a target resembles without being it.
import punycode from 'punycode/punycode.js';

import { foldText } from '../accounts/search.js';
import { getHostKey } from './savedHost.js';

// Shorter names are one edit away from too many honest ones, such as x.com and t.com.
const MIN_LENGTH_FOR_EDITS = 8;

// Digits, letter pairs, and Cyrillic, Greek and Armenian letters that pass for a Latin letter.
const IMITATIONS_BY_LETTER = {
  a: 'а α ɑ',
  b: 'ь в β',
  c: 'с ϲ ς',
  d: 'ԁ cl',
  e: 'е ε 3',
  g: 'ɡ ց',
  h: 'һ н հ',
  j: 'ј ϳ',
  k: 'к κ',
  l: 'i 1 і ι ı ӏ ł',
  m: 'м rn',
  n: 'п η ո',
  o: '0 о ο σ օ ø',
  p: 'р ρ',
  q: 'ԛ',
  r: 'г',
  s: 'ѕ 5',
  t: 'т τ',
  u: 'υ ս',
  v: 'ν ѵ',
  w: 'ԝ ω vv',
  x: 'х χ',
  y: 'у γ ү',
};
const LETTERS_BY_IMITATION = new Map(
  Object.entries(IMITATIONS_BY_LETTER).flatMap(([letter, imitations]) =>
    imitations.split(' ').map((imitation) => [imitation, letter]),
  ),
);
const IMITATION_PATTERN = new RegExp([...LETTERS_BY_IMITATION.keys()].join('|'), 'g');

function decodePunycode(host) {
  try {
    return host.includes('xn--') ? punycode.toUnicode(host) : host;
  } catch {
    // An xn-- label that is not valid Punycode is compared as it is.
    return host;
  }
}

/** Returns a form of `host` that is equal for hosts that look the same. */
function getSkeleton(host) {
  return foldText(decodePunycode(host))
    .replace(/^www\.|\.?(:\d+)?$/g, '')
    .replace(IMITATION_PATTERN, (imitation) => LETTERS_BY_IMITATION.get(imitation));
}

/** One insertion, deletion, substitution or swap of neighbours. */
function isWithinOneEdit(first, second) {
  if (Math.abs(first.length - second.length) > 1) return false;
  let index = 0;
  while (index < first.length && first[index] === second[index]) index += 1;
  const isRestEqual = (firstOffset, secondOffset) =>
    first.slice(index + firstOffset) === second.slice(index + secondOffset);
  const isSwap = first[index] === second[index + 1] && first[index + 1] === second[index];
  return (
    isRestEqual(1, 1) || isRestEqual(1, 0) || isRestEqual(0, 1) || (isSwap && isRestEqual(2, 2))
  );
}

/** As in example.test.evil.test or example-test.evil.test. A true subdomain is no imitation. */
function isEmbedded(saved, target) {
  if (target.length < saved.length || target.endsWith(`.${saved}`)) return false;
  const delimitLabels = (host) => `.${host.replace(/-/g, '.')}.`;
  return delimitLabels(target).includes(delimitLabels(saved));
}

function isSimilar(saved, target) {
  if (saved === target || isEmbedded(saved, target)) return true;
  return saved.length >= MIN_LENGTH_FOR_EDITS && isWithinOneEdit(saved, target);
}

/** Returns the host of an account that `target` may be imitating, or undefined. */
export function findImitatedHost(accounts, target) {
  const targetSkeleton = getSkeleton(target.host);
  const targetKey = getHostKey(target.host);
  const isOtherHost = (host) => getHostKey(host).replace(/:\d+$/, '') !== targetKey;
  return accounts
    .flatMap(({ host, otherHosts = [] }) => [host, ...otherHosts])
    .find(
      (host) =>
        host.includes('.') && isSimilar(getSkeleton(host), targetSkeleton) && isOtherHost(host),
    );
}
