// JSON exports of Bitwarden (personal or organisation) and Bitwarden Authenticator.
import { MAX_FIELD_LENGTH, MAX_PREVIOUS_PASSWORDS } from '../../../constants/limits.js';
import { AppError } from '../../errors.js';
import { isFilled } from '../text.js';
import { decryptBitwardenExport } from './bitwardenEncryption.js';
import { indexGroupNames } from './groupNames.js';

const FORMAT = 'Bitwarden JSON';
const PBKDF2_KDF_TYPE = 0;
// A regular expression is not an address, and "never" must not match a sign-in code.
const NON_ADDRESS_MATCH_TYPES = [4, 5];
const MAPPED_SECTIONS = ['login', 'secureNote'];

/** Returns the fields of a card, identity, SSH key or any other item type. */
function getSectionFields(item) {
  const isSection = (value) => value && typeof value === 'object' && !Array.isArray(value);
  return Object.keys(item)
    .filter((key) => isSection(item[key]) && !MAPPED_SECTIONS.includes(key))
    .flatMap((key) => Object.entries(item[key]));
}

function getCustomFields(item) {
  // A field without a value can hold its information in its name.
  return (item.fields ?? []).map(({ name, value }) =>
    isFilled(value) ? [name, value] : ['', name],
  );
}

/** Returns the newest history as `previousPasswords`, and the rest as fields for the notes. */
function splitPasswordHistory(item) {
  const history = (item.passwordHistory ?? [])
    .filter(({ password }) => password)
    .map(({ password, lastUsedDate }) => ({ password, replacedAt: lastUsedDate }));
  const previousPasswords = history
    .filter(({ password }) => password.length <= MAX_FIELD_LENGTH)
    .filter(({ replacedAt }) => !Number.isNaN(Date.parse(replacedAt)))
    .sort((first, second) => Date.parse(second.replacedAt) - Date.parse(first.replacedAt))
    .slice(0, MAX_PREVIOUS_PASSWORDS);
  const historyFields = history
    .filter((record) => !previousPasswords.includes(record))
    .map(({ password }) => ['passwordHistory', password]);
  return { previousPasswords, historyFields };
}

function toEntry(item, groupNames) {
  const login = item.login ?? {};
  const uris = login.uris ?? [];
  const isAddress = ({ match }) => !NON_ADDRESS_MATCH_TYPES.includes(match);
  const { previousPasswords, historyFields } = splitPasswordHistory(item);
  return {
    title: item.name,
    urls: uris.filter(isAddress).map(({ uri }) => uri),
    login: login.username,
    password: login.password,
    otp: login.totp,
    notes: item.notes,
    favourite: item.favorite,
    groups: [item.folderId, ...(item.collectionIds ?? [])].map((id) => groupNames.get(id)),
    previousPasswords,
    extraFields: [
      ...getSectionFields(item),
      ...getCustomFields(item),
      ...uris.filter((uri) => !isAddress(uri)).map(({ uri }) => ['URL', uri]),
      ...historyFields,
    ],
    hasPasskey: login.fido2Credentials?.length > 0,
    skipReason: item.deletedDate ? 'trashedEntry' : undefined,
  };
}

function readExport({ items, folders, collections }) {
  const groupNames = indexGroupNames([...(folders ?? []), ...(collections ?? [])]);
  return { records: items, toEntry: (item) => toEntry(item, groupNames) };
}

export function identifyBitwarden(json) {
  if (json.passwordProtected) {
    if (json.kdfType !== PBKDF2_KDF_TYPE) throw new AppError('bitwardenArgon2');
    return {
      format: FORMAT,
      needsPassphrase: true,
      loadContent: async (passphrase, task) =>
        readExport(await decryptBitwardenExport(json, passphrase, task)),
    };
  }
  if (!Array.isArray(json.items)) return null;
  if (json.encrypted === true) throw new AppError('bitwardenAccountRestricted');
  const isBitwarden =
    json.encrypted === false || json.folders || json.items.some((item) => item?.login);
  return isBitwarden ? { format: FORMAT, loadContent: () => readExport(json) } : null;
}
