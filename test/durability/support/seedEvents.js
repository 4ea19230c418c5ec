// Writes a long history in one commit, following docs/storage-format.md.
import { randomUUID } from 'node:crypto';

import { createPinRecords } from '../../../core/lock/pinRecord.js';
import { createPageStore } from '../../../core/store/pageStore.js';
import { createReplicas } from '../../../core/store/replicas.js';
import { TEST_PIN } from '../../support/createTestCore.js';
import { getStores } from './storedEntries.js';

const BUCKET_COUNT = 64;
const LONGEST_HOST = `${'h'.repeat(253)}:65535`;

async function openPageStore(device) {
  const { keystore, random } = device.services;
  const { record } = JSON.parse(keystore.entries.get('primary'));
  const { vaultKey } = await createPinRecords(device.services).unsealVaultKey(record, TEST_PIN);
  const pageStore = createPageStore({
    replicas: createReplicas(getStores(device)),
    random,
    vaultKey,
  });
  return { pageStore, ...(await pageStore.open()) };
}

/** Returns the events, newest first. Each is as large as an event can be. Restart core afterwards. */
export async function seedEvents(device, accounts, eventCount) {
  const events = Array.from({ length: eventCount }, (_, index) => ({
    id: randomUUID(),
    accountId: accounts[index % accounts.length].id,
    host: LONGEST_HOST,
    at: new Date(device.services.clock.getWallTime() - 1000 * (index + 1)).toISOString(),
    result: 'network_error',
    httpStatus: null,
  }));
  const buckets = {};
  for (const event of events) {
    (buckets[parseInt(event.accountId.slice(0, 2), 16) % BUCKET_COUNT] ??= []).push(event);
  }

  const { pageStore, root } = await openPageStore(device);
  const newPages = [];
  for (const [index, bucket] of Object.entries(buckets)) {
    const key = pageStore.createKey('events');
    root.eventBuckets[index] = { key, count: bucket.length, oldestAt: bucket.at(-1).at };
    newPages.push({ key, bytes: Buffer.from(JSON.stringify(bucket.map(Object.values))) });
  }
  await pageStore.commit({ root, newPages });
  return events;
}
