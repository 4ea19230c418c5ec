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

export function createSettings(stores) {
  const { getState, setState, subscribe } = createObservable(parseSettings({}));
  const queue = new Mutex();

  async function load() {
    const reads = stores.flatMap((store) => STORAGE_KEYS.map((key) => store.get(key)));
    const texts = await Promise.all(reads.map((read) => read.catch(() => null)));
    const versions = texts.map((text) => parseSettings(parseJsonOrNull(text)));
    setState(versions.sort((left, right) => right.revision - left.revision)[0]);
  }

  /** Rejects, and changes nothing, when neither store accepts the write. */
  function update(changes) {
    return queue.runExclusive(async () => {
      const revision = getState().revision + 1;
      const next = parseSettings({ ...getState(), ...changes, revision });
      const key = STORAGE_KEYS[revision % STORAGE_KEYS.length];
      const writes = stores.map((store) => didSucceed(store.set(key, JSON.stringify(next))));
      if (!(await Promise.all(writes)).includes(true)) throw new AppError('saveFailed');
      setState(next);
    });
  }

  /** Restores the defaults, except for the appearance, the language and a pending clipboard clear. */
  function reset() {
    const { appearance, language, clipboardClearAt } = getState();
    return update(parseSettings({ appearance, language, clipboardClearAt }));
  }

  return { getState, subscribe, load, update, reset };
}
