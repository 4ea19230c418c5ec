// Picks and shares files, and removes the temporary copies that this leaves on the device.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import {
  documentCacheDirectory,
  exportCacheDirectory,
  photoCacheDirectory,
} from './cacheDirectories.js';
import { deleteIfExists } from './deleteIfExists.js';

/** Resolves to null on cancel. `readBytes` can be called once, since it removes the copy. */
async function pickFile() {
  const { canceled, assets } = await getDocumentAsync({
    type: '*/*',
    // iOS always copies the file into the app's inbox; a second copy would hide that one's URI.
    copyToCacheDirectory: Platform.OS !== 'ios',
  });
  if (canceled) return null;

  const [{ name, uri }] = assets;
  const file = new File(uri);
  return {
    name,
    // Not the picker's size, which an Android document provider may omit.
    size: file.size,
    async readBytes() {
      try {
        return await file.bytes();
      } finally {
        deleteIfExists(file);
      }
    },
  };
}

/**
 * Resolves when the share sheet closes, whether or not the user kept the file. The file stays until
 * `clearCache`, because on Android the receiving app may read it after the sheet has closed.
 */
async function shareFile(name, text) {
  exportCacheDirectory.create({ idempotent: true, intermediates: true });
  const file = new File(exportCacheDirectory, name);
  file.write(text);
  await shareAsync(file.uri);
}

// The iOS document picker copies into <app container>/tmp/<bundle identifier>-Inbox.
function listInboxFiles() {
  if (Platform.OS !== 'ios') return [];
  const temporaryDirectory = new Directory(Paths.document.parentDirectory, 'tmp');
  if (!temporaryDirectory.exists) return [];
  return temporaryDirectory
    .list()
    .filter((entry) => entry.name.endsWith('-Inbox'))
    .flatMap((inbox) => inbox.list());
}

async function clearCache() {
  const cacheDirectories = [documentCacheDirectory, photoCacheDirectory, exportCacheDirectory];
  for (const entry of [...cacheDirectories, ...listInboxFiles()]) deleteIfExists(entry);
}

export const files = { pickFile, shareFile, clearCache };
