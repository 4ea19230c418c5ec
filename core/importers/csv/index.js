// The one CSV reader, for every password manager and for a person's own spreadsheet.
import { createSkippedLine } from '../entry.js';
import { selectDialect } from './dialects.js';
import { findHeader } from './header.js';
import { removePadding } from './padding.js';
import { createAlignmentCheck, parseRows } from './rows.js';

const TRUE_VALUE = /^(?:1|true|yes|y|x|\*|★|⭐|✓|sí|si|verdadero|ja|wahr|oui|vrai)$/i;
const FALSE_VALUE = /^(?:0|false|no|n|-|falso|nein|falsch|non|faux)$/i;

/** The first filled column of a field supplies it. Every other filled cell goes to the notes. */
function readCells(cells, columnsByRank) {
  const entry = { urls: [], groups: [], extraFields: [] };
  for (const { index, label, field } of columnsByRank) {
    const cell = cells[index] ?? '';
    const trimmedCell = cell.trim();
    // A password can consist of spaces.
    if ((field === 'password' ? cell : trimmedCell) === '') continue;

    if (field === 'url') entry.urls.push(trimmedCell);
    else if (field === 'group') entry.groups.push(trimmedCell);
    else if (field === 'favourite' && TRUE_VALUE.test(trimmedCell)) entry.favourite = true;
    else if (field === 'favourite' && FALSE_VALUE.test(trimmedCell)) entry.favourite = false;
    else if (field && field !== 'favourite' && !(field in entry)) entry[field] = cell;
    else entry.extraFields.push([label, cell]);
  }
  return entry;
}

function readTable(text, header, dialect) {
  const { excludedColumns = [], convertText, reviseEntry, unnamedColumnCount } = dialect;
  const tableText = text.slice(header.offset);
  const rows = parseRows(removePadding(convertText?.(tableText) ?? tableText, header), header);
  const isMisaligned = createAlignmentCheck(rows, header, unnamedColumnCount);
  const indexesByName = new Map(header.columns.map(({ name, index }) => [name, index]));
  const columnsByRank = header.columns
    .filter(({ name }) => !excludedColumns.includes(name))
    .sort((first, second) => first.rank - second.rank || first.index - second.index);

  function toEntry({ cells, line }) {
    if (line < header.line) return createSkippedLine(line, 'csvRowAboveHeader');
    const entry = readCells(cells, columnsByRank);
    if (isMisaligned(cells)) {
      return { ...entry, skipReason: 'csvRowMismatch', skipParams: { line } };
    }
    const getCell = (name) => cells[indexesByName.get(name)] ?? '';
    return Object.assign(entry, reviseEntry?.(entry, getCell));
  }
  return { records: [...header.dataLinesAbove.map((line) => ({ line })), ...rows], toEntry };
}

export function identifyCsv(text) {
  const header = findHeader(text);
  if (!header) return null;
  const dialect = selectDialect(header.columns);
  return { format: dialect.format, loadContent: () => readTable(text, header, dialect) };
}
