// Remembers the codes of the current and the next period, so that each is computed once.
import { generateOtpCode } from './generate.js';

/** Returns `getCode(unixSeconds)` for a time-based `otp`. */
export function createCodeCache(otp) {
  const entriesByParity = [];

  return function getCode(unixSeconds) {
    const step = Math.floor(unixSeconds / otp.period);
    if (entriesByParity[step % 2]?.step !== step) {
      entriesByParity[step % 2] = { step, code: generateOtpCode(otp, unixSeconds) };
    }
    return entriesByParity[step % 2].code;
  };
}
