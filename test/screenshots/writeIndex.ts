import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { html, renderDocument } from '@dog-walker/design/html.ts';
import { repositoryDirectory } from '../support/runExpoCli.ts';

export const screenshotDirectory = join(repositoryDirectory, 'screenshots');

/** Writes index.html, with one row for each state. A file is named `<state>.<variant>.png`. */
export default async function writeIndex() {
  await mkdir(screenshotDirectory, { recursive: true });
  const fileNames = (await readdir(screenshotDirectory)).filter((name) => name.endsWith('.png')).sort();
  const rows = [...Map.groupBy(fileNames, (name) => name.split('.')[0])].map(
    ([state, names]) =>
      html`<h2>${state}</h2>
        <div style="display:flex;gap:16px;align-items:start">
          ${names.map((name) => html`<img srcset="${name} 2x" alt=${name} loading="lazy" />`)}
        </div>`,
  );
  const page = html`<title>Screenshots</title>
    <body style="font-family:sans-serif;background:#E2DDD0">
      ${rows}
    </body>`;
  await writeFile(join(screenshotDirectory, 'index.html'), renderDocument(page));
}
