// Filtering the history and grouping it by day.
import { filterEvents, groupEventsByDay } from '../../core/events/listing.js';

const ACCOUNTS = [
  { id: 'a', title: 'Café', host: 'cafe.test', login: 'jane' },
  { id: 'b', title: 'Bank', host: 'bank.test', login: 'john' },
];
const EVENTS = [
  { id: 1, accountId: 'a', host: 'cafe.test', result: 'ok', at: new Date(2027, 0, 5, 0, 1) },
  {
    id: 2,
    accountId: 'b',
    host: 'former.test',
    result: 'rejected',
    at: new Date(2027, 0, 4, 23, 59),
  },
  { id: 3, accountId: 'a', host: 'cafe.test', result: 'rejected', at: new Date(2027, 0, 4, 0, 0) },
].map((event) => ({ ...event, at: event.at.toISOString() }));

const getIds = (events) => events.map((event) => event.id);

test.each([
  ['', '', [1, 2, 3]],
  ['JANE', '', [1, 3]],
  ['former', '', [2]],
  ['cafe', 'rejected', [3]],
])('query %j with result %j finds events %j', (query, result, expected) => {
  expect(getIds(filterEvents(EVENTS, ACCOUNTS, { query, result }))).toEqual(expected);
});

test('events are grouped by local calendar day', () => {
  expect(groupEventsByDay(EVENTS).map(getIds)).toEqual([[1], [2, 3]]);
});
