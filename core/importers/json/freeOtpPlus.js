// FreeOTP+ JSON backups.
import { base32nopad } from '@scure/base';

const STEAM_DIGITS = 5;

function toEntry(token) {
  const isSteam = token.issuerExt === 'Steam' && token.digits === STEAM_DIGITS;
  return {
    issuer: token.issuerAlt || token.issuerExt || token.issuerInt,
    login: token.labelAlt || token.label,
    otp: {
      type: isSteam ? 'steam' : token.type,
      secret: encodeSecret(token.secret),
      algorithm: token.algo,
      digits: token.digits,
      period: token.period,
      // FreeOTP+ stores one less than the counter of the otpauth URI.
      counter: Number(token.counter ?? -1) + 1,
    },
  };
}

/** `signedBytes` is a Java byte array, from -128 to 127. */
function encodeSecret(signedBytes) {
  if (!signedBytes.every(Number.isInteger)) throw new TypeError('secret is not a byte array');
  return base32nopad.encode(Uint8Array.from(signedBytes));
}

export function identifyFreeOtpPlus({ tokens }) {
  if (!Array.isArray(tokens)) return null;
  return { format: 'FreeOTP+', loadContent: () => ({ records: tokens, toEntry }) };
}
