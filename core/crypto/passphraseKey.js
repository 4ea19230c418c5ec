// PBKDF2-SHA256 for a file's passphrase, with progress and cancellation.
import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { _SHA256 as Sha256 } from '@noble/hashes/sha2.js';
import { createHasher } from '@noble/hashes/utils.js';

import { MAX_FILE_ITERATIONS } from '../../constants/limits.js';
import { PROGRESS_SLICE_MS } from '../../constants/timings.js';
import { assertNotCancelled } from '../async.js';
import { AppError } from '../errors.js';
import { KEY_BYTES } from './cipher.js';

const DIGESTS_PER_ITERATION = 2;
const DIGESTS_PER_REPORT = 4096;

/** pbkdf2Async has no callback, so its progress is observed through the hash that it is given. */
function createCountingSha256(onCount) {
  let digestCount = 0;
  class CountingSha256 extends Sha256 {
    digestInto(output) {
      digestCount += 1;
      if (digestCount % DIGESTS_PER_REPORT === 0) onCount(digestCount);
      return super.digestInto(output);
    }
  }
  return createHasher(() => new CountingSha256());
}

/** `onProgress` receives a fraction. An aborted `signal` stops the work with `cancelled`. */
export async function derivePassphraseKey(
  passphrase,
  salt,
  iterations,
  { onProgress, signal } = {},
) {
  if (iterations > MAX_FILE_ITERATIONS) {
    throw new AppError('tooManyIterations', { limit: MAX_FILE_ITERATIONS });
  }
  const hash = createCountingSha256((digestCount) => {
    assertNotCancelled(signal);
    onProgress?.(digestCount / DIGESTS_PER_ITERATION / iterations);
  });
  const options = { c: iterations, dkLen: KEY_BYTES, asyncTick: PROGRESS_SLICE_MS };
  return pbkdf2Async(hash, passphrase, salt, options);
}
