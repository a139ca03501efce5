// Draws the icons in apps/mobile/assets from the design tokens.
import { join } from 'node:path';
import { colorsByScheme } from '@dog-walker/design/tokens.ts';
import sharp from 'sharp';

const { hero, accent } = colorsByScheme.light;

// Each drawing is centred on the origin and about 48 units wide.
const EARS_PATH = 'M-9-17Q-21-18-23-2Q-23 8-17 7Q-12 4-9-17ZM9-17Q21-18 23-2Q23 8 17 7Q12 4 9-17Z';
const HEAD = '<rect x="-16.5" y="-18" width="33" height="36" rx="16"/>';
const FEATURES = `<circle cx="-7" cy="-3" r="2.3"/><circle cx="7" cy="-3" r="2.3"/><path d="M-4 3.5q4-2.4 8 0q0 4-4 4.5q-4-.5-4-4.5Z"/>
  <path d="M-5 10q3 2.6 5-1q2 3.6 5 1" fill="none" stroke="currentColor" stroke-width="1.3" stroke-linecap="round"/>`;

const FACE = `<g fill="${accent}">${HEAD}</g><path d="M-2-16h4l2 17h-8Z" fill="#FFF6E6"/><path d="${EARS_PATH}" fill="#C9852F"/>
  <ellipse cy="8" rx="10.5" ry="9" fill="#FFF6E6"/><path d="M-2.5 11h5v3a2.5 2.5 0 0 1-5 0Z" fill="#EE7F83"/>
  <g fill="#15181A" color="#15181A">${FEATURES}</g><g fill="#FFF"><circle cx="-6.2" cy="-3.8" r=".8"/><circle cx="7.8" cy="-3.8" r=".8"/></g>`;

const SILHOUETTE = `<mask id="face"><g fill="#FFF">${HEAD}<path d="${EARS_PATH}" stroke="#000" stroke-width="1.2"/></g>${FEATURES}</mask>
  <rect x="-30" y="-30" width="60" height="60" fill="#FFF" mask="url(#face)"/>`;

const icons = [
  {
    name: 'icon',
    sizePx: 1024,
    viewSize: 64,
    content: `<rect x="-32" y="-32" width="64" height="64" fill="${hero}"/>${FACE}`,
  },
  { name: 'splash-icon', sizePx: 1024, viewSize: 70, content: `<circle r="35" fill="${hero}"/>${FACE}` },
  // Android masks an adaptive icon to the central 66 of its 108 units.
  { name: 'adaptive-icon', sizePx: 1024, viewSize: 96, content: FACE },
  { name: 'monochrome-icon', sizePx: 1024, viewSize: 96, content: SILHOUETTE },
  { name: 'notification-icon', sizePx: 96, viewSize: 50, content: SILHOUETTE },
];

for (const { name, sizePx, viewSize, content } of icons) {
  const viewBox = [-viewSize / 2, -viewSize / 2, viewSize, viewSize].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${viewBox}">${content}</svg>`;
  await sharp(Buffer.from(svg))
    .png()
    .toFile(join(import.meta.dirname, `../apps/mobile/assets/${name}.png`));
}
