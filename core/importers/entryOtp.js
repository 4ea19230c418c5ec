// Reads an entry's OTP key, which is a text or an object of OtpConfig fields.
import { decodePercentEscapes } from '../codes/query.js';
import { AppError } from '../errors.js';
import { createOtpConfig } from '../otp/config.js';
import { parseOtpText } from '../otp/parse.js';
import { isFilled, toText } from './text.js';

const NO_OTP = { otp: null, issuer: '', accountName: '' };
const URI_LABEL = /^otpauth:\/\/[^/?]*\/([^?]*)\?/i;

/** Returns the names in the label of a URI whose key is unusable. */
function getLabelNames(text) {
  const label = URI_LABEL.exec(text)?.[1] ?? '';
  const names = (decodePercentEscapes(label) ?? label).split(':');
  const accountName = names.pop().trim();
  return { issuer: names.join(':').trim(), accountName };
}

function formatOtpFields(fields) {
  return Object.entries(fields)
    .filter(([, value]) => isFilled(value))
    .map(([name, value]) => `${name}=${toText(value)}`)
    .join(', ');
}

/** Returns `{ otp, issuer, accountName }`, with `unusableText` when the key gives no codes. */
export function readEntryOtp(key) {
  if (!key) return NO_OTP;
  const hasFields = typeof key === 'object';
  if (!hasFields && !isFilled(key)) return NO_OTP;
  try {
    return hasFields ? { ...NO_OTP, otp: createOtpConfig(key) } : parseOtpText(toText(key));
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    const unusableText = hasFields ? formatOtpFields(key) : toText(key);
    return { otp: null, ...getLabelNames(unusableText), unusableText };
  }
}
