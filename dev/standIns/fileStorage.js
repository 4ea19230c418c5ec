// Stand-in for the files in the app's documents directory.
import { createBrowserStore } from './support/browserStore.js';

export const fileStorage = createBrowserStore('files');
