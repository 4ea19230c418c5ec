// The import preview and its commit: duplicates, choices, pairs and HOTP counters.
import { createUnlockedCore } from '../support/createTestCore.js';
import { ACCOUNT_FIELDS, createSignInCode, HOTP, TOTP } from '../support/sampleData.js';

const CODE_ONLY = { title: 'Example', host: 'Example', login: 'jane', otp: TOTP };
const OTHER_TOTP = { ...TOTP, secret: 'JBSWY3DPEHPK3PXP' };

async function previewImport(savedFieldSets, incomingFieldSets) {
  const { core } = await createUnlockedCore();
  for (const fields of savedFieldSets) await core.accounts.createAccount(fields);
  const source = { readAccounts: async () => ({ accounts: incomingFieldSets, skipped: [] }) };
  const preview = await core.importer.previewImport(await core.importer.readSource(source));

  async function commitPreview(options) {
    await core.importer.commitImport(preview, options);
    return core.accounts.getState().accounts;
  }
  return { core, preview, commitPreview };
}

const getPasswords = (accounts) => accounts.map((account) => account.password).sort();

describe('duplicates', () => {
  test('an identical one is skipped, whatever the spelling of its host', async () => {
    const { commitPreview } = await previewImport(
      [ACCOUNT_FIELDS],
      [{ ...ACCOUNT_FIELDS, host: 'WWW.example.test' }],
    );

    expect(await commitPreview()).toHaveLength(1);
  });

  test.each([
    [undefined, ['correct horse 42', 'other']],
    ['keepBoth', ['correct horse 42', 'other']],
    ['skip', ['correct horse 42']],
  ])('a different password with choice %s leaves %j', async (choice, expected) => {
    const { preview, commitPreview } = await previewImport(
      [ACCOUNT_FIELDS],
      [{ ...ACCOUNT_FIELDS, password: 'other' }],
    );

    expect(
      getPasswords(await commitPreview({ choices: { [preview.conflicts[0].id]: choice } })),
    ).toEqual(expected);
  });

  test('one that only adds a key is combined', async () => {
    const { commitPreview } = await previewImport(
      [ACCOUNT_FIELDS],
      [{ ...ACCOUNT_FIELDS, password: '', otp: TOTP }],
    );

    expect(await commitPreview()).toMatchObject([{ ...ACCOUNT_FIELDS, otp: TOTP }]);
  });

  test('one that only adds a host is combined', async () => {
    const otherHosts = ['login.example.test'];
    const { commitPreview } = await previewImport(
      [ACCOUNT_FIELDS],
      [{ ...ACCOUNT_FIELDS, otherHosts }],
    );

    expect(await commitPreview()).toMatchObject([{ otherHosts }]);
  });

  test('two that add different keys both keep theirs', async () => {
    const incoming = [TOTP, OTHER_TOTP].map((otp) => ({ ...ACCOUNT_FIELDS, otp }));
    const { commitPreview } = await previewImport([ACCOUNT_FIELDS], incoming);

    expect((await commitPreview()).map(({ otp }) => otp.secret).sort()).toEqual([
      TOTP.secret,
      OTHER_TOTP.secret,
    ]);
  });

  test('one with a previous password is skipped by default', async () => {
    const previousPasswords = [{ password: 'old', replacedAt: '2027-01-01T00:00:00.000Z' }];
    const { preview } = await previewImport(
      [{ ...ACCOUNT_FIELDS, previousPasswords }],
      [{ ...ACCOUNT_FIELDS, password: 'old' }],
    );

    expect(preview.conflicts).toMatchObject([{ defaultChoice: 'skip' }]);
  });

  test('entries within one file are duplicates only when identical', async () => {
    const { commitPreview } = await previewImport(
      [],
      [ACCOUNT_FIELDS, ACCOUNT_FIELDS, { ...ACCOUNT_FIELDS, password: 'other' }],
    );

    expect(getPasswords(await commitPreview())).toEqual(['correct horse 42', 'other']);
  });

  test('entries without a host are duplicates only when identical', async () => {
    const note = { title: 'Safe', notes: '1234' };
    const { preview } = await previewImport([note], [note, { ...note, title: 'Bike' }]);

    expect(preview).toMatchObject({ newAccounts: [{ title: 'Bike' }], conflicts: [] });
  });

  test('an account saved after the preview is still recognised', async () => {
    const { core, commitPreview } = await previewImport([], [ACCOUNT_FIELDS]);
    await core.accounts.createAccount(ACCOUNT_FIELDS);

    expect(await commitPreview()).toHaveLength(1);
  });
});

