// Picks and shares files, and removes the temporary copies that this leaves on the device.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const EXPORT_DIRECTORY_NAME = 'Exports';
// The first two are where expo-document-picker and expo-image-picker put their copies.
const CACHE_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker', EXPORT_DIRECTORY_NAME];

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
        if (file.exists) file.delete();
      }
    },
  };
}

/**
 * Resolves when the share sheet closes, whether or not the user kept the file. The file stays until
 * `clearCache`, because on Android the receiving app may read it after the sheet has closed.
 */
async function shareFile(name, text) {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true, intermediates: true });
  const file = new File(directory, name);
  file.write(text);
  await shareAsync(file.uri);
}

// The iOS document picker copies into <app container>/tmp/<bundle identifier>-Inbox.
function listInboxDirectories() {
  if (Platform.OS !== 'ios') return [];
  const temporaryDirectory = new Directory(Paths.document.parentDirectory, 'tmp');
  if (!temporaryDirectory.exists) return [];
  return temporaryDirectory.list().filter((entry) => entry.name.endsWith('-Inbox'));
}

async function clearCache() {
  const cacheDirectories = CACHE_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name));
  for (const directory of [...cacheDirectories, ...listInboxDirectories()]) {
    if (directory.exists) directory.delete();
  }
}

export const files = { pickFile, shareFile, clearCache };
