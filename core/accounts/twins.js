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

/** "jane" goes with "Jane" and with "jane@example.com", but not with "john". */
export function haveMatchingLogins(codeAccount, passwordAccount) {
  const [first, second] = [codeAccount.login, passwordAccount.login].map(foldText);
  // An OTP label without an account name repeats the issuer as its login.
  const isUnnamed = first === '' || first === foldText(codeAccount.title);
  return (
    isUnnamed ||
    first === second ||
    first.startsWith(`${second}@`) ||
    second.startsWith(`${first}@`)
  );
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
