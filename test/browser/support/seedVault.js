// Builds a vault with core in Node and copies it into the browser, so that a test can skip Setup.
import { PIN_DERIVATION_TARGET_MS } from '../../../constants/timings.js';
import { createOtpConfig } from '../../../core/otp/config.js';
import { DEMO_HOST } from '../../../dev/site/defaults.js';
import { TEST_USER } from '../../../dev/site/users.js';
import { createFakeDevice } from '../../fakes/fakeDevice.js';
import { createUnlockedCore } from '../../support/createTestCore.js';

// The demo site's test login, as the fields of an account.
export const TEST_ACCOUNT = {
  title: 'Example',
  host: DEMO_HOST,
  login: TEST_USER.login,
  password: TEST_USER.password,
  otp: createOtpConfig({ secret: TEST_USER.otpSecret }),
};

// Metro's status page: on the app's origin, but without the app.
const BLANK_PAGE_PATH = '/status';

async function buildVault(accounts, getWallTime) {
  const device = createFakeDevice();
  // The device appears slow, so the PIN gets the minimum iteration count.
  let monotonicMs = 0;
  const getMonotonicTime = () => (monotonicMs += PIN_DERIVATION_TARGET_MS);
  device.services.clock = { getWallTime, getMonotonicTime };

  const { core } = await createUnlockedCore(device);
  for (const fields of accounts) await core.accounts.createAccount(fields);
  return device.services;
}

// Runs in the browser. The Cache API layout is that of dev/standIns/support/browserStore.js.
async function writeStores({ storage, ...cacheStores }) {
  for (const [key, text] of storage) localStorage.setItem(key, text);
  for (const [storeName, entries] of Object.entries(cacheStores)) {
    const cache = await caches.open(storeName);
    for (const [key, text] of entries) await cache.put(`/${key}`, new Response(text));
  }
}

export async function seedVault(page, accounts, getWallTime) {
  const { storage, fileStorage, keystore } = await buildVault(accounts, getWallTime);
  await page.goto(BLANK_PAGE_PATH);
  await page.evaluate(writeStores, {
    storage: [...storage.entries],
    files: [...fileStorage.entries],
    keystore: [...keystore.entries],
  });
}
