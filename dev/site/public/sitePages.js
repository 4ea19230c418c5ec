// The pages of example.test: sign in by scan, sign in by typing, register, and the signed-in home.
import { postJson, waitForQrAuth } from '../../../examples/site/qrAuthPage.js';
import { setCameraTarget, updateCamera } from './cameraControls.js';

const CODE_KINDS_BY_PAGE = { scan: 'signin', register: 'register' };

const navigation = document.querySelector('#site-navigation');
const newLoginInput = document.querySelector('#new-login');
let pollingController = new AbortController();

const getPage = (pageName) => document.querySelector(`[data-page="${pageName}"]`);

async function showPage(pageName) {
  pollingController.abort();
  pollingController = new AbortController();
  document.querySelectorAll('[data-page]').forEach((page) => {
    page.hidden = page.dataset.page !== pageName;
  });
  navigation.hidden = pageName === 'home';
  navigation.querySelectorAll('button').forEach((button) => {
    button.ariaCurrent = String(button.dataset.opens === pageName);
  });
  updateCamera();

  const kind = CODE_KINDS_BY_PAGE[pageName];
  if (!kind) return;
  const isSignedIn = await waitForQrAuth(getPage(pageName), {
    path: '/auth',
    kind,
    login: newLoginInput.value.trim(),
    signal: pollingController.signal,
  });
  if (isSignedIn) await showSession();
}

async function showSession() {
  const { login } = await (await fetch('/session')).json();
  document.querySelector('#greeting').textContent = login ? `Signed in as ${login}` : '';
  showPage(login ? 'home' : 'scan');
}

async function submitTypedForm(event) {
  event.preventDefault();
  const form = event.target;
  const { ok } = await postJson('/sign-in', Object.fromEntries(new FormData(form)));
  form.querySelector('output').value = ok ? '' : 'Wrong login, password or code.';
  if (!ok) return;
  form.reset();
  await showSession();
}

function openPage(pageName) {
  showPage(pageName);
  if (pageName in CODE_KINDS_BY_PAGE) setCameraTarget(pageName);
}

export async function startSitePages() {
  navigation.querySelectorAll('button').forEach((button) => {
    button.addEventListener('click', () => openPage(button.dataset.opens));
  });
  newLoginInput.addEventListener('input', () => openPage('register'));
  getPage('type').addEventListener('submit', submitTypedForm);
  document.querySelector('#sign-out').addEventListener('click', async () => {
    await postJson('/sign-out');
    openPage('scan');
  });
  await showSession();
}
