import { ILLUSTRATION_SVG } from '@dog-walker/design/illustration.ts';
import type { PickedPhoto } from '@dog-walker/mobile/services/PhotoPicker.ts';

export async function drawSamplePhoto(): Promise<PickedPhoto> {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(ILLUSTRATION_SVG)}`;
  await image.decode();

  const canvas = new OffscreenCanvas(780, 800);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
  return { bytes: new Uint8Array(await jpeg.arrayBuffer()), widthPx: canvas.width, heightPx: canvas.height };
}
