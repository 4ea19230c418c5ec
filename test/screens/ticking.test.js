// How much work the account list does: rows mounted, rings redrawn and codes computed.
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { FlatList } from 'react-native';

import { CountdownRing } from '../../components/CountdownRing.js';
import { SECOND_MS } from '../../constants/timings.js';
import { generateOtpCode } from '../../core/otp/generate.js';
import { formatOtpCode } from '../../utils/formatText.js';
import { addAccounts } from '../support/addAccounts.js';
import { createUnlockedCore, TEST_PIN } from '../support/createTestCore.js';
import { advanceTimers, enterPin, pressButton, renderApp } from '../support/renderApp.js';
import { TOTP } from '../support/sampleData.js';

jest.mock('../../components/CountdownRing.js', () => ({ CountdownRing: jest.fn(() => null) }));
jest.mock('../../core/otp/generate.js', () => {
  const actual = jest.requireActual('../../core/otp/generate.js');
  return { ...actual, generateOtpCode: jest.fn(actual.generateOtpCode) };
});

const ACCOUNT_COUNT = 200;
const VISIBLE_INDEXES = [0, 1, 2];
// The row next to the viewport ticks too, so that its code is current when it appears.
const TICKING_ROW_COUNT = VISIBLE_INDEXES.length + 1;

let core;
let device;

function showRows(indexes) {
  const viewableItems = indexes.map((index) => ({ index }));
  fireEvent(screen.UNSAFE_getByType(FlatList), 'viewableItemsChanged', { viewableItems });
}

/** Returns the counts of work done in that time. */
async function advanceSeconds(secondCount) {
  jest.clearAllMocks();
  const initialTickCount = core.ticker.getState().tickCount;
  for (let second = 0; second < secondCount; second++) {
    await device.advanceTime(SECOND_MS);
    await advanceTimers(SECOND_MS);
  }
  return {
    tickCount: core.ticker.getState().tickCount - initialTickCount,
    ringCount: CountdownRing.mock.calls.length,
    codeCount: generateOtpCode.mock.calls.length,
  };
}

function expectCurrentCode(rowIndex) {
  const expectedCode = formatOtpCode(generateOtpCode(TOTP, core.ticker.getUnixSeconds()));
  expect(screen.getAllByLabelText(/^Copy code/)[rowIndex]).toHaveTextContent(expectedCode);
}

// The fake clock starts on the first second of a period.
beforeEach(async () => {
  ({ core, device } = await createUnlockedCore());
  await addAccounts({ core, device }, ACCOUNT_COUNT, { otp: TOTP });
  await renderApp({ core, device });
  showRows(VISIBLE_INDEXES);
});

test('the list mounts only its first rows', () => {
  expect(screen.getAllByText(/^Account \d+$/).length).toBeLessThan(ACCOUNT_COUNT / 10);
});

test('all rows share one tick a second', async () => {
  expect((await advanceSeconds(3)).tickCount).toBe(3);
});

test('a tick redraws only the rings in and next to the viewport', async () => {
  expect((await advanceSeconds(1)).ringCount).toBe(TICKING_ROW_COUNT);
});

test('a code is computed once per period', async () => {
  expect((await advanceSeconds(2 * TOTP.period)).codeCount).toBe(2 * TICKING_ROW_COUNT);
});

test('Account detail reuses the code that the list computed', async () => {
  generateOtpCode.mockClear();
  await pressButton(/^Account 0000/);

  expect(screen.getByLabelText(/^Copy code/)).toBeVisible();
  expect(generateOtpCode).not.toHaveBeenCalled();
});

test.each([
  ['when locked', () => act(core.lock.lockNow)],
  ['in the background', () => act(() => device.services.appState.setState('background'))],
  ['on another tab', () => fireEvent.press(screen.getByLabelText('Settings'))],
])('nothing ticks %s', async (_, leaveList) => {
  leaveList();
  await advanceTimers();

  expect(await advanceSeconds(TOTP.period)).toEqual({ tickCount: 0, ringCount: 0, codeCount: 0 });
});

test('a row that scrolls into view shows the current code before the next tick', async () => {
  await advanceSeconds(TOTP.period);
  showRows([5, 6, 7]);

  expectCurrentCode(6);
});

test('a row shows the current code on return from the background, before the next tick', async () => {
  act(() => device.services.appState.setState('background'));
  await advanceSeconds(TOTP.period);
  act(() => device.services.appState.setState('active'));

  expectCurrentCode(0);
});

test('a row shows the current code after a lock, before the next tick', async () => {
  act(core.lock.lockNow);
  await advanceSeconds(TOTP.period);
  await enterPin(TEST_PIN, 'Unlock');

  expectCurrentCode(0);
});
