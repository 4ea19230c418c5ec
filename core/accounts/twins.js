// Recognises a code-only account ("GitHub, jane") and its password twin ("github.com, jane").
import { foldText } from './search.js';

// Labels that precede a country's top-level domain, as in example.co.uk.
const PUBLIC_SECOND_LEVEL_LABELS = ['ac', 'co', 'com', 'edu', 'gov', 'ne', 'net', 'or', 'org'];
const DOMAIN_PATTERN = /^[a-z\d.-]+\.[a-z]{2,}(?=(:\d+)?$)/;
const SEPARATORS = /[\s!-/:-@[-`{-~]/g;

export const isCodeOnly = (account) => Boolean(account.otp) && !account.password;
export const isPasswordOnly = (account) => Boolean(account.password) && !account.otp;

/** Reduces "accounts.google.com" and "Google" alike to "google". */
function getServiceName(text) {
  const folded = foldText(text.trim());
  const labels = DOMAIN_PATTERN.exec(folded)?.[0].split('.').slice(0, -1) ?? [folded];
  if (labels.length > 1 && PUBLIC_SECOND_LEVEL_LABELS.includes(labels[labels.length - 1])) {
    labels.pop();
  }
  return labels.pop().replace(SEPARATORS, '');
}

/** Twins share at least one of these names. The guess only ever leads to a proposal. */
export function getServiceNames({ host, title }) {
  return [...new Set([host, title].map(getServiceName))].filter(Boolean);
}

// A label without an account name gives the issuer as the login.
export function hasOwnLogin({ login, title }) {
  return login !== '' && login !== title;
}

/** The logins under which a password account is found: its own, the part before "@", and none. */
export function getLoginAliases(passwordAccount) {
  const login = foldText(passwordAccount.login);
  return [login, login.includes('@') ? login.split('@')[0] : `${login}@`, ''];
}

/** The aliases that a code-only account looks for. Two different email addresses never match. */
export function getLoginQueries(codeAccount) {
  const login = hasOwnLogin(codeAccount) ? foldText(codeAccount.login) : '';
  return login.includes('@') ? [login, `${login.split('@')[0]}@`] : [login];
}

function haveMatchingLogins(codeAccount, passwordAccount) {
  const aliases = getLoginAliases(passwordAccount);
  return getLoginQueries(codeAccount).some((query) => aliases.includes(query));
}

/** Returns the accounts that `codeAccount` could be combined with, the likely ones first. */
export function listTwinCandidates(codeAccount, accounts) {
  const names = getServiceNames(codeAccount);
  const [likely, sameService, others] = [[], [], []];
  for (const account of accounts.filter(isPasswordOnly)) {
    if (!getServiceNames(account).some((name) => names.includes(name))) others.push(account);
    else if (haveMatchingLogins(codeAccount, account)) likely.push(account);
    else sameService.push(account);
  }
  return [...likely, ...sameService, ...others];
}
