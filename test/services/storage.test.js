// The two key-value stores.
import './native/install.js';

import { File } from 'expo-file-system';

import { fileStorage, storage } from '../../services/index.js';

describe.each([
  ['storage', storage],
  ['fileStorage', fileStorage],
])('%s', (_name, store) => {
  test('an absent key reads as null', async () => {
    expect(await store.get('root.1')).toBeNull();
  });

  test('a new store has no keys', async () => {
    expect(await store.getKeys()).toEqual([]);
  });

  test('a write replaces the previous text', async () => {
    await store.set('root.1', 'a longer first text');
    await store.set('root.1', '두 번째');
    expect(await store.get('root.1')).toBe('두 번째');
  });

  test('overlapping writes each keep their own text', async () => {
    await Promise.all([store.set('page-a', 'a'), store.set('page-b', 'b')]);
    expect([await store.get('page-a'), await store.get('page-b')]).toEqual(['a', 'b']);
  });

  test('a removed key is no longer listed', async () => {
    await store.set('page-a', 'a');
    await store.set('page-b', 'b');
    await store.remove('page-a');
    expect(await store.getKeys()).toEqual(['page-b']);
  });

  test('removing an absent key succeeds', async () => {
    await expect(store.remove('page-a')).resolves.toBeFalsy();
  });
});

describe('fileStorage after a write that fails midway', () => {
  beforeEach(async () => {
    await fileStorage.set('root', 'previous text');
    const { write } = File.prototype;
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(function writePartially(text) {
      write.call(this, text.slice(0, 3));
      throw new Error('No space left on device');
    });
    await expect(fileStorage.set('root', 'next text')).rejects.toThrow('No space');
  });

  test('keeps the previous text', async () => {
    expect(await fileStorage.get('root')).toBe('previous text');
  });

  test('does not list the partial file', async () => {
    expect(await fileStorage.getKeys()).toEqual(['root']);
  });

  test('accepts the next write', async () => {
    await fileStorage.set('root', 'third text');
    expect(await fileStorage.get('root')).toBe('third text');
  });
});
