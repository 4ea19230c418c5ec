// Splits a CSV file into its data rows, and detects the ones that would be misread.
import Papa from 'papaparse';

import { MAX_ACCOUNT_COUNT } from '../../../constants/limits.js';
import { AppError } from '../../errors.js';
import { isFilled } from '../text.js';

const SINGLE_LINE_FIELDS = ['title', 'url', 'login', 'password'];
// Nothing, or the rule or code fence of a Markdown table.
const BLANK_CELL = /^(?::?-{3,}:?|```)?$/;

const isBlankCell = (cell) => BLANK_CELL.test(cell.trim());

function countOccurrences(text, character, start, end) {
  let count = 0;
  let index = text.indexOf(character, start);
  while (index !== -1 && index < end) {
    count += 1;
    index = text.indexOf(character, index + 1);
  }
  return count;
}

/** Removes the CR of a CRLF line ending from an unquoted last cell. */
function trimLineEnding(cells, text, rowEnd) {
  const lastCell = cells[cells.length - 1];
  if (lastCell.endsWith('\r') && text.endsWith(`${lastCell}\n`, rowEnd)) {
    cells[cells.length - 1] = lastCell.replace(/\r{1,2}$/, '');
  }
}

/** Two stray quotes on different lines are valid CSV that merges the rows between them. */
function hasMergedRows(cells, { columns, delimiter, newline }) {
  return cells.some(
    (cell, index) =>
      SINGLE_LINE_FIELDS.includes(columns[index]?.field) &&
      cell.includes(newline) &&
      cell.split(delimiter).length >= columns.length,
  );
}

/**
 * Returns `{ cells, line }` for each data row of `text`, which starts with `header`. Stops one row
 * past the account limit. A misplaced quote throws, because the rows after it cannot be told apart.
 */
export function parseRows(text, header) {
  const { delimiter, newline, columns } = header;
  const isRepeatedHeader = (cells) =>
    columns.every(({ label, index }) => cells[index]?.trim() === label);
  const rows = [];
  let { line } = header;
  let rowStart = 0;

  function addRow({ data: cells, errors, meta }, parser) {
    const lineCount = countOccurrences(text, newline, rowStart, meta.cursor - 1) + 1;
    if (errors.length > 0 || (lineCount > 1 && hasMergedRows(cells, header))) {
      throw new AppError('csvQuoteError', { line });
    }
    trimLineEnding(cells, text, meta.cursor);
    if (rowStart > 0 && !cells.every(isBlankCell) && !isRepeatedHeader(cells)) {
      rows.push({ cells, line });
    }
    if (rows.length > MAX_ACCOUNT_COUNT) parser.abort();
    line += lineCount;
    rowStart = meta.cursor;
  }

  Papa.parse(text, { delimiter, newline, step: addRow });
  return rows;
}

/** Returns a predicate for rows whose cells may be under the wrong columns. */
export function createAlignmentCheck(rows, { columns, delimiter }, unnamedColumnCount = 0) {
  const columnCount = columns.length + unnamedColumnCount;
  const shortestLength = rows.reduce((length, row) => Math.min(length, row.cells.length), Infinity);
  const secretIndex = columns.findIndex(({ field }) => field === 'password' || field === 'otp');

  return function isMisaligned(cells) {
    if (cells.length <= columnCount) return cells.length === 1;
    // Empty cells at the end of every row are harmless. On one row, they can mean that an unquoted
    // delimiter split the password.
    const firstSuspectIndex = cells.length === shortestLength ? columnCount : secretIndex + 1;
    return cells.slice(firstSuspectIndex).some(isFilled);
  };
}
