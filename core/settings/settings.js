// The settings, which hold no secrets. Both stores keep them, and the highest revision wins.
import { Mutex } from 'async-mutex';
import * as v from 'valibot';

import { AUTO_LOCK_MINUTES_OPTIONS, CLIPBOARD_SECONDS_OPTIONS } from '../../constants/timings.js';
import { didSucceed } from '../async.js';
import { AppError } from '../errors.js';
import { parseJsonOrNull } from '../json.js';
import { createObservable } from '../observable.js';

// Writes alternate between the keys, so an interrupted write leaves the previous revision intact.
const STORAGE_KEYS = ['settings.0', 'settings.1'];

export const APPEARANCES = ['system', 'light', 'dark'];
export const SORT_ORDERS = ['name', 'lastUsed'];

const count = v.fallback(v.pipe(v.number(), v.safeInteger(), v.minValue(0)), 0);
const flag = v.fallback(v.boolean(), false);
const optionalText = v.fallback(v.nullable(v.string()), null);

const settingsSchema = v.object({
  revision: count,
  pinHash: optionalText,
  pinSalt: optionalText,
  biometricEnabled: flag,
  autoLockMinutes: v.fallback(v.picklist(AUTO_LOCK_MINUTES_OPTIONS), 1),
  clipboardClearSec: v.fallback(v.picklist(CLIPBOARD_SECONDS_OPTIONS), 30),
  allowHttp: flag,
  failedAttempts: count,
  lockoutUntil: optionalText,
  pinPromptedAt: optionalText,
  clipboardClearAt: optionalText,
  appearance: v.fallback(v.picklist(APPEARANCES), 'system'),
  language: v.fallback(v.string(), 'system'),
  sortOrder: v.fallback(v.picklist(SORT_ORDERS), 'name'),
});

const parseSettings = (candidate) => v.parse(settingsSchema, { ...candidate });

/** Resolves to the text under each key: null where it is absent, undefined where the read failed. */
function readTexts(store) {
  return Promise.all(STORAGE_KEYS.map((key) => store.get(key).catch(() => undefined)));
}

function parseNewest(texts) {
  const versions = texts.map((text) => parseSettings(parseJsonOrNull(text)));
  return versions.sort((left, right) => right.revision - left.revision)[0];
}

export function createSettings(stores) {
  const { getState, setState, subscribe } = createObservable(parseSettings({}));
  const queue = new Mutex();

  /** Resolves to whether any of `targetStores` accepted the write. */
  async function writeSettings(targetStores, values) {
    const key = STORAGE_KEYS[values.revision % STORAGE_KEYS.length];
    const writes = targetStores.map((store) => didSucceed(store.set(key, JSON.stringify(values))));
    return (await Promise.all(writes)).includes(true);
  }

  /** Repairs a store that lacks the newest revision. Rejects when a read fails and none finds any. */
  async function load() {
    const textsByStore = await Promise.all(stores.map(readTexts));
    const newest = parseNewest(textsByStore.flat());
    if (newest.revision === 0 && textsByStore.flat().includes(undefined)) {
      throw new AppError('storageUnavailable');
    }
    setState(newest);
    const isOutdated = (_, index) => parseNewest(textsByStore[index]).revision < newest.revision;
    await writeSettings(stores.filter(isOutdated), newest);
  }

  /** Rejects, and changes nothing, when neither store accepts the write. */
  function update(changes) {
    return queue.runExclusive(async () => {
      const revision = getState().revision + 1;
      const next = parseSettings({ ...getState(), ...changes, revision });
      if (!(await writeSettings(stores, next))) throw new AppError('saveFailed');
      setState(next);
    });
  }

  /** Restores the defaults, except for the appearance, the language and a pending clipboard clear. */
  function reset() {
    const { appearance, language, clipboardClearAt } = getState();
    return update(parseSettings({ appearance, language, clipboardClearAt }));
  }

  return { getState, subscribe, load: () => queue.runExclusive(load), update, reset };
}
