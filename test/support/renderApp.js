// Renders the app's real routes on a fake device, with the steps that screen tests share.
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { CoreProvider } from '../../contexts/CoreContext.js';
import { createUnlockedCore } from './createTestCore.js';

jest.mock('expo-camera', () => jest.requireActual('../fakes/fakeCamera.js'));

// renderRouter turns fake timers on, and core's set-up for the next test needs real ones.
afterEach(() => jest.useRealTimers());

export async function advanceTimers(durationMs = 500) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function renderApp({ core, device }) {
  const wrapper = ({ children }) => (
    <CoreProvider core={core} services={device.services}>
      {children}
    </CoreProvider>
  );
  renderRouter('./app', { wrapper });
  await advanceTimers();
}

export async function renderUnlockedApp(...accountFields) {
  const { core, device } = await createUnlockedCore();
  for (const fields of accountFields) await core.accounts.createAccount(fields);
  await renderApp({ core, device });
  return { core, device };
}

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTimers();
}

export async function enterPin(pin, confirmLabel) {
  for (const digit of pin) fireEvent.press(screen.getByLabelText(digit));
  await pressButton(confirmLabel);
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTimers();
}

/** `barcode` is the event of expo-camera: `{ data }`, and on Android also `raw`. */
export async function emitBarcode(barcode) {
  fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', barcode);
  await advanceTimers();
}

export async function scanText(text) {
  await pressButton(/^Scan( code)?$/);
  await emitBarcode({ data: text });
}
