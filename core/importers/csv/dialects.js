// What is particular to each app's CSV, beyond its column names.
import { parseJsonOrNull } from '../../json.js';
import { isFilled } from '../text.js';

// A comma inside one address is not followed by a scheme or a host.
const URL_SEPARATOR = /[,\n] ?(?=[a-z][\w+.-]*:\/\/|[\w.-]+\.[a-z]{2,}(?:[,/:\s]|$))/i;
const KEEPASS_ESCAPE = /\\([\\"])/g;
const LASTPASS_FOLDER_URL = 'http://group';
const LASTPASS_PLACEHOLDER_URLS = ['http://sn', 'http://', 'https://', LASTPASS_FOLDER_URL];
// "Yes" and "SMS" are valid Base32, but a key is longer or has a digit.
const OTP_REMARK = /^(?:[a-z]{1,15}|[a-z]+ [a-z]+(?: [a-z]+)?)$/i;

function splitUrls(entry) {
  return entry.urls.flatMap((text) => text.split(URL_SEPARATOR));
}

/** Returns the array in `text`, or what `createItem` makes of any other filled `text`. */
function parseJsonArray(text, createItem) {
  if (!isFilled(text)) return [];
  const value = parseJsonOrNull(text);
  return Array.isArray(value) ? value : [createItem(text)];
}

/** KeePass writes \" and \\. A file with any other backslash was written by another program. */
function convertKeePassEscapes(text) {
  if (text.replace(KEEPASS_ESCAPE, '').includes('\\')) return text;
  return text.replace(KEEPASS_ESCAPE, (_, character) => (character === '"' ? '""' : character));
}

function reviseKeePassXcEntry({ groups: [path = ''] }) {
  return {
    groups: [path.replace(/^Root(?:\/|$)/, '')],
    skipReason: /^[^/]+\/Recycle Bin(?:\/|$)/.test(path) ? 'trashedEntry' : undefined,
  };
}

function reviseLastPassEntry({ urls, groups }) {
  return {
    urls: urls.filter((url) => !LASTPASS_PLACEHOLDER_URLS.includes(url.trim())),
    groups: groups.filter((path) => path !== '(none)').map((path) => path.replace(/\\/g, '/')),
    skipReason: urls[0] === LASTPASS_FOLDER_URL ? 'folderEntry' : undefined,
  };
}

function reviseNordPassEntry(entry, getCell) {
  const customFields = parseJsonArray(getCell('customfields'), (value) => ({ value }));
  const urls = [...entry.urls, ...parseJsonArray(getCell('additionalurls'), (url) => url)];
  const extraFields = [
    ...entry.extraFields,
    ...customFields.map(({ label, value }) => [label, value]),
  ];
  // Older exports have no type column, and a folder is a row with only a name.
  const details = [
    entry.login,
    entry.password,
    entry.notes,
    entry.otp,
    ...entry.groups,
    ...urls,
    ...extraFields,
  ];
  const isFolder = ['folder', ''].includes(getCell('type')) && !details.some(isFilled);
  return { urls, extraFields, skipReason: isFolder ? 'folderEntry' : undefined };
}

function reviseProtonPassEntry(entry, getCell) {
  const urls = splitUrls(entry);
  // `url` omits the addresses that have a matching rule, such as "never".
  const ruleFields = parseJsonArray(getCell('autofillurls'), (url) => ({ url }))
    .filter(({ url }) => !urls.includes(url))
    .map((rule) => ['URL', rule.url ?? rule]);
  const hasJsonNote = ['creditCard', 'identity'].includes(getCell('type'));
  const { note, ...details } = (hasJsonNote && parseJsonOrNull(entry.notes)) || {
    note: entry.notes,
  };
  const detailFields = Object.entries(details).filter(([, value]) => value?.length !== 0);
  return { urls, notes: note, extraFields: [...detailFields, ...entry.extraFields, ...ruleFields] };
}

function getSpreadsheetOtp(key, getCell) {
  const [algorithm, digits, period, counter] = ['algorithm', 'digits', 'period', 'counter'].map(
    getCell,
  );
  const type = /^(?:hotp|steam)$/i.test(getCell('type')) ? getCell('type') : '';
  const hasParameters = [type, algorithm, digits, period].some(isFilled);
  if (!key || key.includes('://') || !hasParameters) return key;
  return { type, secret: key, algorithm, digits, period, counter };
}

function reviseSpreadsheetEntry(entry, getCell) {
  const urls = splitUrls(entry);
  if (OTP_REMARK.test(entry.otp?.trim() ?? '')) {
    return { urls, otp: null, extraFields: [...entry.extraFields, ['OTP', entry.otp]] };
  }
  return { urls, otp: getSpreadsheetOtp(entry.otp, getCell) };
}

/**
 * The first dialect whose `signature` columns are all present applies. `excludedColumns` stay out
 * of the notes: they hold the app's bookkeeping, or `reviseEntry(entry, getCell)` reads them. That
 * function returns the entry fields to replace.
 */
const DIALECTS = [
  {
    format: 'Bitwarden CSV',
    signature: ['loginuri', 'loginpassword'],
    excludedColumns: ['type', 'reprompt', 'fields'],
    reviseEntry: (entry, getCell) => ({
      urls: splitUrls(entry),
      extraFields: [['', getCell('fields')], ...entry.extraFields],
    }),
  },
  {
    format: 'Bitwarden Authenticator CSV',
    signature: ['loginuri', 'logintotp'],
    excludedColumns: ['type'],
    // On Android, each row repeats the issuer, period and digits after the named columns.
    unnamedColumnCount: 3,
  },
  {
    format: 'Firefox CSV',
    signature: ['httprealm', 'formactionorigin'],
    excludedColumns: [
      'formactionorigin',
      'guid',
      'timecreated',
      'timelastused',
      'timepasswordchanged',
    ],
  },
  { format: 'LastPass CSV', signature: ['extra', 'grouping'], reviseEntry: reviseLastPassEntry },
  { format: 'Dashlane CSV', signature: ['username2', 'username3'] },
  {
    format: 'NordPass CSV',
    signature: ['cardholdername', 'cardnumber', 'fullname'],
    excludedColumns: ['type', 'additionalurls', 'customfields'],
    reviseEntry: reviseNordPassEntry,
  },
  {
    format: 'Proton Pass CSV',
    signature: ['createtime', 'modifytime'],
    excludedColumns: ['type', 'createtime', 'modifytime', 'autofillurls'],
    reviseEntry: reviseProtonPassEntry,
  },
  {
    format: '1Password CSV',
    signature: ['otpauth', 'archived'],
    excludedColumns: ['archived'],
    reviseEntry: ({ groups, extraFields }, getCell) => ({
      groups: groups.flatMap((tags) => tags.split(/[;,]/)),
      extraFields: /^true$/i.test(getCell('archived'))
        ? [...extraFields, ['Archived', 'true']]
        : extraFields,
    }),
  },
  { format: 'Apple Passwords CSV', signature: ['title', 'url', 'username', 'password', 'otpauth'] },
  {
    format: 'KeePass CSV',
    signature: ['account', 'loginname', 'password', 'website', 'comments'],
    convertText: convertKeePassEscapes,
  },
  {
    format: 'KeePassXC CSV',
    signature: ['group', 'title', 'username', 'password', 'url', 'notes'],
    excludedColumns: ['icon', 'lastmodified', 'created'],
    reviseEntry: reviseKeePassXcEntry,
  },
  {
    format: 'Chrome CSV',
    signature: ['name', 'url', 'username', 'password'],
    allowedColumns: ['note', ''],
  },
  { format: 'CSV', signature: [], reviseEntry: reviseSpreadsheetEntry },
];

/** A dialect with `allowedColumns` applies only when the header has no further columns. */
export function selectDialect(columns) {
  const names = columns.map(({ name }) => name);
  return DIALECTS.find(
    ({ signature, allowedColumns = names }) =>
      signature.every((name) => names.includes(name)) &&
      names.every((name) => signature.includes(name) || allowedColumns.includes(name)),
  );
}
