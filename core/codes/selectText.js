// Chooses what to use when photos hold several QR codes, such as a site's code beside an advert's.
import { AppError } from '../errors.js';
import { isImportText } from '../importers/index.js';
import { isOtpUri } from '../otp/parse.js';
import { parseScannedCode } from './parse.js';

const holdsOtpKeys = (text) => isOtpUri(text) || isImportText(text);

/** OTP keys are joined into one text to import. Of any other kind there must be only one code. */
export function selectCodeText(texts) {
  const candidates = [...new Set(texts)].filter(
    (text) => holdsOtpKeys(text) || parseScannedCode(text).kind !== 'unknown',
  );
  if (candidates.length > 1 && !candidates.every(holdsOtpKeys)) throw new AppError('severalCodes');
  return candidates.join('\n') || texts[0];
}
