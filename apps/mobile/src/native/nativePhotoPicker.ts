import { MAX_PHOTO_EDGE_PX } from '@dog-walker/domain/limits.ts';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import type { PhotoPicker, PickedPhoto } from '../services/PhotoPicker.ts';

const JPEG_QUALITY = 0.8;

/** Rendering the pixels into a new file also drops the metadata. */
async function resizePhoto({ uri }: ImagePickerAsset): Promise<PickedPhoto> {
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

    // One at a time, because each decoded photo takes about 8 MB.
    const photos: PickedPhoto[] = [];
    for (const asset of assets?.slice(0, maxCount) ?? []) photos.push(await resizePhoto(asset));
    return photos;
  },
};
