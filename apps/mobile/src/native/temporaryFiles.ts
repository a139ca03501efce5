import { Directory, File, Paths } from 'expo-file-system';

const DIRECTORY_NAME = 'temporary';

/** Writes a file that another app can be given. It remains until `deleteTemporaryFiles` runs or the walker signs out. */
export async function writeTemporaryFile(name: string, bytes: Uint8Array): Promise<File> {
  const file = new File(Paths.cache, DIRECTORY_NAME, name);
  file.create({ intermediates: true, overwrite: true });
  await file.write(bytes);
  return file;
}

/**
 * An export can hold entry instructions in plain text. Call this at launch: on Android the receiving app can still be
 * reading a file when the share sheet closes.
 */
export async function deleteTemporaryFiles(): Promise<void> {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}
