import { BlockList, isIP } from 'node:net';
import { resolve } from 'node:path';
import { z } from 'zod';
import type { DatabaseTarget } from '../platform/database';
import { OperatorError } from '../platform/operator-error';

const loopback = new BlockList();
loopback.addSubnet('127.0.0.0', 8);
loopback.addAddress('::1', 'ipv6');

export function isLoopback(host: string): boolean {
  const address = host.replace(/^\[(.*)\]$/, '$1');
  return host === 'localhost' || loopback.check(address, isIP(address) === 6 ? 'ipv6' : 'ipv4');
}

const wholeNumber = (max: number) => {
  const message = `must be a whole number from 0 to ${max}`;
  return z.string().regex(/^\d+$/, message).transform(Number).pipe(z.number().max(max, message));
};

const addressOrRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const gatewayUrl = z.string().refine(text => {
  if (!URL.canParse(text)) return false;
  const { protocol, hostname, username, password } = new URL(text);
  const encrypted = protocol === 'https:' || (protocol === 'http:' && isLoopback(hostname));
  return encrypted && !username && !password;
}, 'must be an https:// address (http:// only on loopback), with no password in it');

export const masterKeyText = z
  .string()
  .regex(/^[0-9a-f]{64}$/i, 'must be 64 hexadecimal digits, as from `openssl rand -hex 32`');

const settings = z
  .object({
    PORT: wholeNumber(65535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string().default('data'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database')
      .optional(),
    MASTER_KEY: masterKeyText.optional(),
    TLS_CERT_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    TRUST_PROXY: z
      .string()
      .transform(list => list.split(/[\s,]+/).filter(Boolean))
      .refine(
        list => list.length > 0 && list.every(item => addressOrRange.safeParse(item).success),
        "must list the proxy's addresses or ranges, such as 127.0.0.1,10.0.0.0/8",
      )
      .optional(),
    ALLOW_PLAIN_HTTP: z.stringbool('must be true or false').default(false),
    SMS_GATEWAY_URL: gatewayUrl.optional(),
    SMS_GATEWAY_TOKEN: z
      .string()
      .regex(/^[!-~]+$/, 'must be printable ASCII with no spaces')
      .optional(),
    SMS_DAILY_CAP: wholeNumber(10_000_000).optional(),
    LOG_LEVEL: z
      .enum(['silent', 'error', 'warn', 'info'], 'must be silent, error, warn or info')
      .default('warn'),
  })
  .refine(env => !env.TLS_CERT_FILE === !env.TLS_KEY_FILE, {
    path: ['TLS_CERT_FILE'],
    message: 'and TLS_KEY_FILE must be set together',
  })
  .refine(env => env.SMS_GATEWAY_URL || !env.SMS_GATEWAY_TOKEN, {
    path: ['SMS_GATEWAY_TOKEN'],
    message: 'is set without SMS_GATEWAY_URL',
  });

export type Config = ReturnType<typeof readConfig>;

/** Reports every bad setting at once, and never repeats a value, since some are secrets. */
export function readConfig(environment: NodeJS.ProcessEnv = process.env) {
  const given = Object.entries(environment).map(([name, text]) => [
    name,
    text?.trim() || undefined,
  ]);
  const { data: env, error } = settings.safeParse(Object.fromEntries(given));
  if (error) {
    const lines = error.issues.map(issue => `${issue.path.join('.')} ${issue.message}.`);
    throw new OperatorError(lines.join('\n'));
  }

  const dataDir = resolve(env.DATA_DIR);
  const database: DatabaseTarget = env.DATABASE_URL ? { url: env.DATABASE_URL } : { dataDir };
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir,
    database,
    masterKey: env.MASTER_KEY?.toLowerCase(),
    tls:
      env.TLS_CERT_FILE && env.TLS_KEY_FILE
        ? { certFile: env.TLS_CERT_FILE, keyFile: env.TLS_KEY_FILE }
        : undefined,
    trustedProxies: env.TRUST_PROXY,
    allowPlainHttp: env.ALLOW_PLAIN_HTTP,
    smsGateway: env.SMS_GATEWAY_URL
      ? { url: env.SMS_GATEWAY_URL, token: env.SMS_GATEWAY_TOKEN }
      : undefined,
    routineSmsDailyCap: env.SMS_DAILY_CAP,
    logLevel: env.LOG_LEVEL,
  };
}
