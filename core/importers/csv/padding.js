// Removes the spaces that a hand-typed table has around its delimiters.
const QUOTED_CELL = '"[^"]*(?:""[^"]*)*"';
const PADDING = ' {0,100}';

/** Spaces count as padding only on a side where every delimiter of the header has them. */
export function removePadding(text, { cells, delimiter }) {
  const before = cells.slice(0, -1).every((cell) => /(?:^| )$/.test(cell)) ? PADDING : '';
  const after = cells.slice(1).every((cell) => /^(?: |\r?$)/.test(cell)) ? PADDING : '';
  if (!before && !after) return text;
  const separator = `${before}${delimiter.replace(/\W/, '\\$&')}${after}`;
  const pattern = new RegExp(`^(${QUOTED_CELL})|${separator}(${QUOTED_CELL})?`, 'gm');
  return text.replace(pattern, (_, firstCell, nextCell = '') => firstCell ?? delimiter + nextCell);
}
