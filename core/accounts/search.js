// Account search that ignores case and accents.
const NON_ASCII = /[^\x00-\x7f]/;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

// Accounts are immutable, so each one's text is folded once and released with it.
const searchTextByAccount = new WeakMap();

export function foldText(text) {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text.normalize('NFKD').toLowerCase().replace(COMBINING_ACCENTS, '');
}

function getSearchText(account) {
  let text = searchTextByAccount.get(account);
  if (text === undefined) {
    const { title, host, login, group = '', otherHosts = [] } = account;
    text = foldText([title, host, login, group, ...otherHosts].join('\n'));
    searchTextByAccount.set(account, text);
  }
  return text;
}

/** Returns the accounts whose title, hosts, login or group contain every word of `query`. */
export function searchAccounts(accounts, query) {
  let matches = accounts;
  for (const word of foldText(query).split(/\s+/).filter(Boolean)) {
    matches = matches.filter((account) => getSearchText(account).includes(word));
  }
  return matches;
}
