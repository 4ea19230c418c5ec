// Builds a lookup table over many items without holding the JavaScript thread.
import { mapInTimeSlices } from './async.js';

/** Returns a Map from each key that `getKeys(item)` lists to the items that have it. */
export async function indexByKeys(items, getKeys) {
  const itemsByKey = new Map();
  await mapInTimeSlices(items, (item) => {
    for (const key of getKeys(item)) {
      if (itemsByKey.has(key)) itemsByKey.get(key).push(item);
      else itemsByKey.set(key, [item]);
    }
  });
  return itemsByKey;
}
