// Reading the sign-in history, newest first.
import { mapInTimeSlices } from '../async.js';
import { indexByKeys } from '../indexByKeys.js';

const getUtcDate = (event) => event.at.slice(0, 'yyyy-MM-dd'.length);
const compareNewestFirst = (left, right) => Number(left.at < right.at) - Number(left.at > right.at);

export function createEvents({ vault }) {
  /** Sorts one date at a time, because a single sort could not yield to the event loop. */
  async function getAllEvents() {
    const events = await vault.readAllEvents();
    const eventsByDate = await indexByKeys(events, (event) => [getUtcDate(event)]);
    const dates = [...eventsByDate.keys()].sort().reverse();
    const sortDate = (date) => eventsByDate.get(date).sort(compareNewestFirst);
    return (await mapInTimeSlices(dates, sortDate)).flat();
  }

  return { getAccountEvents: vault.readAccountEvents, getAllEvents };
}
