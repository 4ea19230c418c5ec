// Wires the product's rules to a set of services. The app, the tests and the tools all start here.
import { createAccountIndex } from './accounts/accountIndex.js';
import { createAccounts } from './accounts/accounts.js';
import { didSucceed } from './async.js';
import { createExporter } from './backup/exporter.js';
import { createClipboard } from './clipboard/clipboard.js';
import { createInbox } from './codes/inbox.js';
import { createEvents } from './events/events.js';
import { createGenerator } from './generator/generator.js';
import { createLock } from './lock/lock.js';
import { createPinReminder } from './lock/pinReminder.js';
import { createImporter } from './merge/importer.js';
import { createRecordFactory } from './recordFactory.js';
import { createRegister } from './register/register.js';
import { createSettings } from './settings/settings.js';
import { createSignIn } from './signin/signIn.js';
import { createSiteRequests } from './signin/siteRequests.js';
import { createReplicas } from './store/replicas.js';
import { createVault } from './store/vault.js';
import { createTicker } from './ticker.js';

export function createCore(services) {
  const { random, clock } = services;
  const stores = [services.storage, services.fileStorage];
  const settings = createSettings(stores);
  const replicas = createReplicas(stores);
  const records = createRecordFactory(services);
  const accountIndex = createAccountIndex();
  const vault = createVault({ replicas, random, accountIndex });
  const lock = createLock({ services, settings, replicas, vault });
  const accounts = createAccounts({ vault, accountIndex, records, clock });
  const siteRequests = createSiteRequests({ services, settings, vault, accounts });
  const clipboard = createClipboard({ services, settings });

  async function start() {
    services.appState.subscribe((state) => {
      lock.handleAppState(state);
      if (state === 'active') clipboard.resumePendingClear();
    });
    didSucceed(services.screenPrivacy.enable());
    didSucceed(services.files.clearCache());
    await lock.initialize();
    clipboard.resumePendingClear();
  }

  return {
    start,
    settings,
    vault,
    lock,
    accounts,
    clipboard,
    inbox: createInbox(),
    ticker: createTicker({ lock, clock }),
    generator: createGenerator(random),
    events: createEvents({ vault }),
    signIn: createSignIn({ vault, accounts, records, siteRequests }),
    register: createRegister({ vault, accounts, siteRequests }),
    exporter: createExporter({ services, vault, accounts, lock }),
    importer: createImporter({ services, vault, accounts, records, lock }),
    pinReminder: createPinReminder({ settings, clock }),
  };
}
