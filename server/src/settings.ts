import {existsSync} from 'node:fs';
import {resolve, sep} from 'node:path';
import {fileURLToPath} from 'node:url';
import {codeSchema} from '@audit/core';
import {z} from 'zod';

/** A fault in how the server was started. The operator sees its message as one line. */
export class OperatorError extends Error {}

const PORT_RULE = 'must be a whole number from 0 to 65535';
const RESERVE_RULE = 'must be a number of megabytes';
const pathSchema = z.string().transform(path => resolve(path));

const fileSchema = pathSchema.refine(path => existsSync(path), 'must name a file that exists');

function urlSchema(protocol: RegExp, example: string): z.ZodURL {
  return z.url({protocol, error: `must be a URL such as ${example}`});
}

const fieldsSchema = z.object({
  PORT: z.coerce
    .number(PORT_RULE)
    .int(PORT_RULE)
    .min(0, PORT_RULE)
    .max(65535, PORT_RULE)
    .default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: pathSchema
    .refine(
      path => !path.split(sep).includes('node_modules'),
      'must not be inside node_modules, where the next install would erase it',
    )
    .prefault('data'),
  WEB_DIR: pathSchema.prefault(
    fileURLToPath(
      new URL(import.meta.url.endsWith('.ts') ? '../../dist/web' : 'web', import.meta.url),
    ),
  ),
  DATABASE_URL: urlSchema(/^postgres(ql)?$/, 'postgres://user:password@host/database').optional(),
  S3_BUCKET_URL: urlSchema(/^https?$/, 'https://s3.example.org/bucket').optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  SMTP_URL: urlSchema(/^smtps?$/, 'smtps://user:password@mail.example.org').optional(),
  SMTP_FROM: z.string().optional(),
  TLS_CERT_FILE: fileSchema.optional(),
  TLS_KEY_FILE: fileSchema.optional(),
  TRUST_PROXY: z
    .string()
    .transform(list => list.split(',').map(entry => entry.trim()))
    .refine(
      list =>
        z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])).safeParse(list).success,
      'must list the addresses or ranges of the proxy, such as 127.0.0.1,10.0.0.0/8',
    )
    .optional(),
  TILE_URL: z
    .string()
    .regex(
      /^https?:\/\/(\{s\}\.)?[\w.-]+(:\d+)?\/(?=.*\{z\})(?=.*\{x\})(?=.*\{-?y\})\S+$/,
      'must be a template such as https://tiles.example.org/{z}/{x}/{y}.png',
    )
    .optional(),
  TILE_ATTRIBUTION: z.string().optional(),
  SIGN_UP_CODE: codeSchema.min(6, 'must have at least 6 letters or digits').optional(),
  DISK_RESERVE_MB: z.coerce.number(RESERVE_RULE).min(0, RESERVE_RULE).optional(),
  VISION_MODEL: z.string().default(''),
  LOG_LEVEL: z.enum(['silent', 'error', 'info'], 'must be silent, error or info').default('error'),
});

export type Settings = z.infer<typeof fieldsSchema>;
export const SETTING_NAMES = fieldsSchema.keyof().options;

const SET_TOGETHER: (keyof Settings)[][] = [
  ['S3_BUCKET_URL', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
  ['SMTP_URL', 'SMTP_FROM'],
  ['TLS_CERT_FILE', 'TLS_KEY_FILE'],
];

/** An empty variable counts as unset. Messages never repeat a value, since it may hold a password. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const parsed = fieldsSchema.safeParse(
    Object.fromEntries(SETTING_NAMES.map(name => [name, environment[name]?.trim() || undefined])),
  );
  if (!parsed.success) {
    const [issue] = parsed.error.issues;
    throw new OperatorError(`${String(issue?.path[0])} ${issue?.message}.`);
  }
  for (const names of SET_TOGETHER) {
    const given = names.find(name => parsed.data[name]);
    const missing = names.filter(name => !parsed.data[name]);
    if (given && missing.length > 0) {
      throw new OperatorError(`${given} also needs ${missing.join(' and ')}.`);
    }
  }
  return parsed.data;
}
