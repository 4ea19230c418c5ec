// A change costs the same number of storage writes in any vault.
import { addAccounts } from '../support/addAccounts.js';
import { createUnlockedCore } from '../support/createTestCore.js';
import { createSignInCode } from '../support/sampleData.js';

/** Returns the kind of each entry that `changeVault` writes to the first store. */
async function listWrittenKinds(accountCount, changeVault) {
  const { core, device } = await createUnlockedCore();
  const [account] = await addAccounts({ core, device }, accountCount);
  const setEntry = jest.spyOn(device.services.storage, 'set');
  await changeVault(core, account);
  return setEntry.mock.calls.map(([key]) => key.split('.')[1]);
}

describe.each([1, 200, 2000])('in a vault of %i', (accountCount) => {
  test('a save writes one account page and the root', async () => {
    const kinds = await listWrittenKinds(accountCount, (core, { id }) =>
      core.accounts.updateAccount(id, { password: 'changed' }),
    );

    expect(kinds).toEqual(['accounts', 'root']);
  });

  test('a sign-in writes one account page, one event page and the root', async () => {
    const kinds = await listWrittenKinds(accountCount, (core, { id, host }) =>
      core.signIn.send({ code: createSignInCode(`https://${host}/auth`), accountId: id }),
    );

    expect(kinds).toEqual(['accounts', 'events', 'root']);
  });
});
