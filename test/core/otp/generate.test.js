// Code generation against the RFC test vectors.
import { generateOtpCode, getRemainingSeconds } from '../../../core/otp/generate.js';
import { HOTP_VECTORS, TOTP_VECTORS } from '../../fixtures/otpVectors.js';

test.each(HOTP_VECTORS)('RFC 4226: counter $otp.counter', ({ otp, expectedCode }) => {
  expect(generateOtpCode(otp)).toBe(expectedCode);
});

test.each(TOTP_VECTORS)('RFC 6238: $otp.algorithm at $unixSeconds', (vector) => {
  expect(generateOtpCode(vector.otp, vector.unixSeconds)).toBe(vector.expectedCode);
});

test.each([
  [0, 30],
  [1, 29],
  [29.9, 1],
  [30, 30],
])('at %d s a code has %d s remaining', (unixSeconds, expected) => {
  expect(getRemainingSeconds({ period: 30 }, unixSeconds)).toBe(expected);
});
