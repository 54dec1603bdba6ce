import { accessSync, constants, readFileSync } from 'node:fs';
import { isIP } from 'node:net';
import { createSecureContext } from 'node:tls';
import { z } from 'zod';
import { iceServer } from '@staff-messaging/contract/calls';
import { httpUrl } from '@staff-messaging/contract/common';

const ADMIN_TOKEN_CHARS = 24;
const SIGNING_KEY_CHARS = 32;

const wholeNumber = (min: number, max: number): z.ZodType<number> => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
};
const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'must list IP addresses or ranges',
});

function succeeds(attempt: () => unknown): boolean {
  try {
    attempt();
    return true;
  } catch {
    return false;
  }
}

const readableFile = z.string().refine((path) => succeeds(() => accessSync(path, constants.R_OK)), {
  error: 'must be a file that this user can read',
  abort: true,
});

const iceServers = z.string().transform((json, context) => {
  try {
    return z.array(iceServer).parse(JSON.parse(json));
  } catch {
    context.addIssue('must be a JSON list of {urls, username?, credential?}');
    return z.NEVER;
  }
});

export function isLoopback(host: string): boolean {
  return ['localhost', '::1', '[::1]'].includes(host) || (isIP(host) === 4 && host.startsWith('127.'));
}

const schema = z
  .object({
    PORT: wholeNumber(0, 65_535).default(4000),
    HOST: z.string().default('127.0.0.1'),
    PUBLIC_URL: httpUrl.optional(),
    DATA_DIR: z.string().default('data'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
      .optional(),
    S3_URL: z
      .url({ protocol: /^https?$/, error: "must be the bucket's http:// or https:// address" })
      .optional(),
    S3_REGION: z.string().default('us-east-1'),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
    UPLOAD_MB_PER_DAY: wholeNumber(1, 1_000_000).default(2048),
    ADMIN_TOKEN: z.string().optional(),
    SIGNING_KEY: z.string().min(SIGNING_KEY_CHARS, `needs ${SIGNING_KEY_CHARS} characters`).optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }).optional(),
    MAIL_FROM: z.string().optional(),
    CUSTOMER_SERVICE_URL: httpUrl.optional(),
    TLS_CERT_FILE: readableFile.optional(),
    TLS_KEY_FILE: readableFile.optional(),
    TLS_PROXY: z
      .string()
      .transform((list) => list.split(',').map((entry) => entry.trim()))
      .pipe(z.array(proxyAddress))
      .optional(),
    ICE_SERVERS: iceServers.default([]),
    ACCESS_TOKEN_SECONDS: wholeNumber(1, 3600).default(900),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  })
  .refine((set) => Boolean(set.TLS_CERT_FILE) === Boolean(set.TLS_KEY_FILE), {
    path: ['TLS_KEY_FILE'],
    error: 'goes together with TLS_CERT_FILE',
  })
  .refine(
    ({ TLS_CERT_FILE: cert, TLS_KEY_FILE: key }) =>
      !cert ||
      !key ||
      succeeds(() => createSecureContext({ cert: readFileSync(cert), key: readFileSync(key) })),
    {
      path: ['TLS_CERT_FILE'],
      error: 'must be a PEM certificate whose key, with no passphrase, is in TLS_KEY_FILE',
    },
  )
  .refine((set) => !set.SMTP_URL || set.MAIL_FROM?.includes('@'), {
    path: ['MAIL_FROM'],
    error: 'must be the address that SMTP_URL sends from',
  })
  .refine((set) => new Set([!set.S3_URL, !set.S3_ACCESS_KEY_ID, !set.S3_SECRET_ACCESS_KEY]).size === 1, {
    path: ['S3_URL'],
    error: 'goes together with S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY',
  })
  .refine((set) => isLoopback(set.HOST) || set.TLS_CERT_FILE || set.TLS_PROXY, {
    path: ['HOST'],
    error: 'beyond loopback needs TLS_CERT_FILE and TLS_KEY_FILE, or the address of a TLS proxy in TLS_PROXY',
  })
  .refine(
    ({ ADMIN_TOKEN, HOST, TLS_PROXY }) =>
      ADMIN_TOKEN === undefined ||
      ADMIN_TOKEN.length >= ADMIN_TOKEN_CHARS ||
      (isLoopback(HOST) && !TLS_PROXY),
    {
      path: ['ADMIN_TOKEN'],
      error: `needs ${ADMIN_TOKEN_CHARS} characters on a server that others can reach`,
    },
  );
export type Settings = z.infer<typeof schema>;

/** An empty variable counts as unset. A refusal never repeats the value, which may be a secret. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const result = schema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (result.success) return result.data;
  throw new Error(
    result.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`).join('; '),
  );
}
