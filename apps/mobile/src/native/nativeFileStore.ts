import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '../services/FileStore.ts';
import { writeTemporaryFile } from './temporaryFiles.ts';

const directory = new Directory(Paths.document, 'files');

async function deleteIfPresent(entry: File | Directory): Promise<void> {
  if (entry.exists) entry.delete();
}

export const nativeFileStore: FileStore = {
  async writeFile(name, bytes) {
    // An interrupted write must leave no partial file under `name`, which `findFileUri` would report as present.
    const temporaryFile = await writeTemporaryFile(name, bytes);
    directory.create({ idempotent: true });
    await temporaryFile.move(new File(directory, name), { overwrite: true });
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
    await Promise.allSettled(Paths.cache.list().map(deleteIfPresent));
  },
};
