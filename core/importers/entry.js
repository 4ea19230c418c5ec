// Converts an entry, the shape that every source maps its records onto, to account fields.
import { MAX_FIELD_LENGTH } from '../../constants/limits.js';
import { AppError } from '../errors.js';
import { parseAccountFields } from './accountFields.js';
import { readEntryAddresses } from './entryAddresses.js';
import { readEntryOtp } from './entryOtp.js';
import { appendFieldsToNotes, isFilled, toText, toTrimmedText } from './text.js';

/** An entry with an OTP key and no password is named as if its code had been scanned. */
function resolveNames(entry, key) {
  const title = toTrimmedText(entry.title);
  const login = toTrimmedText(entry.login);
  const urls = entry.urls ?? [];
  const isCodeOnly = (key.otp || key.unusableText) && !toText(entry.password);
  if (!isCodeOnly) return { title, login, urls };

  const accountName = login || key.accountName;
  if (urls.some(isFilled)) return { title, login: accountName, urls };
  const issuer = toTrimmedText(entry.issuer) || key.issuer || title;
  const serviceName = issuer || accountName;
  return { title: title || serviceName, login: accountName || issuer, urls: [serviceName] };
}

/**
 * The schema would take half of an import's time. convertEntry builds well-typed fields, so only a
 * length or the source's own `previousPasswords` can be invalid.
 */
function assertValidFields(fields) {
  if (fields.previousPasswords || JSON.stringify(fields).length > MAX_FIELD_LENGTH) {
    parseAccountFields(fields);
  }
}

/**
 * Returns `{ account, hasUnusableOtp }`, or throws an AppError with the reason to skip `entry`.
 * Every field of an entry is optional:
 * - `title`, `issuer`, `login`, `password`, `notes`, `favourite` and `previousPasswords`.
 * - `urls` and `groups`: arrays, the most important first.
 * - `otp`: a URI, a Base32 key, or an object of OtpConfig fields.
 * - `extraFields`: `[label, value]` pairs for the notes.
 * - `hasPasskey`: lists the passkey as skipped, while the account is imported.
 * - `skipReason` and `skipParams`: the error code that excludes the entry.
 */
export function convertEntry(entry) {
  if (entry.skipReason) throw new AppError(entry.skipReason, entry.skipParams);
  const key = readEntryOtp(entry.otp);
  const { title, login, urls } = resolveNames(entry, key);
  const { host, loginUrl, otherHosts, unusedUrls } = readEntryAddresses(urls);
  const groups = (entry.groups ?? []).map(toTrimmedText).filter(Boolean);
  const notes = appendFieldsToNotes(entry.notes, [
    ...(entry.extraFields ?? []),
    ...unusedUrls.map((url) => ['URL', url]),
    ['OTP', key.unusableText],
    ['Tags', groups.slice(1).join(', ')],
  ]);

  const fields = {
    title: title || host || login,
    host,
    loginUrl,
    login,
    password: toText(entry.password),
    notes: notes.replace(/\r\n?/g, '\n'),
    otp: key.otp,
    status: 'active',
  };
  if (!fields.title && !fields.password && !fields.notes && !fields.otp) {
    throw new AppError('emptyEntry');
  }
  if (otherHosts.length > 0) fields.otherHosts = otherHosts;
  if (groups.length > 0) fields.group = groups[0];
  if (entry.favourite === true) fields.favourite = true;
  if (entry.previousPasswords?.length > 0) fields.previousPasswords = entry.previousPasswords;
  assertValidFields(fields);
  return { account: fields, hasUnusableOtp: key.unusableText !== undefined };
}

/** Returns an entry that is named by its `line` number, since its text may be a secret. */
export function createSkippedLine(line, skipReason) {
  return { title: `#${line}`, skipReason, skipParams: { line } };
}
