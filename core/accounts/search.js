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

// The title is the first line of the search text.
function hasWordInTitle(account, word) {
  const text = getSearchText(account);
  return text.lastIndexOf(word, text.indexOf('\n')) !== -1;
}

/**
 * Returns the accounts whose title, hosts, login or group contain every word of `query`. Those with
 * the first word in their title come first: "gmail" is also part of most logins.
 */
export function searchAccounts(accounts, query) {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return accounts;

  let matches = accounts;
  for (const word of words) {
    matches = matches.filter((account) => getSearchText(account).includes(word));
  }
  const titleMatches = matches.filter((account) => hasWordInTitle(account, words[0]));
  return titleMatches.concat(matches.filter((account) => !hasWordInTitle(account, words[0])));
}
