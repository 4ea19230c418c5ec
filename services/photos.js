// Reads QR codes from photos chosen in the system picker, which needs no library permission.
import { scanFromURLAsync } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { photoCacheDirectory } from './cacheDirectories.js';
import { deleteIfExists } from './deleteIfExists.js';

async function decodePhoto(uri) {
  const barcodes = await scanFromURLAsync(uri, ['qr']);
  // On Android `data` is a display value and `raw` the exact text. A binary code has neither.
  return barcodes.map(({ raw, data }) => raw ?? data).filter(Boolean);
}

/** Resolves to one array of decoded texts per chosen photo, or to null on cancel. */
async function pickCodes() {
  const { canceled, assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    quality: 1,
  });
  if (canceled) return null;

  try {
    // Sequential, so that only one full-size bitmap is in memory at a time.
    const textsByPhoto = [];
    for (const { uri } of assets) textsByPhoto.push(await decodePhoto(uri));
    return textsByPhoto;
  } finally {
    // Not deleted by URI: for an unknown media type, Android returns the URI of the user's original.
    deleteIfExists(photoCacheDirectory);
  }
}

export const photos = { pickCodes };
