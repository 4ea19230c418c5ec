// Runs work that takes seconds: it reports progress, can be cancelled, and keeps the screen awake.
import { useEffect, useRef, useState } from 'react';

import { useServices } from '../contexts/CoreContext.js';
import { didSucceed, yieldToEventLoop } from '../core/async.js';
import { useAction } from './useAction.js';

/** `run(work)` calls `work({ onProgress, signal })`. `error` is its failure, unless it was cancelled. */
export function useLongTask() {
  const { wakeLock } = useServices();
  const controller = useRef(null);
  const [percent, setPercent] = useState(0);
  const [error, setError] = useState(null);
  const cancel = () => controller.current?.abort();
  useEffect(() => () => controller.current?.abort(), []);

  const [run, isRunning] = useAction(
    async (work) => {
      controller.current = new AbortController();
      setPercent(0);
      setError(null);
      await didSucceed(wakeLock.acquire());
      try {
        await yieldToEventLoop();
        const onProgress = (fraction) => setPercent(Math.floor(100 * fraction));
        await work({ onProgress, signal: controller.current.signal });
      } finally {
        await didSucceed(wakeLock.release());
      }
    },
    (failure) => setError(failure.code === 'cancelled' ? null : failure),
  );

  return { run, cancel, isRunning, percent, error };
}
