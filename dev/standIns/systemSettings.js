// Stand-in for the app's page in the system settings, where the camera can be allowed.
import { DEMO_ORIGIN, switches } from './support/switches.js';
import { showSystemDialog } from './support/systemDialog.js';

async function allowCamera() {
  const changes = { cameraDenied: false };
  switches.setState(changes);
  await fetch(`${DEMO_ORIGIN}/demo/switches`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(changes),
  });
  window.parent.postMessage('switchesChanged', '*');
}

export const systemSettings = {
  // Like Linking.openSettings, this resolves when the settings open and not when they close.
  async open() {
    showSystemDialog({
      title: 'System settings',
      message: 'Choose what Scanlatch may use.',
      acceptLabel: 'Allow the camera',
      cancelLabel: 'Back to the app',
      appState: 'background',
      onAccept: allowCamera,
    });
  },
};
