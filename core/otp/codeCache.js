// Remembers the codes of the current and the next period, so that each is computed once.
import { generateOtpCode } from './generate.js';

// An OTP config is immutable, and its codes are released with it when the vault locks.
const entriesByOtp = new WeakMap();

export function getTimedCode(otp, unixSeconds) {
  if (!entriesByOtp.has(otp)) entriesByOtp.set(otp, []);
  const entriesByParity = entriesByOtp.get(otp);
  const step = Math.floor(unixSeconds / otp.period);
  if (entriesByParity[step % 2]?.step !== step) {
    entriesByParity[step % 2] = { step, code: generateOtpCode(otp, unixSeconds) };
  }
  return entriesByParity[step % 2].code;
}
