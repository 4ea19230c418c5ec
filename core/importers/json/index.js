// Selects the source of a JSON export by its top-level keys.
import { AppError } from '../../errors.js';
import { parseJsonOrNull } from '../../json.js';
import { identifyAegis } from './aegis.js';
import { identifyAndOtp } from './andOtp.js';
import { identifyBitwarden } from './bitwarden.js';
import { identifyFreeOtpPlus } from './freeOtpPlus.js';
import { identifyLastPassAuthenticator } from './lastPassAuthenticator.js';
import { identifyProtonAuthenticator } from './protonAuthenticator.js';
import { identifyScanlatchBackup } from './scanlatchBackup.js';
import { identifyStratum } from './stratum.js';
import { identifyTwoFas } from './twoFas.js';

// A bracket alone is not enough, since a spreadsheet's title can be "[Family] passwords".
const JSON_START = /^\s*(?:\{\s*(?:["}]|$)|\[\s*(?:[{\]]|$))/;
const IDENTIFIERS = [
  identifyScanlatchBackup,
  identifyAegis,
  identifyAndOtp,
  identifyBitwarden,
  identifyFreeOtpPlus,
  identifyLastPassAuthenticator,
  identifyProtonAuthenticator,
  identifyStratum,
  identifyTwoFas,
];

function createRefusal(json) {
  if (json.encryptedData && json.kdfParams) {
    return new AppError('unsupportedEncryption', { app: 'Ente Auth' });
  }
  if (json.salt && json.content) {
    return new AppError('unsupportedEncryption', { app: 'Proton Authenticator' });
  }
  if (json.vaults) return new AppError('csvExportNeeded', { app: 'Proton Pass' });
  if (json.accounts?.[0]?.vaults) return new AppError('csvExportNeeded', { app: '1Password' });
  if (json.AUTHENTIFIANT) return new AppError('csvExportNeeded', { app: 'Dashlane' });
  return new AppError(Object.keys(json).length === 0 ? 'emptyFile' : 'unknownFile');
}

/** Returns null when `text` is not JSON. Throws for JSON that no source reads. */
export function identifyJson(text) {
  if (!JSON_START.test(text)) return null;
  const json = parseJsonOrNull(text);
  if (json === null) throw new AppError('damagedFile');
  for (const identify of IDENTIFIERS) {
    const source = identify(json);
    if (source) return source;
  }
  throw createRefusal(json);
}
