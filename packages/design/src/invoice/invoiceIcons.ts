import { html, type Html } from '../html.ts';

// Lucide's drawings, as in the app.

function renderIcon(shapes: Html): Html {
  return html`<svg
    aria-hidden="true"
    viewBox="0 0 24 24"
    fill="none"
    stroke="currentColor"
    stroke-width="2"
    stroke-linecap="round"
    stroke-linejoin="round"
  >
    ${shapes}
  </svg>`;
}

export const pawPrintIcon: Html = renderIcon(html`
  <circle cx="11" cy="4" r="2" />
  <circle cx="18" cy="8" r="2" />
  <circle cx="20" cy="16" r="2" />
  <path d="M9 10a5 5 0 0 1 5 5v3.5a3.5 3.5 0 0 1-6.84 1.045q-.64-2.065-2.7-2.705A3.5 3.5 0 0 1 5.5 10Z" />
`);

export const creditCardIcon: Html = renderIcon(html`
  <rect width="20" height="14" x="2" y="5" rx="2" />
  <path d="M2 10h20M6 14h2" />
`);
