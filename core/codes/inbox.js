// Holds scanned codes in memory, so that routes carry only an id.
import { parseScannedCode } from './parse.js';

export function createInbox() {
  const scansById = new Map();
  let lastId = 0;

  /** `source` is 'camera', 'photo', 'paste' or 'link'. An unknown code is returned but not kept. */
  function submit(text, source) {
    lastId += 1;
    const scan = { id: String(lastId), code: parseScannedCode(text), source };
    if (scan.code.kind !== 'unknown') scansById.set(scan.id, scan);
    return scan;
  }

  const getScan = (id) => scansById.get(id);
  const discard = (id) => scansById.delete(id);

  return { submit, getScan, discard };
}
