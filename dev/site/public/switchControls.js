// Keeps the switches form and the demo server's switches in step.
import { postJson } from '../../../examples/site/qrAuthPage.js';
import { setCameraTarget } from './cameraControls.js';

const form = document.querySelector('#switches');

const getValueProperty = (control) => (control.type === 'checkbox' ? 'checked' : 'value');

async function loadSwitches() {
  const switches = await (await fetch('/demo/switches')).json();
  form.querySelectorAll('[name]').forEach((control) => {
    control[getValueProperty(control)] = switches[control.name];
  });
}

export async function startSwitchControls() {
  form.addEventListener('change', ({ target: control }) => {
    postJson('/demo/switches', { [control.name]: control[getValueProperty(control)] });
  });
  document.querySelector('#reinstall').addEventListener('click', async () => {
    await setCameraTarget('account');
    await postJson('/demo/reinstall');
  });
  window.addEventListener('message', ({ data }) => {
    if (data === 'switchesChanged') loadSwitches();
  });
  await loadSwitches();
}
