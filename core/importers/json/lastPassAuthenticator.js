// LastPass Authenticator's JSON export.
import { indexGroupNames } from './groupNames.js';

// "Other accounts" and "Favorites".
const BUILT_IN_FOLDER_IDS = [0, 1];

function readExport({ accounts, folders }) {
  const groupNames = indexGroupNames(
    folders?.filter(({ id }) => !BUILT_IN_FOLDER_IDS.includes(id)),
  );
  const toEntry = (record) => ({
    issuer: record.issuerName || record.originalIssuerName,
    login: record.userName || record.originalUserName,
    favourite: record.isFavorite,
    groups: [groupNames.get(record.folderData?.folderId)],
    otp: {
      secret: record.secret,
      algorithm: record.algorithm,
      digits: record.digits,
      period: record.timeStep,
    },
  });
  return { records: accounts, toEntry };
}

export function identifyLastPassAuthenticator(json) {
  if (!Array.isArray(json.accounts)) return null;
  const hasIssuerName = json.accounts.some((record) => record?.issuerName !== undefined);
  if (!hasIssuerName && json.localDeviceId === undefined) return null;
  return { format: 'LastPass Authenticator', loadContent: () => readExport(json) };
}
