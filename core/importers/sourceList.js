// The apps that the import guide lists. `importSources.<id>` words how to export from each.
const AUTHENTICATOR_NAMES = {
  googleAuthenticator: 'Google Authenticator',
  twoFas: '2FAS',
  aegis: 'Aegis',
  andOtp: 'andOTP',
  bitwardenAuthenticator: 'Bitwarden Authenticator',
  enteAuth: 'Ente Auth',
  freeOtpPlus: 'FreeOTP+',
  lastPassAuthenticator: 'LastPass Authenticator',
  protonAuthenticator: 'Proton Authenticator',
  stratum: 'Stratum',
  uriList: 'otpauth://',
};

const PASSWORD_MANAGER_NAMES = {
  onePassword: '1Password',
  applePasswords: 'Apple Passwords',
  bitwarden: 'Bitwarden',
  chrome: 'Chrome',
  dashlane: 'Dashlane',
  firefox: 'Firefox',
  keePass: 'KeePass',
  keePassXc: 'KeePassXC',
  lastPass: 'LastPass',
  nordPass: 'NordPass',
  protonPass: 'Proton Pass',
  spreadsheet: 'Excel, Numbers, Google Sheets',
};

function listSources(namesById, kind) {
  return Object.entries(namesById).map(([id, name]) => ({ id, name, kind }));
}

export const IMPORT_SOURCES = [
  ...listSources(AUTHENTICATOR_NAMES, 'authenticator'),
  ...listSources(PASSWORD_MANAGER_NAMES, 'passwordManager'),
];
