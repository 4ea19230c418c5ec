// Scanlatch's own backup, whose accounts are restored unchanged.
import { decryptBackup, parseBackupEnvelope } from '../../backup/format.js';
import { AppError } from '../../errors.js';
import { parseAccountFields } from '../accountFields.js';
import { readEntryOtp } from '../entryOtp.js';
import { appendFieldsToNotes } from '../text.js';

/** Another program may omit an OTP field, or write the key in lower case or with padding. */
function convertForeignOtp(fields) {
  const { otp, unusableText } = readEntryOtp(fields.otp);
  const hasUnusableOtp = unusableText !== undefined;
  const notes = hasUnusableOtp
    ? appendFieldsToNotes(fields.notes, [['OTP', unusableText]])
    : fields.notes;
  return { account: parseAccountFields({ ...fields, otp, notes }), hasUnusableOtp };
}

function convertEntry(record) {
  if (typeof record !== 'object' || Array.isArray(record)) throw new AppError('unreadableEntry');
  const presentFields = Object.entries(record).filter(([, value]) => value !== null);
  const fields = Object.fromEntries(presentFields);
  try {
    return { account: parseAccountFields(fields) };
  } catch (error) {
    if (error.params?.field !== 'otp') throw error;
    return convertForeignOtp(fields);
  }
}

export function identifyScanlatchBackup(json) {
  if (json.ciphertext === undefined && json.kdf === undefined) return null;
  const envelope = parseBackupEnvelope(json);
  return {
    format: 'Scanlatch',
    isBackup: true,
    needsPassphrase: true,
    convertEntry,
    loadContent: async (passphrase, task) => ({
      records: await decryptBackup(envelope, passphrase, task),
      toEntry: (record) => record,
    }),
  };
}
