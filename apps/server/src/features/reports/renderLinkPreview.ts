import { html, type Html } from '@dog-walker/design/html.ts';

/** A PNG of the illustration, because messaging apps do not show an SVG in a link preview. */
export const DEFAULT_PREVIEW_IMAGE_PATH = '/assets/report-preview.png';

interface LinkPreview {
  title: string;
  description: string;
  publicUrl: string;
  imagePath?: string;
}

/** The Open Graph elements that a messaging app shows below the link. */
export function renderLinkPreview({
  title,
  description,
  publicUrl,
  imagePath = DEFAULT_PREVIEW_IMAGE_PATH,
}: LinkPreview): Html {
  return html`<meta property="og:type" content="website" />
    <meta property="og:title" content=${title} />
    <meta property="og:description" content=${description} />
    <meta property="og:image" content=${publicUrl + imagePath} />`;
}
