import { resolve } from 'node:path';
import { z } from 'zod';
import { OperatorError } from '../errors/operator-error';

export const isLoopback = (host: string) => /^(127(\.\d+){3}|\[?::1\]?|localhost)$/i.test(host);

const number = z.coerce.number({ error: 'Expected a number, without a unit or commas' });

const environmentSchema = z
  .object({
    NODE_ENV: z.string().default('development'),
    HOST: z.string().default('127.0.0.1'),
    PORT: number.int().min(0).max(65_535).default(3000),
    DATA_DIR: z
      .string()
      .default('data')
      .transform((folder) => resolve(folder)),
    DATABASE_URL: z
      .url({
        protocol: /^postgres(ql)?$/,
        error: 'Expected postgres://user:password@host/database',
      })
      .optional(),
    /** How long a request waits for one query on PostgreSQL. 0 is without limit. */
    DATABASE_TIMEOUT_SECONDS: number.min(0).max(3600).default(30),
    SMTP_URL: z
      .url({
        protocol: /^smtps?$/,
        error: 'Expected smtp://host:port or smtps://user:password@host',
      })
      .optional(),
    MAIL_FROM: z.string().default('Caravan Load <no-reply@localhost>'),
    /** With a bucket, photos go to an S3-compatible store instead of DATA_DIR. */
    S3_BUCKET: z.string().optional(),
    S3_ENDPOINT: z.url({ protocol: /^https?$/, error: 'Expected https://host' }).optional(),
    S3_REGION: z.string().default('eu-central-1'),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
    PHOTO_QUOTA_MB: number.positive().default(2048),
    /** How many proxies stand in front, whose X-Forwarded-For entries are believed. */
    TRUSTED_PROXIES: number.int().min(0).max(5).default(0),
    /** Where the browser preview sends crash reports. The phone app has it built in. */
    CARAVAN_SENTRY_DSN: z
      .url({ protocol: /^https?$/, error: 'Expected https://key@host/project' })
      .optional(),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
  })
  .superRefine((env, context) => {
    const refuse = (name: string, message: string) =>
      context.addIssue({ code: 'custom', path: [name], message });
    if (env.NODE_ENV === 'production') {
      if (!env.DATABASE_URL) refuse('DATABASE_URL', 'Production needs PostgreSQL');
      if (!env.SMTP_URL) refuse('SMTP_URL', 'Production needs a mail server');
    }
    const s3 = ['S3_BUCKET', 'S3_ENDPOINT', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'] as const;
    if (s3.some((name) => env[name])) {
      for (const name of s3) if (!env[name]) refuse(name, 'An S3 store needs this setting too');
    }
    if (!env.SMTP_URL && !isLoopback(env.HOST)) {
      refuse('HOST', 'Without SMTP_URL codes are printed, so the server listens on loopback only');
    }
  });

export type Config = Readonly<z.output<typeof environmentSchema>>;

/** The injection token for `Config`. */
export const CONFIG = Symbol('Config');

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  // An empty line such as `SMTP_URL=` in an .env file means "not set".
  const given = Object.entries(environment).flatMap(([name, value]) =>
    value?.trim() ? [[name, value.trim()] as const] : [],
  );
  const parsed = environmentSchema.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    throw new OperatorError(`The configuration is not valid:\n${z.prettifyError(parsed.error)}`);
  }
  return parsed.data;
}
