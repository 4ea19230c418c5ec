// Hermes entry: prints the results of the OTP vectors, the code reader and the shims as JSON.
import { generateOtpCode } from '../../../core/otp/generate.js';
import { HOTP_VECTORS, TOTP_VECTORS } from '../../fixtures/otpVectors.js';
import { getEncodingResults } from '../getEncodingResults.js';
import { getReaderResults } from '../getReaderResults.js';

const otpCodes = [...HOTP_VECTORS, ...TOTP_VECTORS].map(({ otp, unixSeconds }) =>
  generateOtpCode(otp, unixSeconds),
);

console.log(
  JSON.stringify({ otpCodes, reader: getReaderResults(), encoding: getEncodingResults() }),
);
