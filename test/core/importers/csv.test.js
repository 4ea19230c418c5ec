// The CSV reader, on files as people type and save them.
import * as fc from 'fast-check';

import { importFile, readFixture, SECRET } from './support.js';

const HEADER = 'Title,URL,Username,Password,Notes';
const ROW = 'Bank,bank.example,jane,s3cret,';
const ACCOUNT = {
  title: 'Bank',
  host: 'bank.example',
  login: 'jane',
  password: 's3cret',
  notes: '',
};

const quoteCell = (text) => `"${text.replace(/"/g, '""')}"`;

function importRow(fixtureName, row) {
  const [header] = readFixture(fixtureName).split('\n');
  return importFile(`${header}\n${row}`);
}

describe('a spreadsheet', () => {
  test.each([
    ['semicolons', `${HEADER}\n${ROW}`.replace(/,/g, ';')],
    ['tabs', `${HEADER}\n${ROW}`.replace(/,/g, '\t')],
    ['a declared delimiter', `sep=,\n${HEADER}\n${ROW}`.replace(/,/g, '~')],
    ['spaces after commas', 'Title, URL, Username, Password\nBank, "bank.example",jane, s3cret'],
    [
      'Markdown rules',
      '| Title | URL | Login | Password |\n|---|---|---|---|\n| Bank | bank.example | jane | s3cret   |',
    ],
    ['CR line endings', `${HEADER}\r${ROW}\r`],
    ['mixed line endings', 'Title,URL,Username,Password\nBank,bank.example,jane,s3cret\r\n'],
    ['title rows', `[Family] "list\nPasswords, notes\n\n${HEADER}\n${ROW}`],
    ['empty rows', `\n,,,,\n${HEADER}\n\n,,,,\n${ROW}\n \n`],
    ['a repeated header', `${HEADER}\n${ROW}\n${HEADER}`],
    [
      'other column names',
      'PWD:,User name / phone,Web-Site,Service\ns3cret,jane,bank.example,Bank',
    ],
    ['Spanish column names', 'Nombre;Sitio web;Usuario;Contraseña\nBank;bank.example;jane;s3cret'],
    ['an Account column for the login', 'Site,URL,Account,Password\nBank,bank.example,jane,s3cret'],
    ['a short row', `${HEADER}\nBank,bank.example,jane,s3cret`],
    ['trailing delimiters', `${HEADER}\n${ROW},,`],
  ])('with %s reads as a clean one', async (_, text) => {
    expect(await importFile(text)).toMatchObject({ accounts: [ACCOUNT], skipped: [] });
  });

  test('keeps any password byte for byte', async () => {
    const character = fc.oneof(
      fc.constantFrom(...'",;\t\r\n \\=\''),
      fc.string({ unit: 'grapheme', maxLength: 1 }),
    );
    const property = fc.asyncProperty(
      fc.string({ unit: character }),
      fc.constantFrom(',', ';', '\t', ', '),
      fc.constantFrom('\n', '\r\n'),
      async (password, delimiter, newline) => {
        fc.pre(password.split(delimiter.charAt(0)).length < 4);
        const rows = [
          ['name', 'url', 'username', 'password'],
          ['Bank', 'bank.example', 'jane', quoteCell(password)],
        ];
        const { accounts } = await importFile(
          rows.map((row) => row.join(delimiter) + newline).join(''),
        );
        expect(accounts[0].password).toBe(password);
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 200 });
  });

  test('keeps the spaces of an unquoted password', async () => {
    const { accounts } = await importFile(`${HEADER}\nBank,,jane, a b ,`);
    expect(accounts[0].password).toBe(' a b ');
  });

  test('puts unknown, unnamed and surplus columns into the notes', async () => {
    const { accounts } = await importFile(
      'Email,Login,Password,Password (old),\nj@x.example,jane,,old,7',
    );
    expect(accounts[0]).toMatchObject({
      login: 'jane',
      password: '',
      notes: 'Email: j@x.example\nPassword (old): old\n7',
    });
  });

  test('does not read "yes" in a 2FA column as a key', async () => {
    const { accounts } = await importFile('Site,Password,2FA\nBank,s3cret,yes');
    expect(accounts[0]).toMatchObject({ otp: null, notes: 'OTP: yes' });
  });

  test('applies OTP parameters from their own columns', async () => {
    const { accounts } = await importFile(
      `Issuer,Account,Secret,Digits,Period\nBank,jane,${SECRET},8,60`,
    );
    expect(accounts[0].otp).toMatchObject({ secret: SECRET, digits: 8, period: 60 });
  });

  test.each([
    ['an unclosed quote', 'Shop,,joe,"abc,\nMail,,joe,def,'],
    ['text after a closing quote', 'Shop,,joe,"ab"c,\nMail,,joe,def,'],
    ['two stray quotes that pair up', 'Shop,,joe,"abc,\nMail,,joe,def",'],
  ])('with %s is refused with the line number', async (_, rows) => {
    const text = `My list\n${HEADER}\n${ROW}"two\nlines"\n${rows}`;
    await expect(importFile(text)).rejects.toMatchObject({
      code: 'csvQuoteError',
      params: { line: 5 },
    });
  });

  test.each([
    ['an unquoted delimiter in its password', 'Shop,,joe,ab,cd,'],
    ['another delimiter', 'Shop;;joe;abcd;'],
  ])('lists a row with %s as skipped', async (_, row) => {
    expect(await importFile(`${HEADER}\n${ROW}\n${row}`)).toMatchObject({
      accounts: [ACCOUNT],
      skipped: [{ reason: 'csvRowMismatch', params: { line: 3 } }],
    });
  });

  test('lists an account above the header as skipped', async () => {
    const { skipped } = await importFile(`${ROW}\n${HEADER}\n${ROW}`);
    expect(skipped).toMatchObject([{ reason: 'csvRowAboveHeader', params: { line: 1 } }]);
  });
});

