// Stand-in for AppState, driven by the background switch and by open system dialogs.
import { createObservable } from '../../core/observable.js';
import { switches } from './support/switches.js';
import { systemDialog } from './support/systemDialog.js';

const current = createObservable({ state: 'active' });

function updateState() {
  const dialogState = systemDialog.getState().appState;
  const state = switches.getState().inBackground ? 'background' : (dialogState ?? 'active');
  if (state === current.getState().state) return;
  document.body.dataset.appState = state;
  current.setState({ state });
}

switches.subscribe(updateState);
systemDialog.subscribe(updateState);

export const appState = {
  getState: () => current.getState().state,
  subscribe: (listener) => current.subscribe(() => listener(current.getState().state)),
};
