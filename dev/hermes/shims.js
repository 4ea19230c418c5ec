// Globals that the app has on a phone and that hermes-engine-cli 0.12 lacks. Add no others.
import { TextDecoder } from 'expo/src/winter/TextDecoder.ts';

import { decodeBase64, encodeBase64, TextEncoder } from './encoding.js';

const { HermesInternal, print } = globalThis;

Object.assign(globalThis, {
  TextDecoder,
  TextEncoder,
  atob: decodeBase64,
  btoa: encodeBase64,
  console: { log: print, warn: print, error: print },
});

// By default the VM exits with status 0 after an unhandled rejection.
HermesInternal.enablePromiseRejectionTracker({
  allRejections: true,
  onUnhandled(rejectionId, error) {
    throw error;
  },
});