describe('an app’s CSV', () => {
  test.each([
    [
      'a LastPass note has no host',
      'lastpass.csv',
      'http://sn,,,,Text,Note,A\\B,0',
      { host: '', notes: 'Text', group: 'A/B' },
    ],
    [
      'an app address goes to the notes',
      'chrome.csv',
      ',android://key@com.app/,jane,pw',
      { host: '', notes: 'URL: android://key@com.app/' },
    ],
    [
      'a comma in a Chrome address adds no host',
      'chrome.csv',
      'A,"https://a.example/?b,https://b.example",jane,pw',
      { loginUrl: 'https://a.example/?b,https://b.example' },
    ],
    [
      'a KeePass password can end in a backslash',
      'keepass.csv',
      '"A","jane","pw\\\\","",""',
      { password: 'pw\\' },
    ],
    [
      'a KeePass header over standard CSV keeps backslashes',
      'keepass.csv',
      '"A","jane","a\\b\\\\c","",""',
      { password: 'a\\b\\\\c' },
    ],
    [
      'a Proton Pass email is the login without a username',
      'proton-pass.csv',
      'alias,A,,j@x.example,,,,,1,2,',
      { login: 'j@x.example' },
    ],
    [
      'a Proton Pass card becomes notes',
      'proton-pass.csv',
      `creditCard,A,,,,,${quoteCell('{"number":"4111","note":"Mine"}')},,1,2,`,
      { notes: 'Mine\nnumber: 4111' },
    ],
    [
      'NordPass custom fields become notes',
      'nordpass.csv',
      `A${','.repeat(21)}password,${quoteCell('[{"label":"PIN","value":"12"}]')}`,
      { notes: 'PIN: 12' },
    ],
    [
      'Bitwarden custom fields become notes',
      'bitwarden.csv',
      ',,login,A,Text,PIN: 12,0,,jane,pw,',
      { notes: 'Text\nPIN: 12' },
    ],
  ])('%s', async (_, fixtureName, row, expectedFields) => {
    expect((await importRow(fixtureName, row)).accounts).toMatchObject([expectedFields]);
  });

  test.each([
    ['nordpass.csv', `Old${','.repeat(22)}`, 'folderEntry'],
    ['keepassxc.csv', 'Root/Recycle Bin,Old,jane,pw,,,,0,,', 'trashedEntry'],
  ])('%s lists a row that is not a live account', async (fixtureName, row, reason) => {
    expect(await importRow(fixtureName, row)).toMatchObject({
      accounts: [],
      skipped: [{ name: 'Old', reason }],
    });
  });
});
