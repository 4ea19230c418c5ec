// Every device adapter, under the name by which core and the screens use it.
export { appState } from './appState.js';
export { backgroundTimer } from './backgroundTimer.js';
export { biometrics } from './biometrics.js';
export { clipboard } from './clipboard.js';
export { clock } from './clock.js';
export { files } from './files.js';
export { fileStorage } from './fileStorage.js';
export { keystore } from './keystore.js';
export { links } from './links.js';
export { network } from './network.js';
export { photos } from './photos.js';
export { random } from './random.js';
export { screenPrivacy } from './screenPrivacy.js';
export { storage } from './storage.js';
export { systemSettings } from './systemSettings.js';
export { wakeLock } from './wakeLock.js';
