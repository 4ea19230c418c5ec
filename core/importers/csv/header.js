// Finds the header row and the delimiter of a CSV file, below any title rows.
import Papa from 'papaparse';

import { isFilled } from '../text.js';
import { mapColumns, scoreHeader } from './columns.js';

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_HINT = /^"?sep=(.)/i;
const MAX_TITLE_LINES = 50;
const MAX_SEARCH_LENGTH = 65_536;
const MAX_HEADER_LENGTH = 4096;

/** Rows are split at LF, which also serves CRLF and a mix of both, unless the file uses CR alone. */
function detectNewline(text) {
  return /\r{0,2}\n|\r/.exec(text)?.[0] === '\r' ? '\r' : '\n';
}

/** Returns `{ line, offset, text }` of the first lines that hold more than delimiters. */
function getLeadingLines(text, newline) {
  const lines = [];
  let offset = 0;
  for (const [index, lineText] of text.slice(0, MAX_SEARCH_LENGTH).split(newline).entries()) {
    if (/[^\s,;|"]/.test(lineText)) lines.push({ line: index + 1, offset, text: lineText });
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

/** A title fills few of the columns. A line that fills most of them can be an account. */
function resemblesDataRow(lineText, { delimiter, columns }) {
  const cells = lineText.split(delimiter);
  const filledCount = cells.filter((cell) => isFilled(cell.replace(/"/g, ''))).length;
  return cells.length >= columns.length && filledCount > columns.length / 2;
}

/**
 * Returns `{ line, offset, delimiter, newline, cells, columns, dataLinesAbove }`, or null when
 * `text` has no header. Lines are numbered from 1.
 */
export function findHeader(text) {
  const newline = detectNewline(text);
  const hintedDelimiter = DELIMITER_HINT.exec(text)?.[1];
  const delimiters = hintedDelimiter ? [hintedDelimiter, ...DELIMITERS] : DELIMITERS;
  const lines = getLeadingLines(text, newline);
  const readCandidate = ({ offset }) => readHeaderCandidate(text, offset, delimiters, newline);

  for (const [index, { line }] of lines.entries()) {
    const header = readCandidate(lines[index]);
    const nextLine = lines[index + 1];
    // A title such as "Passwords, notes" scores lower than the header below it.
    if (header.score === 0 || (nextLine && readCandidate(nextLine).score > header.score)) continue;
    const dataLinesAbove = lines
      .slice(0, index)
      .filter((above) => resemblesDataRow(above.text, header))
      .map((above) => above.line);
    return { ...header, line, dataLinesAbove };
  }
  return null;
}
