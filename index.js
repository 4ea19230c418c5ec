// Release entry point: hands the device's adapters to the app.
import { registerRootComponent } from 'expo';
import { fetch } from 'expo/fetch';

import { createSiteClient } from './core/signin/siteClient.js';
import { createRoot } from './Root.js';
import * as deviceServices from './services/index.js';

registerRootComponent(createRoot({ ...deviceServices, siteClient: createSiteClient(fetch) }));
