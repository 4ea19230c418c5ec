// Helpers for long-running and best-effort asynchronous work.
import { TIME_SLICE_MS } from '../constants/timings.js';
import { AppError } from './errors.js';

export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export function assertNotCancelled(signal) {
  if (signal?.aborted) throw new AppError('cancelled');
}

/** Maps `items` in order and yields to the event loop every TIME_SLICE_MS. `mapItem` may be async. */
export async function mapInTimeSlices(items, mapItem, onProgress) {
  const results = [];
  let sliceStart = Date.now();
  for (const item of items) {
    const result = mapItem(item, results.length);
    results.push(result instanceof Promise ? await result : result);
    if (Math.abs(Date.now() - sliceStart) >= TIME_SLICE_MS) {
      onProgress?.(results.length / items.length);
      await yieldToEventLoop();
      sliceStart = Date.now();
    }
  }
  return results;
}

/** Resolves to whether `promise` fulfilled. For work whose failure the caller can tolerate. */
export function didSucceed(promise) {
  return promise.then(
    () => true,
    () => false,
  );
}
