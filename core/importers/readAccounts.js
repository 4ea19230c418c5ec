// The path that every source shares: each record becomes an account or is listed as skipped.
import { MAX_ACCOUNT_COUNT } from '../../constants/limits.js';
import { assertNotCancelled, mapInTimeSlices, yieldToEventLoop } from '../async.js';
import { AppError } from '../errors.js';
import { convertEntry } from './entry.js';
import { readEntryOtp } from './entryOtp.js';

const DECRYPTION_PROGRESS_SHARE = 0.9;
const MAX_NAME_LENGTH = 100;

/** A value of an unexpected type raises a TypeError in a source, which becomes `fallbackCode`. */
function toAppError(error, fallbackCode) {
  return error instanceof AppError ? error : new AppError(fallbackCode);
}

function getEntryName(entry, index) {
  const names = [entry?.title, entry?.issuer, entry?.name, entry?.urls?.[0], entry?.login];
  if (typeof entry?.otp === 'string') {
    const { issuer, accountName } = readEntryOtp(entry.otp);
    names.push(issuer, accountName);
  }
  const name = names.find((value) => typeof value === 'string' && value.trim() !== '');
  return name?.trim().slice(0, MAX_NAME_LENGTH) ?? `#${index + 1}`;
}

async function loadContent(source, passphrase, task) {
  try {
    const content = await source.loadContent(passphrase, task);
    if (!Array.isArray(content.records)) throw new AppError('damagedFile');
    if (content.records.length === 0 && !source.isBackup) throw new AppError('emptyFile');
    if (content.records.length > MAX_ACCOUNT_COUNT) {
      throw new AppError('tooManyEntries', { limit: MAX_ACCOUNT_COUNT });
    }
    return content;
  } catch (error) {
    throw toAppError(error, 'damagedFile');
  }
}

/**
 * `source.loadContent(passphrase, task)` gives `{ records, toEntry }`; entry.js defines an entry.
 * Resolves to `{ accounts, skipped, warnings }`. The last two hold `{ name, reason, params }`, and
 * a warning names an imported account whose OTP key is only in its notes.
 */
export async function readAccounts(source, { passphrase = '', onProgress, signal } = {}) {
  const decryptionShare = source.needsPassphrase ? DECRYPTION_PROGRESS_SHARE : 0;
  const convert = source.convertEntry ?? convertEntry;
  const result = { accounts: [], skipped: [], warnings: [] };

  await yieldToEventLoop();
  const { records, toEntry } = await loadContent(source, passphrase, {
    onProgress: (fraction) => onProgress?.(fraction * decryptionShare),
    signal,
  });
  await yieldToEventLoop();

  function addRecord(record, index) {
    assertNotCancelled(signal);
    let entry = record;
    const describeEntry = (reason, params = {}) => ({
      name: getEntryName(entry, index),
      reason,
      params,
    });
    try {
      entry = toEntry(record);
      const { account, hasUnusableOtp } = convert(entry);
      result.accounts.push(account);
      if (hasUnusableOtp) result.warnings.push(describeEntry('otpKeptInNotes'));
      if (entry.hasPasskey) result.skipped.push(describeEntry('passkeyLeftOut'));
    } catch (error) {
      const { code, params } = toAppError(error, 'unreadableEntry');
      result.skipped.push(describeEntry(code, params));
    }
  }

  await mapInTimeSlices(records, addRecord, (fraction) =>
    onProgress?.(decryptionShare + fraction * (1 - decryptionShare)),
  );
  onProgress?.(1);
  return result;
}
