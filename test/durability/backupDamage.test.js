// A damaged backup is refused with a known message, or restores exactly what was exported.
import './support/nativeCrypto.js';

import * as fc from 'fast-check';

import { identifyFile } from '../../core/importers/index.js';
import english from '../../locales/en/index.js';
import { FIXTURE_PASSPHRASE, readFixture } from './support/fixtures.js';

const original = Buffer.from(readFixture('backup.json'));
// The header is short, so half of the offsets are drawn from it.
const offset = fc.oneof(fc.nat(130), fc.nat(original.length - 1));

function flipBit([index, bit]) {
  const bytes = Buffer.from(original);
  bytes[index] ^= 1 << bit;
  return bytes;
}

function spliceBytes([index, removedCount, inserted]) {
  return Buffer.concat([
    original.subarray(0, index),
    inserted,
    original.subarray(index + removedCount),
  ]);
}

function replaceField([name, value]) {
  return Buffer.from(JSON.stringify({ ...JSON.parse(original), [name]: value }));
}

async function readFile(bytes) {
  return identifyFile(bytes).readAccounts({ passphrase: FIXTURE_PASSPHRASE });
}

test.each([
  ['a flipped bit', fc.tuple(offset, fc.nat(7)).map(flipBit)],
  ['a cut-off end', offset.map((length) => original.subarray(0, length))],
  [
    'lost or inserted bytes',
    fc.tuple(offset, fc.nat(40), fc.uint8Array({ maxLength: 8 })).map(spliceBytes),
  ],
  [
    'any value in a field',
    fc
      .tuple(fc.constantFrom(...Object.keys(JSON.parse(original))), fc.jsonValue())
      .map(replaceField),
  ],
])('%s never yields other accounts', async (_, damagedBytes) => {
  const expected = await readFile(original);

  await fc.assert(
    fc.asyncProperty(damagedBytes, (bytes) =>
      readFile(bytes).then(
        (result) => expect(result).toEqual(expected),
        (error) => expect(english.errors).toHaveProperty([error.code]),
      ),
    ),
    { seed: 4, numRuns: 250 },
  );
});
