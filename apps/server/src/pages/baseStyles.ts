import { colorsByScheme, radii, spacing, type Colors } from '@dog-walker/design/tokens.ts';

function declareColors(colors: Colors): string {
  return Object.entries(colors)
    .map(([role, color]) => `--${role}:${color}`)
    .join(';');
}

/** The styles that every public page starts from. Each colour role is a custom property, such as `--primary`. */
export const BASE_STYLES = `
@font-face { font-family: Figtree; font-weight: 500; font-display: swap; src: url(/assets/figtree-500.woff2) }
@font-face { font-family: Figtree; font-weight: 700; font-display: swap; src: url(/assets/figtree-700.woff2) }
@font-face { font-family: 'Bricolage Grotesque'; font-weight: 700; font-display: swap; src: url(/assets/bricolage-700.woff2) }
:root { color-scheme: light dark; ${declareColors(colorsByScheme.light)} }
@media screen and (prefers-color-scheme: dark) { :root { ${declareColors(colorsByScheme.dark)} } }
* { box-sizing: border-box; margin: 0 }
body { background: var(--background); color: var(--text); font: 500 1rem/1.4 Figtree, system-ui, sans-serif; overflow-wrap: anywhere }
h1 { font: 700 min(2rem, 11vw)/1.125 'Bricolage Grotesque', system-ui, sans-serif }
a { color: var(--primary); font-weight: 700 }
:focus-visible { outline: 3px solid var(--primary); outline-offset: 2px }
main { position: relative; display: grid; grid-template-columns: minmax(0, 1fr); gap: ${spacing.md}px; max-width: 640px; margin: 0 auto; padding: ${spacing.xxl}px ${spacing.lg}px; border-radius: ${radii.sheet}px; background: var(--background) }
.banner { display: block; width: 100%; max-width: 640px; height: min(81vw, 440px); margin: 0 auto -${radii.sheet}px; object-fit: cover; object-position: 50% 100% }
.card { display: grid; grid-template-columns: minmax(0, 1fr); gap: ${spacing.md}px; padding: ${spacing.lg}px; border: 1px solid var(--outline); border-radius: ${radii.card}px; background: var(--surface) }
.muted { color: var(--textMuted) }
.button { display: grid; place-items: center; width: 100%; min-height: 52px; padding: ${spacing.sm}px ${spacing.lg}px; border: 0; border-radius: ${radii.button}px; background: var(--primary); color: var(--onPrimary); font: inherit; font-weight: 700; text-decoration: none; cursor: pointer }
.button:active { opacity: .7 }
.notice { padding: ${spacing.md}px ${spacing.lg}px; border-radius: ${radii.field}px; background: var(--warningContainer); color: var(--warning); font-weight: 700 }
.notice.error { background: var(--errorContainer); color: var(--error) }
.notice.success { background: var(--primaryContainer); color: var(--primary) }
.field { display: grid; gap: 6px; font-size: .875rem; font-weight: 700; color: var(--textMuted) }
.field :is(input, textarea, select) { width: 100%; min-height: 48px; padding: ${spacing.md}px; border: 1.5px solid var(--outline); border-radius: ${radii.field}px; background: var(--background); color: var(--text); font: 500 1rem/1.4 Figtree, system-ui, sans-serif }
.field ::placeholder { color: var(--textMuted); opacity: 1 }
.field [aria-invalid=true] { border-color: var(--error) }
.field .error { color: var(--error) }
@media (min-width: 700px) { .banner { margin: ${spacing.xxl}px auto 0; border-radius: ${radii.sheet}px; max-width: 608px; height: 360px; object-position: 50% 85% } }
`;
