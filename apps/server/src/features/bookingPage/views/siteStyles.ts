import { radii, spacing } from '@dog-walker/design/tokens.ts';

export const SITE_STYLES = `
body { display: flex; flex-direction: column; min-height: 100dvh }
h2 { font: 700 1.375rem/1.27 'Bricolage Grotesque', system-ui, sans-serif }
fieldset { min-width: 0; padding: 0; border: 0 }
.masthead, main { width: 100%; max-width: 640px; margin: 0 auto }
.masthead .banner { max-width: none; height: min(81vw, 440px); margin: 0 0 -${radii.sheet}px; border-radius: 0; object-position: 50% 100% }
.introduction { position: relative; display: grid; justify-items: start; gap: 6px; padding: ${spacing.xl}px ${spacing.lg}px 0; border-radius: ${radii.sheet}px ${radii.sheet}px 0 0; background: var(--background); white-space: pre-line }
.licence { padding: ${spacing.xs}px 10px; border-radius: ${radii.field}px; background: var(--primaryContainer); color: var(--primary); font-size: .8125rem; font-weight: 700 }
main { display: flex; flex: 1; flex-direction: column; padding: ${spacing.lg}px ${spacing.lg}px 0 }
main a:active { opacity: .7 }
.caption { color: var(--textMuted); font-size: .8125rem }
.section { display: flex; flex-wrap: wrap; align-items: center; gap: 0 ${spacing.lg}px; min-height: 44px; margin: -${spacing.xs}px 0 -${spacing.md}px; padding: 0 ${spacing.xs}px; font-size: .875rem }
.section h2 { flex: 1 1 5rem; color: var(--textMuted); font: inherit; font-weight: 700 }
.section a, .summary a { display: grid; flex: none; place-items: center; min-height: 44px; text-decoration: none }
.services { display: flex; flex-wrap: wrap; gap: 2px; padding: 3px; border-radius: ${radii.button}px; background: var(--surfaceVariant) }
.services a { display: grid; flex: 1 1 auto; align-content: center; min-height: 48px; padding: ${spacing.xs}px; border-radius: 13px; color: var(--textMuted); font-size: .875rem; line-height: 1.25; text-align: center; text-decoration: none }
.services [aria-current] { background: var(--surface); color: var(--text); box-shadow: 0 1px 3px #0003 }
small { font-size: .8125rem; font-weight: 500 }
.days { display: grid; grid-template-columns: repeat(auto-fit, minmax(2.625rem, 1fr)); gap: 5px }
.days:has(> :nth-child(6)) small { font-size: .6875rem }
.month { display: grid; grid-template-columns: repeat(7, minmax(0, 1fr)); gap: ${spacing.xs}px; text-align: center }
.month h3 { grid-column: 1 / -1; padding: ${spacing.xs}px; font-size: 1rem; text-align: left }
.day { display: grid; place-content: center; min-height: 44px; padding: ${spacing.sm}px 0; border: 1px solid var(--outline); border-radius: ${radii.field}px; color: var(--textMuted); line-height: 1.25; text-align: center; text-decoration: none; white-space: nowrap }
.day b { font-size: 1.375rem }
a.day { background: var(--surface); color: var(--text) }
.month a.day { border-color: transparent; background: var(--primaryContainer); color: var(--primary) }
.month s.day { border-color: transparent; text-decoration: line-through }
main .day[aria-current] { border-color: var(--primary); background: var(--primary); color: var(--onPrimary); font-weight: 700 }
.times { display: grid; grid-template-columns: repeat(auto-fill, minmax(5.5rem, 1fr)); gap: ${spacing.sm}px }
.times.dated { grid-template-columns: repeat(auto-fill, minmax(8.5rem, 1fr)); font-size: .875rem }
.times label { position: relative; display: grid; place-items: center; min-height: 48px; border: 1px solid transparent; border-radius: ${radii.button}px; background: var(--primaryContainer); color: var(--primary); font-weight: 700; font-variant-numeric: tabular-nums }
.times input { position: absolute; inset: 0; width: 100%; height: 100%; border-radius: inherit; appearance: none; cursor: pointer }
.times label:has(:checked) { background: var(--primary); color: var(--onPrimary) }
.empty { justify-items: center; gap: ${spacing.sm}px; padding: ${spacing.xxl}px ${spacing.lg}px; text-align: center }
.empty:last-child { margin-bottom: ${spacing.lg}px }
.empty svg { box-sizing: content-box; padding: ${spacing.md}px; border-radius: ${radii.button}px; background: var(--primaryContainer); color: var(--primary) }
.summary { display: flex; flex-wrap: wrap; align-items: center; gap: 0 ${spacing.md}px; padding: ${spacing.lg}px; border-radius: ${radii.hero}px; background: var(--hero); color: var(--onHero) }
.summary div { display: grid; flex: 1 1 10rem; gap: 2px }
.summary small { color: var(--onHeroMuted) }
.summary a { color: var(--accent); font-size: .875rem; outline-color: var(--accent) }
.pair { display: grid; grid-template-columns: repeat(auto-fit, minmax(max(7rem, 40%), 1fr)); align-items: start; gap: ${spacing.md}px ${spacing.sm}px }
textarea { resize: vertical }
.pair .field select { appearance: none; background: linear-gradient(45deg, transparent 50%, currentColor 50%) right 20px center / 5px 5px no-repeat, linear-gradient(135deg, currentColor 50%, transparent 50%) right 15px center / 5px 5px no-repeat var(--background) }
.actions { display: grid; gap: ${spacing.sm}px; margin: auto -${spacing.lg}px 0; padding: ${spacing.md}px ${spacing.lg}px ${spacing.lg}px; text-align: center }
.actions.pinned { position: sticky; bottom: 0; border-top: 1px solid var(--outline); background: var(--surface) }
.button.tonal { background: var(--primaryContainer); color: var(--primary) }
@media (prefers-color-scheme: dark) { .services [aria-current] { background: var(--primary); color: var(--onPrimary) } }
@media (hover: hover) { main a.day:hover, .times label:hover { border-color: var(--primary) } }
@media (forced-colors: active) { [aria-current], .times label:has(:checked) { outline: 3px solid } }
@media (max-width: 359px) { h1 { font-size: 1.75rem } .days:has(> :nth-child(7)) { grid-template-columns: repeat(4, 1fr) } .services a, .services small { font-size: .75rem } .services a { padding: 2px } }
@media (max-height: 49.9em) { .masthead .banner { height: min(60vw, 380px) } .actions.pinned { position: static } }
@media (max-width: 899px) { .compact .banner { display: none } .compact h1 { font-size: 1.375rem } .compact p { display: none } }
@media (min-width: 900px) {
  body { display: grid; grid-template-columns: minmax(0, 440px) minmax(0, 520px); align-items: start; justify-content: center; gap: 48px; padding: 56px ${spacing.xxxl}px }
  .masthead { position: sticky; top: 56px }
  .masthead .banner { height: 380px; margin: 0; border-radius: ${radii.sheet}px }
  .introduction { gap: ${spacing.md}px; padding: ${spacing.xxl}px ${spacing.xs}px 0; font-size: 1.125rem }
  h1 { font-size: 2.5rem }
  main { padding: ${spacing.xxl}px ${spacing.xxl}px ${spacing.xs}px; border: 1px solid var(--outline); background: var(--surface); scroll-margin-top: 56px }
  .days a.day:not([aria-current]) { background: var(--primaryContainer); color: var(--primary) }
  .card { border: 0 }
  .card:not(.empty) { padding: 0 }
  .actions.pinned { position: static; border: 0; background: none }
}
`;
