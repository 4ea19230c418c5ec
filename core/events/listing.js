// Filtering and grouping of the sign-in history. The input is newest first.
import { startOfDay } from 'date-fns/startOfDay';

import { searchAccounts } from '../accounts/search.js';

/** `query` matches an event's account or its host. An empty `result` matches every result. */
export function filterEvents(events, accounts, { query, result }) {
  const accountIds = new Set(searchAccounts(accounts, query).map((account) => account.id));
  const hostQuery = query.trim().toLowerCase();
  return events.filter(
    (event) =>
      (!result || event.result === result) &&
      (accountIds.has(event.accountId) || event.host.includes(hostQuery)),
  );
}

/** Returns one array of events for each local calendar day. */
export function groupEventsByDay(events) {
  const days = [];
  let dayStart = null;
  for (const event of events) {
    if (dayStart === null || event.at < dayStart) {
      dayStart = startOfDay(event.at).toISOString();
      days.push([]);
    }
    days[days.length - 1].push(event);
  }
  return days;
}
