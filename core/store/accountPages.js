// Splits the account array into pages, so that a change rewrites only the pages that it touches.
import { utf8ToBytes } from '@noble/hashes/utils.js';

import { KILOBYTE, MAX_ACCOUNT_COUNT, MAX_VAULT_BYTES, MEGABYTE } from '../../constants/limits.js';
import { mapInTimeSlices } from '../async.js';
import { AppError } from '../errors.js';

const TARGET_PAGE_SIZE = 16 * KILOBYTE;
// Android cannot read back an entry of over 2 MB, and Base64 adds a third.
const MAX_PAGE_BYTES = MEGABYTE;

const sumField = (pages, field) => pages.reduce((total, page) => total + page[field], 0);

function assertWithinByteLimits(pages) {
  // One bracket per page is left out, so that the total is the same however the accounts are paged.
  if (sumField(pages, 'byteCount') - pages.length > MAX_VAULT_BYTES) {
    throw new AppError('vaultTooLarge', { megabytes: MAX_VAULT_BYTES / MEGABYTE });
  }
  if (pages.some((page) => page.byteCount > MAX_PAGE_BYTES)) {
    throw new AppError('accountTooLarge', { megabytes: MAX_PAGE_BYTES / MEGABYTE });
  }
}

async function splitIntoGroups(accounts) {
  const groups = [];
  await mapInTimeSlices(accounts, (account) => {
    if (groups.length === 0 || groups[groups.length - 1].size >= TARGET_PAGE_SIZE) {
      groups.push({ accounts: [], texts: [], size: 0 });
    }
    const group = groups[groups.length - 1];
    const text = JSON.stringify(account);
    group.accounts.push(account);
    group.texts.push(text);
    group.size += text.length;
  });

  // Without this merge, each edit that grows a full page would split off a tiny one.
  if (groups.length > 1 && groups[groups.length - 1].size < TARGET_PAGE_SIZE / 2) {
    const remainder = groups.pop();
    groups[groups.length - 1].accounts.push(...remainder.accounts);
    groups[groups.length - 1].texts.push(...remainder.texts);
  }
  return groups;
}

/** A page is `{ key, count, byteCount, accounts }`; `accounts` is null when it is unreadable. */
export function createAccountPages(pageStore) {
  let pages = [];
  const pageByAccountId = new Map();

  function loadPage({ key, count }, { content, byteCount }) {
    if (!content) return { key, count, byteCount, accounts: null };

    // A rebuilt root lists the newest pages first and may hold older versions of an account.
    const accounts = content.filter((account) => !pageByAccountId.has(account.id));
    const hasDuplicates = accounts.length < content.length;
    const page = { key, count: accounts.length, byteCount, accounts, hasDuplicates };
    for (const account of accounts) pageByAccountId.set(account.id, page);
    return page;
  }

  /** Reads the pages that a root names, and returns their accounts. */
  async function load(references) {
    const results = await pageStore.readPages(references.map(({ key }) => key));
    pages = references.map((reference, index) => loadPage(reference, results[index]));
    return pages.flatMap((page) => page.accounts ?? []);
  }

  function findPagesToRewrite(changedIds, hasNewAccounts) {
    const touchedPages = new Set(changedIds.map((id) => pageByAccountId.get(id)));
    if (hasNewAccounts) {
      touchedPages.add(pages.find((page) => page.accounts && page.byteCount < TARGET_PAGE_SIZE));
    }
    return pages.filter((page) => touchedPages.has(page) || page.hasDuplicates);
  }

  function encodeGroup({ accounts, texts }) {
    const key = pageStore.createKey('accounts');
    const bytes = utf8ToBytes(`[${texts.join(',')}]`);
    return { key, bytes, page: { key, count: accounts.length, byteCount: bytes.length, accounts } };
  }

  function applyToPages({ putAccounts, removeAccountIds, replaceAll }) {
    if (replaceAll) return { replacedPages: pages, accounts: putAccounts };

    const changes = new Map(putAccounts.map((account) => [account.id, account]));
    for (const id of removeAccountIds) changes.set(id, null);
    const newAccounts = putAccounts.filter((account) => !pageByAccountId.has(account.id));
    const replacedPages = findPagesToRewrite([...changes.keys()], newAccounts.length > 0);
    const remainingAccounts = replacedPages
      .flatMap((page) => page.accounts)
      .map((account) => (changes.has(account.id) ? changes.get(account.id) : account))
      .filter(Boolean);
    return { replacedPages, accounts: [...remainingAccounts, ...newAccounts] };
  }

  /** Works out the writes for `change`. Nothing here changes until the result's `applyChange` is called. */
  async function prepareChange(change) {
    const { replacedPages, accounts } = applyToPages(change);
    const replacedSet = new Set(replacedPages);
    const keptPages = pages.filter((page) => !replacedSet.has(page));
    const readablePages = keptPages.filter((page) => page.accounts);
    if (sumField(readablePages, 'count') + accounts.length > MAX_ACCOUNT_COUNT) {
      throw new AppError('tooManyAccounts', { limit: MAX_ACCOUNT_COUNT });
    }

    const newPages = await mapInTimeSlices(await splitIntoGroups(accounts), encodeGroup);
    const nextPages = [...newPages.map(({ page }) => page), ...keptPages];
    assertWithinByteLimits(nextPages);

    function applyChange() {
      pages = nextPages;
      if (change.replaceAll) pageByAccountId.clear();
      for (const id of change.removeAccountIds) pageByAccountId.delete(id);
      for (const { page } of newPages) {
        for (const account of page.accounts) pageByAccountId.set(account.id, page);
      }
    }

    return {
      references: nextPages.map(({ key, count }) => ({ key, count })),
      newPages,
      replacedKeys: replacedPages.map((page) => page.key),
      applyChange,
    };
  }

  const getUnreadablePages = () => pages.filter((page) => !page.accounts);

  return { load, prepareChange, getUnreadablePages };
}
