// Sign-in events, in pages chosen by account id and read on demand.
import { utf8ToBytes } from '@noble/hashes/utils.js';

import { MAX_EVENT_COUNT, MAX_EVENTS_PER_ACCOUNT } from '../../constants/limits.js';
import { mapInTimeSlices } from '../async.js';
import { AppError } from '../errors.js';

const BUCKET_COUNT = 64;

// Account ids are random UUIDs, so their first byte spreads evenly.
const getBucketIndex = (accountId) => String(parseInt(accountId.slice(0, 2), 16) % BUCKET_COUNT);

// Rows leave out the field names, which would add half as much again.
function encodeRow({ id, accountId, host, at, result, httpStatus }) {
  return [id, accountId, host, at, result, httpStatus];
}

function decodeRow([id, accountId, host, at, result, httpStatus]) {
  return { id, accountId, host, at, result, httpStatus };
}

function prependEvent(events, newEvent) {
  const history = events.filter((event) => event.accountId === newEvent.accountId);
  const expired = history.slice(MAX_EVENTS_PER_ACCOUNT - 1);
  return [newEvent, ...events.filter((event) => !expired.includes(event))];
}

/** A bucket holds its events newest first. The root keeps its `{ key, count, oldestAt }`. */
export function createEventBuckets(pageStore, initialReferences) {
  let references = initialReferences;

  /** Returns null when both copies are damaged. */
  async function readBucket(index) {
    if (!references[index]) return [];
    const { content, hasReadError } = await pageStore.readPage(references[index].key);
    if (hasReadError) throw new AppError('storageUnavailable');
    return content && content.map(decodeRow);
  }

  async function readAccountEvents(accountId) {
    const events = await readBucket(getBucketIndex(accountId));
    if (!events) throw new AppError('historyDamaged');
    return events.filter((event) => event.accountId === accountId);
  }

  async function readAllEvents() {
    return (await mapInTimeSlices(Object.keys(references), readBucket)).filter(Boolean).flat();
  }

  function findOldestBucketIndex() {
    return Object.keys(references).reduce((oldest, index) =>
      references[index].oldestAt < references[oldest].oldestAt ? index : oldest,
    );
  }

  function countEvents(changedBuckets) {
    const indexes = new Set([...Object.keys(references), ...changedBuckets.keys()]);
    const countBucket = (index) => changedBuckets.get(index)?.length ?? references[index].count;
    return [...indexes].reduce((total, index) => total + countBucket(index), 0);
  }

  /** Returns a Map from the index of each changed bucket to its new events. */
  async function applyToBuckets({ removeAccountIds, addEvent }) {
    const changedBuckets = new Map();
    async function editBucket(index, edit) {
      changedBuckets.set(index, edit(changedBuckets.get(index) ?? (await readBucket(index)) ?? []));
    }

    for (const id of removeAccountIds) {
      await editBucket(getBucketIndex(id), (events) =>
        events.filter((event) => event.accountId !== id),
      );
    }
    if (addEvent) {
      const index = getBucketIndex(addEvent.accountId);
      await editBucket(index, (events) => prependEvent(events, addEvent));
      if (countEvents(changedBuckets) > MAX_EVENT_COUNT) {
        await editBucket(findOldestBucketIndex(), (events) => events.slice(0, -1));
      }
    }
    return changedBuckets;
  }

  /** Works out the writes for `change`. Nothing here changes until the result's `applyChange` is called. */
  async function prepareChange(change) {
    const changedBuckets = change.replaceAll
      ? new Map(Object.keys(references).map((index) => [index, []]))
      : await applyToBuckets(change);
    const nextReferences = { ...references };
    const newPages = [];
    const replacedKeys = [];

    for (const [index, events] of changedBuckets) {
      if (references[index]) replacedKeys.push(references[index].key);
      delete nextReferences[index];
      if (events.length === 0) continue;
      const key = pageStore.createKey('events');
      newPages.push({ key, bytes: utf8ToBytes(JSON.stringify(events.map(encodeRow))) });
      nextReferences[index] = { key, count: events.length, oldestAt: events[events.length - 1].at };
    }

    function applyChange() {
      references = nextReferences;
    }

    return { references: nextReferences, newPages, replacedKeys, applyChange };
  }

  return { readAccountEvents, readAllEvents, prepareChange };
}
