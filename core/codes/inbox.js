// Holds scanned texts in memory while screens use them, so that routes carry only an id.
import { isImportText } from '../importers/index.js';
import { createObservable } from '../observable.js';
import { parseScannedCode } from './parse.js';

const CODE_LINK_PATTERN = /^(qrauth|otpauth|otpauth-migration):/i;

export function createInbox() {
  const { getState, setState, subscribe } = createObservable({ waitingLink: null });
  const holds = new Set();
  let unclaimedScan = null;
  let lastId = 0;

  /**
   * `source` is 'camera', 'photo', 'paste' or 'link'. Returns `{ id, code, source }`, where `code` is
   * a ScannedCode or, for text that holds several accounts, `{ kind: 'import', text }`.
   */
  function submit(text, source) {
    lastId += 1;
    const code = isImportText(text) ? { kind: 'import', text } : parseScannedCode(text);
    unclaimedScan = { id: String(lastId), code, source };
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

  /** The newest link waits until `takeLink`. A link of any other scheme only opens the app. */
  function receiveLink(text) {
    if (CODE_LINK_PATTERN.test(text)) setState({ waitingLink: text });
  }

  function takeLink() {
    const { waitingLink } = getState();
    setState({ waitingLink: null });
    return waitingLink && submit(waitingLink, 'link');
  }

  return { getState, subscribe, submit, getScan, retainScan, receiveLink, takeLink };
}
