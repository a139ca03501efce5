/** A URL for each font of a printed document. On the phone they are data URLs, which need no connection. */
type FontUrls = Record<'medium' | 'bold' | 'heading', string>;

// With `swap`, a page that is printed before a font has been decoded shows the system font instead of no text.
function buildFontFace(family: string, weight: number, url: string): string {
  return `@font-face { font-family: '${family}'; font-weight: ${weight}; font-display: swap; src: url(${url}) }`;
}

export function embedFonts(documentHtml: string, fontUrls: FontUrls): string {
  const fontFaces = [
    buildFontFace('Figtree', 500, fontUrls.medium),
    buildFontFace('Figtree', 700, fontUrls.bold),
    buildFontFace('Bricolage Grotesque', 700, fontUrls.heading),
  ];
  return documentHtml.replace('</head>', `<style>${fontFaces.join('\n')}</style></head>`);
}
