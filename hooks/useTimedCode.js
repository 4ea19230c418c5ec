// The current time-based code. It follows the shared tick and is computed once per period.
import { useIsFocused } from 'expo-router';
import { useEffect, useReducer } from 'react';

import { NEXT_CODE_PREVIEW_SECONDS } from '../constants/timings.js';
import { useCore } from '../contexts/CoreContext.js';
import { getTimedCode } from '../core/otp/codeCache.js';
import { getRemainingSeconds } from '../core/otp/generate.js';

export function useTimedCode(otp, isVisible) {
  const { ticker } = useCore();
  const isLive = useIsFocused() && isVisible;
  const [, rerender] = useReducer((count) => count + 1, 0);
  useEffect(() => (isLive ? ticker.subscribe(rerender) : undefined), [isLive, ticker]);

  const unixSeconds = ticker.getUnixSeconds();
  const remainingSeconds = getRemainingSeconds(otp, unixSeconds);
  const isExpiring = remainingSeconds <= NEXT_CODE_PREVIEW_SECONDS;

  return {
    code: getTimedCode(otp, unixSeconds),
    nextCode: isExpiring ? getTimedCode(otp, unixSeconds + remainingSeconds) : null,
    remainingSeconds,
  };
}
