// Decodes a picked file as UTF-8, and refuses the file types that cannot be imported.
import { MAX_FILE_BYTES, MEGABYTE } from '../../constants/limits.js';
import { AppError } from '../errors.js';

const PREFIX_BYTES = 128;
const REFUSED_FILE_TYPES = [
  // Zip, which includes .1pux and .xlsx, and the compound file of .xls.
  { signature: /^(?:PK\x03\x04|PK\x05\x06|\xd0\xcf\x11\xe0)/, code: 'archiveFile' },
  { signature: /^\x03\xd9\xa2\x9a|<KeePassFile/, code: 'keePassFile' },
  { signature: /^(?:\x89PNG|\xff\xd8\xff|RIFF.{4}WEBP|.{4}ftyphei)/s, code: 'imageFile' },
  { signature: /^(?:%PDF-|SQLite format 3|\xac\xed\x00\x05|\x1f\x8b)/, code: 'unknownFile' },
  { signature: /^AuthenticatorPro/i, code: 'unsupportedEncryption', params: { app: 'Stratum' } },
  // andOTP starts with its iteration count, from 140,000 to 160,000.
  { signature: /^\x00\x02/, code: 'unsupportedEncryption', params: { app: 'andOTP' } },
  { signature: /^-----BEGIN PGP MESSAGE/, code: 'csvExportNeeded', params: { app: 'Proton Pass' } },
  // UTF-16 without a byte-order mark can be valid UTF-8.
  { signature: /\x00/, code: 'notUtf8' },
];

export function assertFileSize(byteCount) {
  if (byteCount > MAX_FILE_BYTES) {
    throw new AppError('fileTooLarge', { megabytes: MAX_FILE_BYTES / MEGABYTE });
  }
}

export function decodeFile(bytes) {
  assertFileSize(bytes.length);
  const prefix = String.fromCharCode(...bytes.subarray(0, PREFIX_BYTES));
  const refusedType = REFUSED_FILE_TYPES.find(({ signature }) => signature.test(prefix));
  if (refusedType) throw new AppError(refusedType.code, refusedType.params);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new AppError('notUtf8');
  }
}
