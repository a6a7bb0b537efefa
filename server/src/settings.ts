import { z } from 'zod';

export type Settings = {
  databaseUrl: string;
  appSecret: string;
  /** Where people reach the app, without a trailing slash. */
  publicUrl: string;
  /** The addresses of the proxies whose `X-Forwarded-For` is believed, separated by commas. */
  trustProxy?: string;
  /** The folder of the exported web app. */
  webRoot?: string;
  logLevel: string;
};

const required = (what: string) => z.string({ error: `is missing: set it to ${what}` }).trim();
const address = (what: string, protocol: RegExp) =>
  required(what).regex(protocol, `must be ${what}`);

export const DatabaseEnvironment = z.object({
  DATABASE_URL: address(
    'an address like postgres://user:password@host/fullside',
    /^postgres(ql)?:\/\//,
  ),
});

export const ServerEnvironment = DatabaseEnvironment.extend({
  SMTP_URL: address('an address like smtps://user:password@mail.example.com', /^smtps?:\/\/./),
  MAIL_FROM: required('the sender, like "Fullside <hello@example.com>"').includes(
    '@',
    'must hold an e-mail address',
  ),
  APP_SECRET: required('32 or more random characters').min(32, 'must be 32 or more characters'),
  PUBLIC_URL: address(
    'an origin like https://play.example.com',
    /^https?:\/\/[^/\s]+\/?$/,
  ).transform((url) => url.replace(/\/$/, '')),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  TRUST_PROXY: z.string().optional(),
});

/** Reads the environment, or ends the process with a line for each setting that is wrong. */
export function readEnvironment<Schema extends z.ZodType>(schema: Schema) {
  const read = schema.safeParse(process.env);
  if (read.success) return read.data;
  for (const issue of read.error.issues) console.error(`${issue.path.join('.')} ${issue.message}`);
  return process.exit(1);
}
