// Ids and timestamps for new records, from the device's random source and clock.
import { v4 as createUuid } from 'uuid';

import { parseAccount } from './accounts/schema.js';
import { getIsoTimestamp } from './time.js';

const UUID_BYTES = 16;

export function createRecordFactory({ random, clock }) {
  const createId = () => createUuid({ random: random.getBytes(UUID_BYTES) });
  const getTimestamp = () => getIsoTimestamp(clock);

  /** `fields` may bring their own dates, as those of a backup do. The id is always new. */
  function buildAccount(fields) {
    const timestamp = getTimestamp();
    return parseAccount({ createdAt: timestamp, updatedAt: timestamp, ...fields, id: createId() });
  }

  function buildEvent({ accountId, host, result, httpStatus }) {
    return { id: createId(), accountId, host, at: getTimestamp(), result, httpStatus };
  }

  return { getTimestamp, buildAccount, buildEvent };
}
