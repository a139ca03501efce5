import { html, type Html } from '@dog-walker/design/html.ts';

const iconPaths = {
  check: 'M5 12.5l4.5 4.5L19 7.5',
  calendar: 'M8 3v4M16 3v4M4 11h16M6 5h12a2 2 0 0 1 2 2v12a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2z',
};

export interface StateCard {
  icon: keyof typeof iconPaths;
  title: string;
  message: string;
}

export function renderStateCard({ icon, title, message }: StateCard): Html {
  return html`<div class="card empty">
    <svg aria-hidden="true" width="28" height="28" viewBox="0 0 24 24" fill="none" stroke="currentColor">
      <path d=${iconPaths[icon]} stroke-width="2" stroke-linecap="round" stroke-linejoin="round" />
    </svg>
    <h2>${title}</h2>
    <p class="muted">${message}</p>
  </div>`;
}
