import { radii, spacing } from '@dog-walker/design/tokens.ts';

export const REPORT_STYLES = `
h1 { font-size: 1.875rem; letter-spacing: -.02em }
.gallery { display: flex; overflow-x: auto; scroll-snap-type: x mandatory; scrollbar-width: none; background: var(--surfaceVariant) }
.gallery a { flex: 0 0 100%; min-width: 0; scroll-snap-align: center }
.gallery img, .thumbnails img { display: block; width: 100%; height: 100%; object-fit: cover }
.thumbnails { display: grid; grid-template-columns: repeat(3, minmax(0, 1fr)); gap: ${spacing.sm}px }
.thumbnails a { aspect-ratio: 1; border-radius: ${radii.field}px; background: var(--surfaceVariant); overflow: hidden }
.summary { display: flex; align-items: center; gap: ${spacing.md}px }
.figures { flex: 1; display: flex; flex-wrap: wrap; gap: ${spacing.sm}px ${spacing.md}px }
.figure { flex: 1 1 auto; font-size: .8125rem }
.figure strong { display: block; color: var(--text); font-size: 1.375rem; line-height: 1.27; font-variant-numeric: tabular-nums }
.route { flex: none; width: min(32vw, 180px); border-radius: ${radii.button}px; background: color-mix(in srgb, var(--primaryContainer) 70%, transparent); fill: none; stroke: var(--primary); stroke-width: 2; stroke-linecap: round; stroke-linejoin: round }
.dog { display: flex; flex-wrap: wrap; align-items: center; gap: ${spacing.sm}px ${spacing.md}px }
.dog h2 { flex: 1 1 auto; display: flex; align-items: center; gap: ${spacing.md}px; font-size: 1rem }
.dog img { flex: none; width: 40px; height: 40px; border-radius: 50%; object-fit: cover }
.flags { display: flex; flex-wrap: wrap; gap: ${spacing.xs}px; padding: 0; list-style: none }
.flags li { display: flex; align-items: center; gap: ${spacing.xs}px; padding: ${spacing.xs}px 9px; border-radius: ${radii.pill}px; background: var(--primaryContainer); color: var(--primary); font-size: .75rem; font-weight: 700 }
.flags svg { width: 13px; fill: none; stroke: currentColor; stroke-width: 2.4; stroke-linecap: round; stroke-linejoin: round }
.note { white-space: pre-line }
footer { padding-top: ${spacing.xs}px; font-size: .8125rem; text-align: center }
`;
