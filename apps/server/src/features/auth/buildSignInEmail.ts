import { html } from '@dog-walker/design/html.ts';
import { PRODUCT_NAME } from '@dog-walker/design/productName.ts';
import { colorsByScheme, radii, spacing } from '@dog-walker/design/tokens.ts';
import { SIGN_IN_CODE_LIFETIME_MIN } from '@dog-walker/domain/api/auth.ts';
import type { Email } from '../../adapters/Mailer.ts';
import { renderEmailHtml } from '../../email/renderEmailHtml.ts';

const colors = colorsByScheme.light;
const CODE_STYLE = `padding:${spacing.lg}px;border-radius:${radii.field}px;background:${colors.primaryContainer};color:${colors.primary};font-size:36px;line-height:44px;font-weight:700;letter-spacing:8px;text-align:center`;

export function buildSignInEmail(to: string, code: string): Email {
  const instruction = `Enter this code in the app. It works once, for the next ${SIGN_IN_CODE_LIFETIME_MIN} minutes.`;
  const footer = 'If you didn’t ask for a code, you can ignore this email. Never share the code with anyone.';
  return {
    to,
    subject: `${code} is your ${PRODUCT_NAME} sign-in code`,
    text: `Your sign-in code is ${code}\n\n${instruction}\n\n${footer}`,
    html: renderEmailHtml({
      senderName: PRODUCT_NAME,
      heading: 'Your sign-in code',
      body: html`<p style=${CODE_STYLE}>${code}</p>
        <div>${instruction}</div>`,
      footer,
    }),
  };
}
