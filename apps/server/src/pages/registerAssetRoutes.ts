import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { ILLUSTRATION_SVG } from '@dog-walker/design/illustration.ts';
import type { Server } from '../http/Server.ts';

const fontModules = {
  'figtree-500': '@fontsource/figtree/files/figtree-latin-500-normal.woff2',
  'figtree-700': '@fontsource/figtree/files/figtree-latin-700-normal.woff2',
  'bricolage-700': '@fontsource/bricolage-grotesque/files/bricolage-grotesque-latin-700-normal.woff2',
};

/** Serves the fonts and the illustration of the public pages under `/assets/`. */
export function registerAssetRoutes(server: Server): void {
  function serveAsset(fileName: string, contentType: string, content: Buffer | string): void {
    server.get(`/assets/${fileName}`, { schema: { hide: true } }, (_request, reply) =>
      reply.type(contentType).header('cache-control', 'public, max-age=604800').send(content),
    );
  }

  serveAsset('illustration.svg', 'image/svg+xml', ILLUSTRATION_SVG);
  for (const [name, modulePath] of Object.entries(fontModules)) {
    serveAsset(`${name}.woff2`, 'font/woff2', readFileSync(createRequire(import.meta.url).resolve(modulePath)));
  }
}
