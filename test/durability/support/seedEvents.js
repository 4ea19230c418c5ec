// Stores a long history of events that are as large as an event can be.
import { randomUUID } from 'node:crypto';

import { writeEvents } from '../../support/writeEvents.js';

const LONGEST_HOST = `${'h'.repeat(253)}:65535`;

/** Returns the events, newest first. Restart core afterwards. */
export async function seedEvents(device, accounts, eventCount) {
  const events = Array.from({ length: eventCount }, (_, index) => ({
    id: randomUUID(),
    accountId: accounts[index % accounts.length].id,
    host: LONGEST_HOST,
    at: new Date(device.services.clock.getWallTime() - 1000 * (index + 1)).toISOString(),
    result: 'network_error',
    httpStatus: null,
  }));
  await writeEvents(device, events);
  return events;
}
