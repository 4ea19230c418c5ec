// Development entry: real adapters where they work in a browser, and stand-ins for the rest.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createSiteClient } from '../core/signin/siteClient.js';
import { createRoot } from '../Root.js';
import { clipboard } from '../services/clipboard.js';
import { clock } from '../services/clock.js';
import { random } from '../services/random.js';
import { storage } from '../services/storage.js';
import { wakeLock } from '../services/wakeLock.js';
import { appState } from './standIns/appState.js';
import { backgroundTimer } from './standIns/backgroundTimer.js';
import { biometrics } from './standIns/biometrics.js';
import { installCamera } from './standIns/camera.js';
import { demoFetch } from './standIns/demoFetch.js';
import { files } from './standIns/files.js';
import { fileStorage } from './standIns/fileStorage.js';
import { keystore } from './standIns/keystore.js';
import { links } from './standIns/links.js';
import { network } from './standIns/network.js';
import { photos } from './standIns/photos.js';
import { screenPrivacy } from './standIns/screenPrivacy.js';
import { connectSwitches } from './standIns/support/switches.js';
import { systemSettings } from './standIns/systemSettings.js';

connectSwitches();
installCamera();
// Phones have no scheduler.yield. With it, key derivation would outrank React's rendering.
globalThis.scheduler = undefined;

registerRootComponent(
  createRoot({
    appState,
    backgroundTimer,
    biometrics,
    clipboard,
    clock,
    files,
    fileStorage,
    keystore,
    links,
    network,
    photos,
    random,
    screenPrivacy,
    siteClient: createSiteClient(demoFetch),
    storage,
    systemSettings,
    wakeLock,
  }),
);
