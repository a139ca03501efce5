import type { SharedFile } from '@dog-walker/mobile/services/Sharing.ts';
import { activity } from './previewState.ts';

/** Shows `text` in the panel, as a link to the first URL in it. */
export function showText(text = ''): void {
  activity.setState({ description: text, url: /\b[a-z]+:\S+/.exec(text)?.[0] ?? '' });
}

export function showFile(file: SharedFile | undefined): void {
  if (!file) return;
  const url = URL.createObjectURL(new File([new Uint8Array(file.bytes)], file.name, { type: file.mimeType }));
  activity.setState({ description: file.name, url });
}
