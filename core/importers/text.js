// Text helpers for the loosely typed values of an export.

/** Returns '' for an absent `value`, and JSON for an object. */
export function toText(value) {
  if (value === null || value === undefined) return '';
  return typeof value === 'object' ? JSON.stringify(value) : String(value);
}

export function toTrimmedText(value) {
  return toText(value).trim();
}

export function isFilled(value) {
  return toTrimmedText(value) !== '';
}

/** Returns `notes`, followed by a "label: value" line for each pair in `fields` with a value. */
export function appendFieldsToNotes(notes, fields) {
  const lines = fields
    .filter(([, value]) => isFilled(value))
    .map(([label, value]) => (isFilled(label) ? `${label}: ${toText(value)}` : toText(value)));
  return (isFilled(notes) ? [toText(notes), ...lines] : lines).join('\n');
}
