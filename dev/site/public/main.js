// Starts the demo page.
import { setCodeImage, startCameraControls } from './cameraControls.js';
import { startSitePages } from './sitePages.js';
import { startSwitchControls } from './switchControls.js';

const config = await (await fetch('/demo/config')).json();
const appOrigin = `http://${location.hostname}:${config.appPort}`;
const appFrame = document.querySelector('iframe');

// A phone hands a qrauth: link to the app. Here dev/standIns/links.js receives it as a message.
function openLinkInApp(event) {
  event.preventDefault();
  appFrame.contentWindow.postMessage({ link: event.currentTarget.href }, appOrigin);
}

appFrame.src = appOrigin;
document.querySelectorAll('.same-phone-link').forEach((link) => {
  link.addEventListener('click', openLinkInApp);
});
document.querySelector('.address-bar').textContent = config.siteUrl;
document.querySelector('#test-login').textContent = config.login;
document.querySelector('#test-password').textContent = config.password;
setCodeImage('account', config.accountImage);
setCodeImage('otpKey', config.otpKeyImage);

startCameraControls();
await Promise.all([startSwitchControls(), startSitePages()]);
