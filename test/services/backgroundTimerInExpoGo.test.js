// The background timer in Expo Go, which lacks its native module.
import { backgroundTimer } from '../../services/backgroundTimer.js';

jest.mock('expo', () => ({ isRunningInExpoGo: () => true }));
jest.useFakeTimers();

test('falls back to a JavaScript timer', () => {
  const callback = jest.fn();
  backgroundTimer.schedule(callback, 30_000);
  jest.advanceTimersByTime(30_000);
  expect(callback).toHaveBeenCalledTimes(1);
});

test('the JavaScript timer can be cancelled', () => {
  const callback = jest.fn();
  const cancelTimer = backgroundTimer.schedule(callback, 30_000);
  cancelTimer();
  jest.advanceTimersByTime(30_000);
  expect(callback).not.toHaveBeenCalled();
});
