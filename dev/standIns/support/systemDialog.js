// Dialogs that the phone's operating system would draw, placed outside the app's React tree.
import './system.css';

import { createObservable } from '../../../core/observable.js';

// appState is the state that the open dialog puts the app in, or null when none is open.
export const systemDialog = createObservable({ appState: null });

function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

// Resolves to true for the accept button, and to false for the cancel button or Escape.
// The optional onAccept runs before the app becomes active again.
export async function showSystemDialog(options) {
  const { title, message, acceptLabel, cancelLabel, appState, onAccept } = options;
  const dialog = createElement(
    'dialog',
    { className: 'system-dialog', ariaLabel: title },
    createElement('h2', {}, title),
    createElement('p', {}, message),
    createElement(
      'form',
      { method: 'dialog' },
      createElement('button', { value: 'accept' }, acceptLabel),
      createElement('button', { value: 'cancel' }, cancelLabel),
    ),
  );
  document.body.append(dialog);
  dialog.showModal();
  systemDialog.setState({ appState });

  await new Promise((resolve) => dialog.addEventListener('close', resolve));
  dialog.remove();
  const isAccepted = dialog.returnValue === 'accept';
  if (isAccepted) await onAccept?.();
  systemDialog.setState({ appState: null });
  return isAccepted;
}
