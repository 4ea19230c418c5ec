// Searching, ordering and grouping the list, and ranking twins.
import { countGroups, orderAccounts } from '../../../core/accounts/listing.js';
import { searchAccounts } from '../../../core/accounts/search.js';
import { listTwinCandidates } from '../../../core/accounts/twins.js';
import { TOTP } from '../../support/sampleData.js';

const ACCOUNTS = [
  { title: 'Bank', host: 'bank.test', login: 'jane', lastUsedAt: '2027-01-01', group: 'Money' },
  { title: 'Café Müller', host: 'cafe.test', login: 'john', lastUsedAt: '2027-01-02' },
  { title: 'Shop', host: 'shop.test', login: 'jane', favourite: true, group: 'Money' },
  { title: '네이버', host: 'portal.test', login: 'min', group: 'Home' },
].map((account) => ({ ...account, password: 'hunter2' }));

const getTitles = (accounts) => accounts.map((account) => account.title);

test.each([
  ['MULLER', ['Café Müller']],
  [' jane  shop ', ['Shop']],
  ['money', ['Bank', 'Shop']],
  ['네이', ['네이버']],
  ['hunter2', []],
  ['.*', []],
])('the query %j finds %j', (query, expected) => {
  expect(getTitles(searchAccounts(ACCOUNTS, query))).toEqual(expected);
});

test('a match in the title comes before a match in the login', () => {
  const accounts = [
    { title: 'Bank', host: 'bank.test', login: 'jane@webmail.test' },
    { title: 'Webmail', host: 'webmail.test', login: 'jane' },
  ];

  expect(getTitles(searchAccounts(accounts, 'mail'))).toEqual(['Webmail', 'Bank']);
});

test.each([
  ['name', ['Shop', 'Bank', 'Café Müller', '네이버']],
  ['lastUsed', ['Shop', 'Café Müller', 'Bank', '네이버']],
])('ordering by %s puts favourites first', (sortOrder, expected) => {
  expect(getTitles(orderAccounts(ACCOUNTS, sortOrder))).toEqual(expected);
});

test('groups are counted and sorted by name', () => {
  expect(countGroups(ACCOUNTS)).toEqual([
    { name: 'Home', count: 1 },
    { name: 'Money', count: 2 },
  ]);
});

test('the likely twin of a code-only account is listed first', () => {
  const codeAccount = { title: 'SHOP', host: 'SHOP', login: 'Jane@mail.test', otp: TOTP };

  expect(listTwinCandidates(codeAccount, ACCOUNTS)[0].host).toBe('shop.test');
});
