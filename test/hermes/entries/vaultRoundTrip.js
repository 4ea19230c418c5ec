// Hermes entry: saves accounts, restarts, unlocks, signs in, and prints the results as JSON.
import { createUnlockedCore, restartAndUnlock } from '../../support/createTestCore.js';
import { VAULT_ACCOUNTS } from '../vaultAccounts.js';

const SIGN_IN_CODE = 'qrauth:signin?url=https://example.test/auth&sid=s1';

async function runRoundTrip() {
  const { core, device } = await createUnlockedCore();
  for (const fields of VAULT_ACCOUNTS) await core.accounts.createAccount(fields);

  const restartedCore = await restartAndUnlock(device);
  const { accounts } = restartedCore.accounts.getState();
  const { code } = restartedCore.inbox.submit(SIGN_IN_CODE, 'camera');
  const outcome = await restartedCore.signIn.send({ code, accountId: accounts[0].id });
  console.log(JSON.stringify({ accounts, outcome }));
}

runRoundTrip();
