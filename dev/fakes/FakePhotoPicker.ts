import type { PhotoPicker, PhotoSource, PickedPhoto } from '@dog-walker/mobile/services/PhotoPicker.ts';
import { toByteArray } from 'base64-js';
import type { DeviceControls } from './deviceControls.ts';

const SMALL_JPEG_BASE64 =
  '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAGAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAb/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFAEBAAAAAAAAAAAAAAAAAAAABv/EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/ALkAHKn/2Q==';

export class FakePhotoPicker implements PhotoPicker {
  /** What each pick returns. */
  photo: PickedPhoto = { bytes: toByteArray(SMALL_JPEG_BASE64), widthPx: 8, heightPx: 6 };
  /** What the next `recoverPhotos` returns. */
  interruptedPhotos: PickedPhoto[] = [];
  readonly #controls: DeviceControls;

  constructor(controls: DeviceControls) {
    this.#controls = controls;
  }

  async pickPhotos(source: PhotoSource): Promise<PickedPhoto[] | 'denied'> {
    return source === 'camera' && !this.#controls.getState().isCameraAllowed ? 'denied' : [this.photo];
  }

  async recoverPhotos(): Promise<PickedPhoto[]> {
    return this.interruptedPhotos.splice(0);
  }
}
