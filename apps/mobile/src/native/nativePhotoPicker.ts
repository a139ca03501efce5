import { MAX_PHOTO_EDGE_PX } from '@dog-walker/domain/limits.ts';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import type { PhotoPicker, PickedPhoto } from '../services/PhotoPicker.ts';

const JPEG_QUALITY = 0.8;
/** In the cache directory. expo-image-picker has the camera write there, and keeps its own copies there. */
const PICKER_DIRECTORY_NAME = 'ImagePicker';

/** Rendering the pixels into a new file also drops the metadata. */
async function resizePhoto(uri: string): Promise<PickedPhoto> {
  // These bounds apply while decoding. At full size, a 50-megapixel photo would take 200 MB.
  const context = ImageManipulator.manipulate(uri, { maxWidth: MAX_PHOTO_EDGE_PX, maxHeight: MAX_PHOTO_EDGE_PX });
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();

  const file = new File(result.uri);
  const bytes = await file.bytes();
  file.delete();
  // `uri` is the picker's own full-size copy in the cache directory, which still has the location.
  new File(uri).delete();
  return { bytes, widthPx: result.width, heightPx: result.height };
}

/** One at a time, because each decoded photo takes about 8 MB. */
async function resizePhotos(originals: readonly { uri: string }[]): Promise<PickedPhoto[]> {
  const photos: PickedPhoto[] = [];
  for (const { uri } of originals) photos.push(await resizePhoto(uri));
  return photos;
}

export const nativePhotoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    // The system's library picker needs no permission.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
    const { assets } =
      source === 'camera'
        ? await launchCameraAsync({ mediaTypes: 'images' })
        : await launchImageLibraryAsync({
            mediaTypes: 'images',
            allowsMultipleSelection: maxCount > 1,
            selectionLimit: maxCount,
          });
    return resizePhotos(assets?.slice(0, maxCount) ?? []);
  },

  // Not `getPendingResultAsync`. In SDK 58 it returns null if Android killed the process, because the request is persisted
  // only in `onDestroy`, and also if Android destroyed only the activity, because the new one registers under a new key.
  async recoverPhotos() {
    const directory = new Directory(Paths.cache, PICKER_DIRECTORY_NAME);
    if (!directory.exists) return [];
    try {
      // The camera's file is created before the camera opens, and stays empty if no photo is taken.
      return await resizePhotos(directory.list().filter((file) => file.size !== 0));
    } finally {
      directory.delete();
    }
  },
};
