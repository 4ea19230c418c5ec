// The app's directories on the mocked file system.
import { Paths } from 'expo-file-system';

import { temporaryDirectory } from './pickers.js';

export const APP_DIRECTORIES = [Paths.document, Paths.cache, temporaryDirectory];

function listFilesRecursively(directory) {
  return directory.list().flatMap((entry) => (entry.list ? listFilesRecursively(entry) : entry));
}

/** Every file in the app's documents, cache and temporary directories. */
export function listAppFiles() {
  return APP_DIRECTORIES.flatMap(listFilesRecursively);
}
