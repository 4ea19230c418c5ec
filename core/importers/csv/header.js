// Finds the header row and the delimiter of a CSV file, below any title rows.
import Papa from 'papaparse';

import { mapColumns, scoreHeader } from './columns.js';

const DELIMITERS = [',', ';', '\t', '|', ':'];
const DELIMITER_HINT = /^"?sep=(.)/i;
const MAX_TITLE_LINES = 50;
const MAX_SEARCH_LENGTH = 65_536;
const MAX_HEADER_LENGTH = 4096;

/** Rows are split at LF, which also serves CRLF and a mix of both, unless the file uses CR alone. */
function detectNewline(text) {
  return /\r{0,2}\n|\r/.exec(text)?.[0] === '\r' ? '\r' : '\n';
}

/** Returns `{ offset, text }` of the first lines that hold more than delimiters. */
function getLeadingLines(text, newline) {
  const lines = [];
  let offset = 0;
  for (const lineText of text.slice(0, MAX_SEARCH_LENGTH).split(newline)) {
    if (/[^\s,;|"]/.test(lineText)) lines.push({ offset, text: lineText });
    if (lines.length > MAX_TITLE_LINES) break;
    offset += lineText.length + newline.length;
  }
  return lines;
}

function readHeaderCandidate(text, offset, delimiters, newline) {
  const rowText = text.slice(offset, offset + MAX_HEADER_LENGTH);
  const candidates = delimiters.map((delimiter) => {
    const [cells] = Papa.parse(rowText, { delimiter, newline, preview: 1 }).data;
    const columns = mapColumns(cells);
    return { offset, delimiter, newline, cells, columns, score: scoreHeader(columns) };
  });
  return candidates.reduce((best, candidate) => (candidate.score > best.score ? candidate : best));
}

/** In "name, login, password", the space belongs to the delimiter if the next line has it too. */
function getPaddedDelimiter({ cells, delimiter }, nextLine) {
  const before = cells.slice(0, -1).every((cell) => cell.endsWith(' ')) ? ' ' : '';
  const after = cells.slice(1).every((cell) => cell.startsWith(' ')) ? ' ' : '';
  const paddedDelimiter = `${before}${delimiter}${after}`;
  return nextLine?.text.includes(paddedDelimiter) ? paddedDelimiter : delimiter;
}

/** Returns `{ offset, delimiter, newline, columns }`, or null when `text` has no header. */
export function findHeader(text) {
  const newline = detectNewline(text);
  const hintedDelimiter = DELIMITER_HINT.exec(text)?.[1];
  const delimiters = hintedDelimiter ? [hintedDelimiter, ...DELIMITERS] : DELIMITERS;
  const lines = getLeadingLines(text, newline);
  const readCandidate = (line) => readHeaderCandidate(text, line.offset, delimiters, newline);

  for (const [index, line] of lines.entries()) {
    const header = readCandidate(line);
    const nextLine = lines[index + 1];
    // A title such as "Passwords, notes" scores lower than the header below it.
    if (header.score === 0 || (nextLine && readCandidate(nextLine).score > header.score)) continue;
    const { offset, columns } = header;
    return { offset, delimiter: getPaddedDelimiter(header, nextLine), newline, columns };
  }
  return null;
}
