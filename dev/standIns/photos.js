// Stand-in for the photo picker: the same two libraries, without the phone's cache directory.
import { scanFromURLAsync } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';

async function decodePhoto({ uri }) {
  const barcodes = await scanFromURLAsync(uri, ['qr']);
  return barcodes.map(({ data }) => data);
}

export const photos = {
  async pickCodes() {
    const { canceled, assets } = await launchImageLibraryAsync({ allowsMultipleSelection: true });
    return canceled ? null : Promise.all(assets.map(decodePhoto));
  },
};
