import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { fastify } from 'fastify';
import { repositoryDirectory, runExpoCli } from '../runExpoCli.ts';
import createTemplateDatabase from '../templateDatabase.ts';

/** Exports the preview and serves it for the whole run. */
export default async function setUpBrowserTests() {
  const dropTemplateDatabase = await createTemplateDatabase();
  const outputDirectory = join(repositoryDirectory, '.cache/preview');
  await runExpoCli('dev/preview', ['export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory]);

  const previewServer = fastify().register(fastifyStatic, { root: outputDirectory });
  process.env.PREVIEW_URL = await previewServer.listen({ host: '127.0.0.1', port: 0 });
  return () => Promise.all([previewServer.close(), dropTemplateDatabase()]);
}
