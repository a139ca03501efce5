import { pickBy } from 'es-toolkit';
import { z } from 'zod';
import { storeVariables } from './adapters/stores/storeVariables.ts';
import { stripeVariables } from './adapters/stripe/stripeVariables.ts';

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.email('must be an email address'),
  MASTER_KEY: z.string().regex(/^[0-9a-f]{64}$/i, 'must be 64 hexadecimal characters (openssl rand -hex 32)'),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an https:// URL' }).transform((url) => new URL(url).origin),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
  TRUST_PROXY: z.string().optional(),
  STORAGE_DIRECTORY: z.string().default('storage'),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: z.url('must be a URL').optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  ...stripeVariables,
  ...storeVariables,
});

export type Configuration = z.infer<typeof environmentSchema>;

/** Throws an error that names each missing or invalid variable, and never includes a value. */
export function readConfiguration(environment: Record<string, string | undefined>): Configuration {
  const definedVariables = pickBy(environment, Boolean);
  const result = environmentSchema.safeParse(definedVariables);
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return name in definedVariables ? `${name}: ${issue.message}` : `${name} is not set`;
  });
  throw new Error(`Invalid configuration: ${problems.join('; ')}`);
}
