// The seconds left of a PIN lockout, counting down.
import { useEffect, useReducer } from 'react';

import { SECOND_MS } from '../constants/timings.js';
import { useCore } from '../contexts/CoreContext.js';

export function useLockoutSeconds() {
  const seconds = useCore().lock.getLockoutSeconds();
  const isLockedOut = seconds > 0;
  const [, rerender] = useReducer((count) => count + 1, 0);

  useEffect(() => {
    if (!isLockedOut) return undefined;
    const timer = setInterval(rerender, SECOND_MS / 4);
    return () => clearInterval(timer);
  }, [isLockedOut]);

  return seconds;
}
