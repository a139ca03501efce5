import { File, Paths } from 'expo-file-system';

/** Writes a temporary file, which another app can be given. Signing out deletes it. */
export async function writeCacheFile(name: string, bytes: Uint8Array): Promise<File> {
  const file = new File(Paths.cache, 'temporary', name);
  file.create({ intermediates: true, overwrite: true });
  await file.write(bytes);
  return file;
}
