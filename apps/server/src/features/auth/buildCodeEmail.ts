import { html } from '@dog-walker/design/html.ts';
import { PRODUCT_NAME } from '@dog-walker/design/productName.ts';
import { colorsByScheme, radii, spacing } from '@dog-walker/design/tokens.ts';
import { SIGN_IN_CODE_LIFETIME_MIN } from '@dog-walker/domain/api/auth.ts';
import type { Email } from '../../adapters/Mailer.ts';
import { renderEmailHtml } from '../../email/renderEmailHtml.ts';
import type { CodePurpose } from './emailCodes.ts';

const colors = colorsByScheme.light;
const CODE_STYLE = `margin:${spacing.lg}px 0;padding:${spacing.lg}px 0;border-radius:${radii.field}px;background:${colors.primaryContainer};color:${colors.primary};font-size:34px;line-height:44px;font-weight:700;letter-spacing:6px;white-space:nowrap;text-align:center`;

const textsByPurpose: Record<CodePurpose, { codeName: string; action: string }> = {
  signIn: { codeName: 'sign-in code', action: 'Enter this code in the app.' },
  accountDeletion: {
    codeName: 'account deletion code',
    action: 'Entering this code deletes your account, with all your records and photos, for good.',
  },
};

export function buildCodeEmail(purpose: CodePurpose, to: string, code: string): Email {
  const { codeName, action } = textsByPurpose[purpose];
  const instruction = `${action} It works once, for the next ${SIGN_IN_CODE_LIFETIME_MIN} minutes.`;
  const footer = 'If you didn’t ask for a code, you can ignore this email. Never share the code with anyone.';
  return {
    to,
    subject: `${code} is your ${PRODUCT_NAME} ${codeName}`,
    text: `Your ${codeName} is ${code}\n\n${instruction}\n\n${footer}`,
    html: renderEmailHtml({
      senderName: PRODUCT_NAME,
      heading: `Your ${codeName}`,
      body: html`<p style=${CODE_STYLE}>${code}</p>
        <div>${instruction}</div>`,
      footer,
    }),
  };
}
