// Runs core/ on Hermes, so that a built-in which phones lack fails a test.
import { IS_HERMES_SUPPORTED, runOnHermes } from '../../dev/hermes/runOnHermes.js';
import { HOTP_VECTORS, TOTP_VECTORS } from '../fixtures/otpVectors.js';
import { getEncodingResults } from './getEncodingResults.js';
import { getReaderResults } from './getReaderResults.js';
import { VAULT_ACCOUNTS } from './vaultAccounts.js';

const describeOnHermes = IS_HERMES_SUPPORTED ? describe : describe.skip;

describeOnHermes('pure modules on Hermes', () => {
  let results;

  beforeAll(async () => {
    results = JSON.parse(await runOnHermes('test/hermes/entries/pureModules.js'));
  });

  test('the RFC 4226 and RFC 6238 vectors pass', () => {
    const vectors = [...HOTP_VECTORS, ...TOTP_VECTORS];
    expect(results.otpCodes).toEqual(vectors.map(({ expectedCode }) => expectedCode));
  });

  test('the code reader gives the same results as in Node', () => {
    expect(results.reader).toEqual(getReaderResults());
  });

  test('the encoding shims give the same results as the built-ins of Node', () => {
    expect(results.encoding).toEqual(getEncodingResults());
  });
});

describeOnHermes('the vault on Hermes', () => {
  let results;

  beforeAll(async () => {
    results = JSON.parse(await runOnHermes('test/hermes/entries/vaultRoundTrip.js'));
  });

  test('accounts are unchanged after a restart', () => {
    expect(results.accounts).toMatchObject(VAULT_ACCOUNTS);
  });

  test('a stored account signs in', () => {
    expect(results.outcome.result).toBe('ok');
  });
});

describeOnHermes('runOnHermes', () => {
  test('rejects when asynchronous code uses a missing built-in', async () => {
    await expect(runOnHermes('test/hermes/entries/missingBuiltIn.js')).rejects.toThrow(
      "Property 'crypto' doesn't exist",
    );
  });
});
