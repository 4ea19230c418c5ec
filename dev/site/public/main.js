// Starts the demo page.
import { setCodeImage, startCameraControls } from './cameraControls.js';
import { startSitePages } from './sitePages.js';
import { startSwitchControls } from './switchControls.js';

const config = await (await fetch('/demo/config')).json();

document.querySelector('iframe').src = `http://${location.hostname}:${config.appPort}/`;
document.querySelector('#test-login').textContent = config.login;
document.querySelector('#test-password').textContent = config.password;
setCodeImage('account', config.accountImage);
setCodeImage('otpKey', config.otpKeyImage);

startCameraControls();
await Promise.all([startSwitchControls(), startSitePages()]);
