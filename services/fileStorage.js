// Key-value storage with one file per key, in the documents directory.
import { Directory, File, Paths } from 'expo-file-system';

import { deleteIfExists } from './deleteIfExists.js';

const directory = new Directory(Paths.document, 'vault');

export const fileStorage = {
  async get(key) {
    const file = new File(directory, key);
    return file.exists ? file.text() : null;
  },

  // File.write truncates its file first, so the text goes to a temporary file that then replaces
  // the entry. An overwriting move is a delete followed by a rename: a process killed between the
  // two leaves the entry absent, but never partly written.
  async set(key, text) {
    directory.create({ idempotent: true });
    // The calls below are synchronous, so overlapping calls of set can share one temporary name.
    const temporaryFile = new File(Paths.document, 'vault-entry.tmp');
    temporaryFile.write(text);
    temporaryFile.moveSync(new File(directory, key), { overwrite: true });
  },

  async remove(key) {
    deleteIfExists(new File(directory, key));
  },

  async getKeys() {
    return directory.exists ? directory.list().map((file) => file.name) : [];
  },
};
