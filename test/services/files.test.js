// The file and photo adapters.
import './native/install.js';

import { launchImageLibraryAsync } from 'expo-image-picker';

import { files, fileStorage, photos } from '../../services/index.js';
import { listAppFiles } from './native/appFiles.js';
import { phone } from './native/phone.js';

const DOCUMENT = { name: 'my passwords.csv', text: 'login,password' };

describe('files', () => {
  test('pickFile returns null on cancel', async () => {
    expect(await files.pickFile()).toBeNull();
  });

  test("pickFile gives the file's name, size and bytes", async () => {
    phone.documentToPick = DOCUMENT;
    const pickedFile = await files.pickFile();
    expect(pickedFile).toMatchObject({ name: DOCUMENT.name, size: DOCUMENT.text.length });
    expect(new TextDecoder().decode(await pickedFile.readBytes())).toBe(DOCUMENT.text);
  });

  test('no copy of a picked file remains after reading it', async () => {
    phone.documentToPick = DOCUMENT;
    const pickedFile = await files.pickFile();
    await pickedFile.readBytes();
    expect(listAppFiles()).toEqual([]);
  });

  test('a shared file is still readable after the share sheet closes', async () => {
    await files.shareFile('backup.json', '{}');
    const [sharedFile] = phone.sharedFiles;
    expect([sharedFile.name, await sharedFile.text()]).toEqual(['backup.json', '{}']);
  });

  test('clearCache removes unread documents, abandoned photos and exports', async () => {
    phone.documentToPick = DOCUMENT;
    phone.photosToPick = [{ codes: [] }];
    await files.pickFile();
    await launchImageLibraryAsync();
    await files.shareFile('backup.json', '{}');
    expect(listAppFiles()).toHaveLength(3);

    await files.clearCache();
    expect(listAppFiles()).toEqual([]);
  });

  test("clearCache leaves the vault's files", async () => {
    await fileStorage.set('root', 'ciphertext');
    await files.clearCache();
    expect(await fileStorage.get('root')).toBe('ciphertext');
  });
});

describe('photos.pickCodes', () => {
  test('returns null on cancel', async () => {
    expect(await photos.pickCodes()).toBeNull();
  });

  test('returns the exact texts of each photo', async () => {
    const codes = ['otpauth://totp/First?secret=A', 'otpauth://totp/Second?secret=B'];
    phone.photosToPick = [{ codes }, { codes: [] }];
    expect(await photos.pickCodes()).toEqual([codes, []]);
  });

  test('omits a binary code, which has no text', async () => {
    phone.photosToPick = [{ codes: [null] }];
    expect(await photos.pickCodes()).toEqual([[]]);
  });

  test('removes the cached copies', async () => {
    phone.photosToPick = [{ codes: ['first'] }, { codes: ['second'] }];
    await photos.pickCodes();
    expect(listAppFiles()).toEqual([]);
  });

  test('removes the cached copies when a photo is unreadable', async () => {
    phone.photosToPick = [{ codes: null }, { codes: ['second'] }];
    await expect(photos.pickCodes()).rejects.toThrow('Could not get the image');
    expect(listAppFiles()).toEqual([]);
  });
});
