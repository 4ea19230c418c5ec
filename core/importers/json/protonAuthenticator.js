// Proton Authenticator's plain export.

function toEntry({ content, note }) {
  return { login: content.name, notes: note, otp: content.uri };
}

export function identifyProtonAuthenticator({ version, entries }) {
  if (version === undefined || !Array.isArray(entries)) return null;
  return { format: 'Proton Authenticator', loadContent: () => ({ records: entries, toEntry }) };
}
