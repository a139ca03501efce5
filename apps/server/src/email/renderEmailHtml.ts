import { html, renderDocument, type Html } from '@dog-walker/design/html.ts';
import { colorsByScheme, radii, spacing } from '@dog-walker/design/tokens.ts';

interface EmailContent {
  senderName: string;
  heading: string;
  body: Html;
  footer: string;
}

const colors = colorsByScheme.light;

// Mail clients ignore style sheets and web fonts, so styles are inline and the font has fallbacks.
const styles = {
  page: `margin:0;padding:${spacing.xxl}px ${spacing.lg}px;background:${colors.background};color:${colors.text};font:500 16px/24px Figtree,-apple-system,Segoe UI,Roboto,Helvetica,Arial,sans-serif;overflow-wrap:anywhere`,
  column: 'max-width:520px;margin:0 auto',
  header: `padding:${spacing.xl}px ${spacing.xxl}px;background:${colors.hero};color:${colors.onHero};border-radius:${radii.card}px ${radii.card}px 0 0;border-bottom:4px solid ${colors.accent};font-size:18px;font-weight:700`,
  card: `padding:${spacing.xxl}px;background:${colors.surface};border:1px solid ${colors.outline};border-top:0;border-radius:0 0 ${radii.card}px ${radii.card}px`,
  heading: 'margin:0;font-size:24px;line-height:30px',
  footer: `padding:0 ${spacing.xxl}px;color:${colors.textMuted};font-size:13px;line-height:18px`,
};

/** The layout of every email that the server sends. */
export function renderEmailHtml({ senderName, heading, body, footer }: EmailContent): string {
  return renderDocument(html`
    <head>
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>${heading}</title>
    </head>
    <body style=${styles.page}>
      <div style=${styles.column}>
        <div style=${styles.header}>${senderName}</div>
        <div style=${styles.card}>
          <h1 style=${styles.heading}>${heading}</h1>
          ${body}
        </div>
        <p style=${styles.footer}>${footer}</p>
      </div>
    </body>
  `);
}
