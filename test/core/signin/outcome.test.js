// How each kind of response is classified.
import { classifyResponse } from '../../../core/signin/outcome.js';

const NOW = 1_800_000_000_000;
const classifyReply = (status, reply, serverTime) =>
  classifyResponse({ status, reply, serverTime }, NOW);

test.each([
  [200, { ok: true }, 'ok', null],
  [200, { ok: 'true' }, 'rejected', 'unexpectedReply'],
  [200, { ok: false }, 'rejected', 'siteRefused'],
  [201, { ok: true }, 'rejected', 'unexpectedReply'],
  [204, null, 'rejected', 'unexpectedReply'],
  [302, null, 'rejected', 'redirect'],
  [401, { ok: true }, 'rejected', 'siteRefused'],
  [404, null, 'rejected', 'siteRefused'],
  [503, null, 'network_error', 'serverError'],
])('status %i with reply %j is %s (%s)', (status, reply, result, reason) => {
  expect(classifyReply(status, reply)).toMatchObject({ result, reason, httpStatus: status });
});

test('truncates a message at 300 characters without splitting one', () => {
  expect(classifyReply(401, { message: '😀'.repeat(301) }).message).toBe('😀'.repeat(300));
});

test('replaces control and direction characters in a message', () => {
  expect(classifyReply(401, { message: 'Bad\n\n\u202elogin' }).message).toBe('Bad login');
});

test('ignores a message that is not a string', () => {
  expect(classifyReply(401, { message: { text: 'x' } }).message).toBeNull();
});

test.each([
  ['0821', '0821'],
  [4821, '4821'],
  ['Call 555 0100 now', null],
])('confirm value %j gives confirmCode %j', (confirm, expected) => {
  expect(classifyReply(200, { ok: true, confirm }).confirmCode).toBe(expected);
});

test.each([
  [30_000, null],
  [31_000, 31],
  [-120_000, 120],
])('a server clock %i ms ahead gives clockSkewSeconds %j', (offsetMs, expected) => {
  expect(classifyReply(401, null, NOW + offsetMs).clockSkewSeconds).toBe(expected);
});
