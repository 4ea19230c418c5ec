// Lists of otpauth URIs, and Google Authenticator's transfer codes.
import { getTransferProgress, isImportText } from '../../../core/importers/index.js';
import { createTransferUri, importFile, SECRET } from './support.js';

const URI = `otpauth://totp/Bank:jane?secret=${SECRET}`;

function createPart(batchIndex, { name = `user${batchIndex}`, batchId } = {}) {
  return createTransferUri([{ name }], { batchSize: 3, batchIndex, batchId });
}

describe('a URI list', () => {
  test.each([
    ['comments and blank lines', `# ${URI}\n\n  ${URI}  \n${URI}`],
    ['spaces for line breaks', `${URI} ${URI}`],
    ['list markers', `- ${URI}\n2. ${URI}`],
    ['quotes and commas', `"${URI}",\n"${URI}"`],
  ])('with %s reads as a clean one', async (_, text) => {
    expect(await importFile(text)).toEqual(await importFile(`${URI}\n${URI}`));
  });

  test('names another line by its number and not by its text', async () => {
    const { skipped } = await importFile(`${URI}\nhunter2`);
    expect(skipped).toEqual([{ name: '#2', reason: 'unreadableLine', params: { line: 2 } }]);
  });

  test('keeps an unusable URI in the notes, under the names in its label', async () => {
    const { accounts } = await importFile(`${URI}&algorithm=MD5`);
    expect(accounts).toMatchObject([
      { title: 'Bank', login: 'jane', otp: null, notes: `OTP: ${URI}&algorithm=MD5` },
    ]);
  });

  test('reads an algorithm with the prefix that Ente adds', async () => {
    const { accounts } = await importFile(`${URI}&algorithm=Algorithm.sha256`);
    expect(accounts[0].otp.algorithm).toBe('SHA256');
  });

  test('lists a trashed Ente entry as skipped', async () => {
    const result = await importFile(`${URI}&codeDisplay=${encodeURIComponent('{"trashed":true}')}`);
    expect(result).toMatchObject({
      accounts: [],
      skipped: [{ name: 'Bank', reason: 'trashedEntry' }],
    });
  });
});

describe('a transfer code', () => {
  test.each(['+', ' ', '-'])('reads "%s" in its Base64 as a plus', async (character) => {
    const uri = createTransferUri([{ name: '>>>>>>' }]);
    expect(uri).toContain('%2B');
    expect((await importFile(uri.replace(/%2B/g, character))).accounts[0].login).toBe('>>>>>>');
  });

  test.each([
    [{ name: 'Bank:jane' }, { title: 'Bank', login: 'jane' }],
    [{ name: 'Work: VPN' }, { title: 'Work: VPN', login: 'Work: VPN' }],
    [{ name: 'jane', type: 1, counter: 4 }, { otp: { type: 'hotp', counter: 4 } }],
    [
      { name: 'jane', algorithm: 4 },
      { otp: null, notes: expect.stringContaining(SECRET) },
    ],
  ])('reads the key %j', async (key, expectedFields) => {
    expect((await importFile(createTransferUri([key]))).accounts).toMatchObject([expectedFields]);
  });

  test('that is repeated is read once', async () => {
    expect((await importFile(`${createPart(0)}\n${createPart(0)}`)).accounts).toHaveLength(1);
  });

  test('that is missing is listed as skipped', async () => {
    const { skipped } = await importFile(`${createPart(2)}\n${createPart(0)}`);
    expect(skipped).toMatchObject([
      { reason: 'missingTransferPart', params: { part: 2, total: 3 } },
    ]);
  });

  test('that is truncated is refused', async () => {
    await expect(importFile(createPart(0).slice(0, 53))).rejects.toMatchObject({
      code: 'damagedTransferCode',
    });
  });
});

describe('getTransferProgress', () => {
  test.each([
    ['parts in any order', [createPart(2), createPart(0)], 2, 3],
    ['a repeated part once', [createPart(1), createPart(1)], 1, 3],
    ['two exports', [createPart(0, { batchId: 5 }), createPart(1, { batchId: -6 })], 2, 6],
    ['two exports without ids', [createPart(0), createPart(0, { name: 'other' })], 2, 6],
    ['a plain list as complete', [URI, URI], 1, 1],
  ])('counts %s', (_, texts, receivedCount, totalCount) => {
    expect(getTransferProgress(texts.join('\n'))).toEqual({ receivedCount, totalCount });
  });

  test('throws for an unreadable part', () => {
    expect(() => getTransferProgress('otpauth-migration://offline?data=%')).toThrow(
      'damagedTransferCode',
    );
  });
});

test.each([
  ['a transfer code', true, createPart(0)],
  ['two otpauth lines', true, `${URI}\n${URI}`],
  ['one otpauth line', false, `${URI}\n`],
  ['a sign-in code', false, 'qrauth:signin?url=https://a.example&sid=1'],
])('isImportText of %s is %s', (_, expected, text) => {
  expect(isImportText(text)).toBe(expected);
});
