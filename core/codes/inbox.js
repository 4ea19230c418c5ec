// Holds scanned codes in memory while screens use them, so that routes carry only an id.
import { parseScannedCode } from './parse.js';

export function createInbox() {
  const holds = new Set();
  let unclaimedScan = null;
  let lastId = 0;

  /** `source` is 'camera', 'photo', 'paste' or 'link'. Returns `{ id, code, source }`. */
  function submit(text, source) {
    lastId += 1;
    unclaimedScan = { id: String(lastId), code: parseScannedCode(text), source };
    return unclaimedScan;
  }

  function getScan(id) {
    const heldScans = [...holds].map((hold) => hold.scan);
    return [unclaimedScan, ...heldScans].find((scan) => scan && scan.id === id);
  }

  /** Keeps `scan` available until the returned function is called. */
  function retainScan(scan) {
    const hold = { scan };
    holds.add(hold);
    if (scan === unclaimedScan) unclaimedScan = null;
    return () => {
      holds.delete(hold);
    };
  }

  return { submit, getScan, retainScan };
}
