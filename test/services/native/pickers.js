// Mocks of the native pickers, photo decoder and share sheet, over Expo's own file system mock.
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { phone } from './phone.js';

const IS_IOS = Platform.OS === 'ios';
const CANCELED_RESULT = { canceled: true, assets: null };

export const temporaryDirectory = new Directory(Paths.document.parentDirectory, 'tmp');

function writeFile(parentDirectory, relativePath, text) {
  const file = new File(parentDirectory, relativePath);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file.uri;
}

export const ExpoDocumentPicker = {
  async getDocumentAsync({ copyToCacheDirectory }) {
    if (!phone.documentToPick) return CANCELED_RESULT;
    const { name, text } = phone.documentToPick;
    // The iOS picker is opened with asCopy: true, so it always copies the file into the inbox.
    const pickedUri = IS_IOS
      ? writeFile(temporaryDirectory, `app.scanlatch-Inbox/${name}`, text)
      : `content://documents/${name}`;
    const uri = copyToCacheDirectory
      ? writeFile(Paths.cache, 'DocumentPicker/copy', text)
      : pickedUri;
    // An Android document provider need not report a size.
    return { canceled: false, assets: [{ name, uri, size: IS_IOS ? text.length : null }] };
  },
};

export const ExponentImagePicker = {
  async launchImageLibraryAsync({ allowsMultipleSelection }) {
    if (!phone.photosToPick) return CANCELED_RESULT;
    const photos = allowsMultipleSelection ? phone.photosToPick : phone.photosToPick.slice(0, 1);
    const assets = photos.map((photo, index) => ({
      uri: writeFile(Paths.cache, `ImagePicker/${index}.png`, JSON.stringify(photo)),
    }));
    return { canceled: false, assets };
  },
};

/** A decoded QR code as the platform reports it. ML Kit's `data` is a lossy display value. */
export function createBarcode(text) {
  return IS_IOS ? { type: 'qr', data: text } : { type: 'qr', data: text?.slice(0, 8), raw: text };
}

const getGrantedPermission = async () => ({ status: 'granted', granted: true, canAskAgain: true });

export const ExpoCamera = {
  getCameraPermissionsAsync: getGrantedPermission,
  requestCameraPermissionsAsync: getGrantedPermission,

  async scanFromURLAsync(uri) {
    const { codes } = JSON.parse(await new File(uri).text());
    if (!codes) throw new Error('Could not get the image');
    return codes.map(createBarcode);
  },
};

export const ExpoSharing = {
  async shareAsync(uri) {
    phone.sharedFiles.push(new File(uri));
  },
};
