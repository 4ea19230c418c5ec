// Accounts and codes that several tests use.
import { parseScannedCode } from '../../core/codes/parse.js';
import { createOtpConfig } from '../../core/otp/config.js';

// The key of the RFC 4226 test vectors.
const RFC_SECRET = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ';
export const RFC_HOTP_CODES = ['755224', '287082', '359152'];

export const TOTP = createOtpConfig({ secret: RFC_SECRET });
export const HOTP = createOtpConfig({ type: 'hotp', secret: RFC_SECRET });

export const ACCOUNT_FIELDS = {
  title: 'Example',
  host: 'example.test',
  login: 'jane',
  password: 'correct horse 42',
};

export const SIGN_IN_TEXT = 'qrauth:signin?url=https://example.test/auth&sid=s1';

export function createSignInCode(url = 'https://example.test/auth') {
  return parseScannedCode(`qrauth:signin?url=${encodeURIComponent(url)}&sid=s1`);
}
