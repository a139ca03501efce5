import { File, Paths } from 'expo-file-system';
import type { SharedFile } from '../services/Sharing.ts';

/** Returns the URI of a temporary copy that another app can be given. Signing out deletes it. */
export async function writeCacheFile({ name, bytes }: SharedFile): Promise<string> {
  const file = new File(Paths.cache, 'shared', name);
  file.create({ intermediates: true, overwrite: true });
  await file.write(bytes);
  return file.uri;
}
