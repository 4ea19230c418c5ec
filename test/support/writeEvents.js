// Writes a whole history in one commit, following docs/storage-format.md. It also runs on Hermes.
import { utf8ToBytes } from '@noble/hashes/utils.js';

import { createPinRecords } from '../../core/lock/pinRecord.js';
import { createPageStore } from '../../core/store/pageStore.js';
import { createReplicas } from '../../core/store/replicas.js';
import { TEST_PIN } from './createTestCore.js';

const BUCKET_COUNT = 64;

async function openPageStore({ services }) {
  const { storage, fileStorage, keystore, random } = services;
  const { record } = JSON.parse(keystore.entries.get('primary'));
  const { vaultKey } = await createPinRecords(services).unsealVaultKey(record, TEST_PIN);
  const replicas = createReplicas([storage, fileStorage]);
  const pageStore = createPageStore({ replicas, random, vaultKey });
  return { pageStore, ...(await pageStore.open()) };
}

/** `events` are newest first. Restart core afterwards. */
export async function writeEvents(device, events) {
  const buckets = {};
  for (const event of events) {
    (buckets[parseInt(event.accountId.slice(0, 2), 16) % BUCKET_COUNT] ??= []).push(event);
  }

  const { pageStore, root } = await openPageStore(device);
  const newPages = [];
  for (const [index, bucket] of Object.entries(buckets)) {
    const key = pageStore.createKey('events');
    root.eventBuckets[index] = {
      key,
      count: bucket.length,
      oldestAt: bucket[bucket.length - 1].at,
    };
    newPages.push({ key, bytes: utf8ToBytes(JSON.stringify(bucket.map(Object.values))) });
  }
  await pageStore.commit({ root, newPages });
}
