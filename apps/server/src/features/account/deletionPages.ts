import { html, type Html } from '@dog-walker/design/html.ts';
import { spacing } from '@dog-walker/design/tokens.ts';
import { SIGN_IN_CODE_LIFETIME_MIN } from '@dog-walker/domain/api/auth.ts';
import { buildProductPage } from '../../pages/buildProductPage.ts';
import { renderField } from '../../pages/renderField.ts';
import { buildMessagePage, type Page } from '../../pages/sendPage.ts';

export const DELETION_PAGE_PATH = '/delete-account';
export const CONFIRMATION_PATH = '/delete-account/confirm';

const STYLES = `
h2 { font-size: 1rem }
section + section { padding-top: ${spacing.md}px; border-top: 1px solid var(--outline) }
.button.destructive { background: var(--error); color: var(--onError) }
.restart { justify-self: center; padding: ${spacing.md}px }
`;

function buildFormPage(title: string, content: Html): Page {
  return buildProductPage(title, content, STYLES);
}

export function buildEmailPage(email: string, error?: string): Page {
  const attributes = { type: 'email', autocomplete: 'email', required: true };
  return buildFormPage(
    'Delete your account',
    html`<p class="muted">Your clients, dogs, bookings, notes, photos and invoices are deleted for good.</p>
      <div class="card">
        <section>
          <h2>Export your records first</h2>
          <p class="muted">You may need them for tax. In the app, open Settings, then Import and export.</p>
        </section>
        <section>
          <h2>Cancel Autopilot separately</h2>
          <p class="muted">The App Store or Google Play keeps charging until you cancel it there.</p>
        </section>
      </div>
      <form class="card" method="post" action=${DELETION_PAGE_PATH}>
        ${renderField({ name: 'email', label: 'The email address you sign in with', value: email, error, attributes })}
        <button class="button">Email me a code</button>
      </form>`,
  );
}

export function buildCodePage(email: string, error?: string): Page {
  const attributes = { inputmode: 'numeric', autocomplete: 'one-time-code', required: true };
  return buildFormPage(
    'Check your email',
    html`<p class="muted">Enter the code we sent to ${email}. It works for ${SIGN_IN_CODE_LIFETIME_MIN} minutes.</p>
      <form class="card" method="post" action=${CONFIRMATION_PATH}>
        <input type="hidden" name="email" value=${email} />
        ${renderField({ name: 'code', label: 'Code from the email', error, attributes })}
        <p class="notice">Deleting your account can’t be undone.</p>
        <button class="button destructive">Delete my account</button>
      </form>
      <a class="restart" href=${DELETION_PAGE_PATH}>Start again</a>`,
  );
}

export function buildResultPage(email: string, wasDeleted: boolean): Page {
  return wasDeleted
    ? buildMessagePage(
        'Your account is deleted',
        'All your records and photos have gone. If you had Autopilot, cancel it in the App Store or Google Play.',
      )
    : buildMessagePage(
        'Nothing to delete',
        `There’s no account for ${email}. Perhaps you sign in with another address.`,
      );
}
