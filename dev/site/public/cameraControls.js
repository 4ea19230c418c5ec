// Chooses which of the page's code images the stand-in camera sees.
import { postJson } from '../../../examples/site/qrAuthPage.js';

const codeElements = document.querySelectorAll('[data-code]');

const getImage = (codeName) => document.querySelector(`[data-code="${codeName}"] img`);

// Kept across reloads, as the app's vault is.
const getCameraTarget = () => localStorage.getItem('cameraTarget') ?? 'account';

export function setCodeImage(codeName, dataUrl) {
  getImage(codeName).src = dataUrl;
}

// Sends the target's image to the camera, or no image while the page does not show that code.
export function updateCamera() {
  const target = getCameraTarget();
  const image = getImage(target);
  const cameraImage = image.checkVisibility() ? image.getAttribute('src') : '';
  document.querySelector(`[name="camera"][value="${target}"]`).checked = true;
  document.querySelector('#camera-target').textContent = cameraImage ? image.alt : 'No code';
  codeElements.forEach((code) => code.classList.toggle('in-view', code.dataset.code === target));
  return postJson('/demo/switches', { cameraImage });
}

export function setCameraTarget(codeName) {
  localStorage.setItem('cameraTarget', codeName);
  return updateCamera();
}

async function showTypedText({ target: textArea }) {
  const text = textArea.value;
  const { image } = await postJson('/demo/draw', { text });
  if (textArea.value !== text) return;
  document.querySelector('#code-text-error').value =
    text && !image ? 'This text is too long for a QR code.' : '';
  setCodeImage('text', image);
  await setCameraTarget('text');
}

export function startCameraControls() {
  const imageObserver = new MutationObserver(updateCamera);
  codeElements.forEach((code) => {
    imageObserver.observe(code, { subtree: true, attributeFilter: ['src', 'hidden'] });
    code.addEventListener('click', () => setCameraTarget(code.dataset.code));
  });
  document.querySelectorAll('[name="camera"]').forEach((radio) => {
    radio.addEventListener('change', () => setCameraTarget(radio.value));
  });
  document.querySelector('#code-text').addEventListener('input', showTypedText);
  window.addEventListener('message', ({ data }) => {
    if (data === 'scanFinished' && getCameraTarget() === 'account') setCameraTarget('scan');
  });
  // A reloaded page no longer shows a registration code or typed text.
  setCameraTarget(getCameraTarget() === 'account' ? 'account' : 'scan');
}
