import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { nativePhotoPicker } from './nativePhotoPicker.ts';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

async function writeCacheFile(path, byteCount = 3) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true });
  await file.write(new Uint8Array(byteCount));
  return file;
}

beforeEach(() => {
  const saveAsync = async () => ({ uri: (await writeCacheFile('resized.jpg')).uri, width: 1200, height: 1600 });
  const image = { saveAsync, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue({ renderAsync: async () => image, release: jest.fn() });
});

describe('pickPhotos', () => {
  /** Returns the picker's copy of the photo. */
  async function mockPickedPhoto() {
    const pickedFile = await writeCacheFile('ImagePicker/picked.heic');
    launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: pickedFile.uri }] });
    return pickedFile;
  }

  test('reports a denied camera', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await nativePhotoPicker.pickPhotos('camera', 1)).toBe('denied');
  });

  test('returns no photo when it is cancelled', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await nativePhotoPicker.pickPhotos('library', 1)).toEqual([]);
  });

  test('decodes a photo at no more than 1,600 pixels', async () => {
    const { uri } = await mockPickedPhoto();

    await nativePhotoPicker.pickPhotos('library', 1);

    expect(ImageManipulator.manipulate).toHaveBeenCalledWith(uri, { maxWidth: 1600, maxHeight: 1600 });
  });

  test('deletes the full-size copy', async () => {
    const pickedFile = await mockPickedPhoto();

    await nativePhotoPicker.pickPhotos('library', 1);

    expect(pickedFile.exists).toBe(false);
  });
});

describe('recoverPhotos', () => {
  test('returns the resized photo of an interrupted camera', async () => {
    await writeCacheFile('ImagePicker/camera.jpg');

    expect(await nativePhotoPicker.recoverPhotos()).toMatchObject([{ widthPx: 1200, heightPx: 1600 }]);
  });

  test('returns a photo only once', async () => {
    await writeCacheFile('ImagePicker/camera.jpg');
    await nativePhotoPicker.recoverPhotos();

    expect(await nativePhotoPicker.recoverPhotos()).toEqual([]);
  });

  test('ignores the empty file of a cancelled camera', async () => {
    await writeCacheFile('ImagePicker/camera.jpg', 0);

    expect(await nativePhotoPicker.recoverPhotos()).toEqual([]);
  });

  test('deletes an original that cannot be decoded', async () => {
    const cameraFile = await writeCacheFile('ImagePicker/camera.jpg');
    ImageManipulator.manipulate.mockReturnValue({ renderAsync: () => Promise.reject(new Error('Invalid JPEG')) });

    await Promise.allSettled([nativePhotoPicker.recoverPhotos()]);

    expect(cameraFile.exists).toBe(false);
  });
});
