import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '../services/FileStore.ts';

const directory = new Directory(Paths.document, 'files');

function deleteIfPresent(entry: File | Directory): Promise<void> {
  if (entry.exists) entry.delete();
  return Promise.resolve();
}

export const nativeFileStore: FileStore = {
  async writeFile(name, bytes) {
    const file = new File(directory, name);
    file.create({ intermediates: true, overwrite: true });
    await file.write(bytes);
  },
  readFile: (name) => new File(directory, name).bytes(),
  findFileUri(name) {
    const file = new File(directory, name);
    return Promise.resolve(file.exists ? file.uri : null);
  },
  deleteFile: (name) => deleteIfPresent(new File(directory, name)),
  async deleteAllFiles() {
    await deleteIfPresent(directory);
    // The system keeps entries of its own in the cache directory, and can refuse to delete them.
    await Promise.allSettled(Paths.cache.list().map(async (entry) => deleteIfPresent(entry)));
  },
};
