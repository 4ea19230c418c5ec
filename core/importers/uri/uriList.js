// Lists of otpauth://, steam:// and Google Authenticator transfer URIs.
import { AppError } from '../../errors.js';
import { createSkippedLine } from '../entry.js';
import { isTransferUri, parseTransferPart } from './googleTransfer.js';
import { findMissingParts } from './transferBatches.js';
import { createUriEntry, hasEnteMetadata } from './uriEntry.js';

const URI_PREFIX = /^(?:(?:apple-)?otpauth|otpauth-migration|steam):\/\//i;
const URI_ANYWHERE = /(?:otpauth|otpauth-migration|steam):\/\//i;
// Pasting into a one-line field turns line breaks into spaces.
const INLINE_SEPARATOR = /[\s,;](?=otpauth(?:-migration)?:\/\/)/i;
const ENCLOSING_PUNCTUATION = /^["<]|[">]?[,;]?$/g;
const COMMENT_LINE = /^\s*(?:#|\/\/|```)/;
const LIST_MARKER = /^(?:[-*•]|\d+[.)])?$/;

const isUriItem = ({ text }) => URI_PREFIX.test(text);
const isTransferItem = ({ text }) => isTransferUri(text);

/** Returns `{ text, line }` for everything in `listText` except comments and list markers. */
function splitItems(listText) {
  return listText.split(/\r\n?|\n/).flatMap((lineText, index) => {
    if (COMMENT_LINE.test(lineText)) return [];
    return lineText
      .split(INLINE_SEPARATOR)
      .map((text) => ({ text: text.trim().replace(ENCLOSING_PUNCTUATION, ''), line: index + 1 }))
      .filter(({ text }) => !LIST_MARKER.test(text));
  });
}

/** A record is an entry, or a URI that becomes one inside the time slices. */
function readItems(items) {
  const partsByData = new Map();
  const records = items.flatMap(({ text, line }) => {
    if (!URI_PREFIX.test(text)) return createSkippedLine(line, 'unreadableLine');
    if (!isTransferUri(text)) return text;
    const part = parseTransferPart(text);
    if (!part) return createSkippedLine(line, 'damagedTransferCode');
    if (partsByData.has(part.data)) return [];
    partsByData.set(part.data, part);
    return part.entries;
  });
  if (records.every((record) => record.skipReason)) throw new AppError('damagedTransferCode');

  const missingEntries = findMissingParts(partsByData.values()).map((skipParams) => ({
    title: `Google Authenticator ${skipParams.part}/${skipParams.total}`,
    skipReason: 'missingTransferPart',
    skipParams,
  }));
  return {
    records: [...records, ...missingEntries],
    toEntry: (record) => (typeof record === 'string' ? createUriEntry(record) : record),
  };
}

function getFormat(items) {
  if (items.some(isTransferItem)) return 'Google Authenticator';
  return items.some(({ text }) => hasEnteMetadata(text)) ? 'Ente Auth' : 'otpauth://';
}

export function identifyUriList(text) {
  // A large unrelated file is refused without being split.
  if (!URI_ANYWHERE.test(text)) return null;
  const items = splitItems(text);
  if (!items.some(isUriItem)) return null;
  return { format: getFormat(items), loadContent: () => readItems(items) };
}

/** Returns whether scanned or pasted `text` belongs to Import rather than to Account edit. */
export function isImportText(text) {
  const uriItems = splitItems(text).filter(isUriItem);
  return uriItems.length > 1 || uriItems.some(isTransferItem);
}

/** `text` holds every collected code, one on a line. Plain otpauth lines count as one part. */
export function getTransferProgress(text) {
  const partsByData = new Map();
  for (const item of splitItems(text).filter(isTransferItem)) {
    const part = parseTransferPart(item.text);
    if (!part) throw new AppError('damagedTransferCode');
    partsByData.set(part.data, part);
  }
  const receivedCount = Math.max(partsByData.size, 1);
  return {
    receivedCount,
    totalCount: receivedCount + findMissingParts(partsByData.values()).length,
  };
}
