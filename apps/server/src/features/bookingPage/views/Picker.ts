import type { Html } from '@dog-walker/design/html.ts';

export interface Picker {
  content: Html;
  /** Trusted CSS. */
  styles?: string;
}