describe('pairs', () => {
  test.each([
    ['password first', [ACCOUNT_FIELDS], [CODE_ONLY]],
    ['code first', [CODE_ONLY], [ACCOUNT_FIELDS]],
    ['one file', [], [CODE_ONLY, ACCOUNT_FIELDS]],
  ])('%s ends in one account', async (_, saved, incoming) => {
    const { commitPreview } = await previewImport(saved, incoming);

    expect(await commitPreview()).toMatchObject([{ ...ACCOUNT_FIELDS, otp: TOTP }]);
  });

  test('a declined pair stays two accounts', async () => {
    const { preview, commitPreview } = await previewImport([ACCOUNT_FIELDS], [CODE_ONLY]);

    expect(await commitPreview({ choices: { [preview.pairs[0].id]: false } })).toHaveLength(2);
  });

  test.each([
    ['Jane', 'jane@mail.test', 1],
    ['jane@mail.test', 'jane', 1],
    ['', 'jane', 1],
    ['jane@mail.test', 'jane@work.test', 0],
    ['john', 'jane', 0],
  ])('code login %j and password login %j give %i pairs', async (codeLogin, login, expected) => {
    const { preview } = await previewImport(
      [{ ...ACCOUNT_FIELDS, login }],
      [{ ...CODE_ONLY, login: codeLogin }],
    );

    expect(preview.pairs).toHaveLength(expected);
  });

  test.each([
    ['vpn.example.test', 'shop.example.test', 0],
    ['example.org', 'example.test', 0],
    ['example.test', 'accounts.example.test', 1],
  ])('code host %s and password host %s give %i pairs', async (codeHost, host, expected) => {
    const { preview } = await previewImport(
      [{ ...CODE_ONLY, host: codeHost }],
      [{ ...ACCOUNT_FIELDS, host }],
    );

    expect(preview.pairs).toHaveLength(expected);
  });

  test('a differing login of the code is kept in the notes', async () => {
    const { commitPreview } = await previewImport(
      [ACCOUNT_FIELDS],
      [{ ...CODE_ONLY, login: 'jane@mail.test' }],
    );

    expect(await commitPreview()).toMatchObject([{ login: 'jane', notes: 'jane@mail.test' }]);
  });

  test('an ambiguous match is not proposed', async () => {
    const { preview } = await previewImport(
      [ACCOUNT_FIELDS],
      [CODE_ONLY, { ...CODE_ONLY, otp: OTHER_TOTP }],
    );

    expect(preview.pairs).toEqual([]);
  });

  test('a code that was joined earlier is a duplicate', async () => {
    const { commitPreview } = await previewImport([{ ...ACCOUNT_FIELDS, otp: TOTP }], [CODE_ONLY]);

    expect(await commitPreview()).toHaveLength(1);
  });
});

test.each([
  ['merge', 9, 2],
  ['merge', 2, 9],
  ['replace', 9, 2],
])(
  '%s with HOTP counters %i saved and %i imported keeps the higher',
  async (mode, saved, imported) => {
    const createFields = (counter) => ({ ...ACCOUNT_FIELDS, otp: { ...HOTP, counter } });
    const { commitPreview } = await previewImport([createFields(saved)], [createFields(imported)]);

    expect(await commitPreview({ mode })).toMatchObject([{ otp: { counter: 9 } }]);
  },
);

test('replace all removes the saved accounts and their events', async () => {
  const { core, preview, commitPreview } = await previewImport(
    [ACCOUNT_FIELDS],
    [{ title: 'Only' }],
  );
  await core.signIn.send({ code: createSignInCode(), accountId: preview.savedAccounts[0].id });

  expect(await commitPreview({ mode: 'replace' })).toMatchObject([{ title: 'Only' }]);
  expect(await core.events.getAllEvents()).toEqual([]);
});
