import {existsSync} from 'node:fs';
import path from 'node:path';
import {bankAgreementSchema} from '@al-corriente/contract';
import {z} from 'zod';

const LOOPBACK_HOST = /^(localhost|127(\.\d+){3}|\[::1\])$/;

function isHttpsOrLoopback(address: string): boolean {
  const {protocol, hostname} = new URL(address);
  return protocol === 'https:' || LOOPBACK_HOST.test(hostname);
}

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', {timeZone}));
  } catch {
    return false;
  }
}

const proxy = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

function isProxyList(list: string): boolean {
  return list
    .split(',')
    .map(entry => entry.trim())
    .every(entry => proxy.safeParse(entry).success && !entry.endsWith('/0'));
}

const secureUrl = z
  .url({protocol: /^https?$/, abort: true})
  .refine(isHttpsOrLoopback, 'must be HTTPS unless it is loopback')
  .regex(/^[^?#]+$/, 'must hold no ? or #')
  .transform(address => address.replace(/\/+$/, ''));

const wholeNumber = z
  .string()
  .regex(/^\d+$/, 'must be a whole number')
  .transform(Number);

const json = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('must be JSON');
    return z.NEVER;
  }
});

export const toolSettingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  TIME_ZONE: z
    .string()
    .refine(isTimeZone, 'must be a time zone such as America/Mexico_City')
    .default('America/Mexico_City'),
});

export const serverSettingsSchema = toolSettingsSchema.extend({
  PUBLIC_URL: secureUrl,
  CARD_PROCESSOR_URL: secureUrl,
  CARD_PROCESSOR_KEY: z
    .string()
    .regex(/^[!-~]+$/, 'must be ASCII, with no spaces'),
  BANK_AGREEMENTS: json.pipe(z.array(bankAgreementSchema).min(1)),
  HOST: z.string().min(1).default('127.0.0.1'),
  // 0 takes any free port, which the log then names.
  PORT: wholeNumber.pipe(z.int().max(65535)).default(4000),
  TRUST_PROXY: z
    .string()
    .refine(
      isProxyList,
      'must list addresses, CIDR ranges or "loopback", with commas between',
    )
    .default('loopback'),
  RATE_LIMIT_PER_MINUTE: wholeNumber.pipe(z.int().positive()).default(300),
  SWEEP_SECONDS: z.coerce.number().positive().max(3600).default(30),
});
export type Settings = z.infer<typeof serverSettingsSchema>;

/** The process's environment, with server/.env filling in what it lacks. */
export function loadEnvironment(): NodeJS.ProcessEnv {
  const file = path.join(__dirname, '../.env');
  if (existsSync(file)) {
    process.loadEnvFile(file);
  }
  return process.env;
}

export function readSettings<Parsed>(
  schema: z.ZodType<Parsed>,
  environment: NodeJS.ProcessEnv,
): Parsed {
  const result = schema.safeParse(environment, {
    error: issue => (issue.input === undefined ? 'is required' : undefined),
  });
  if (!result.success) {
    const faults = result.error.issues.map(
      issue => `Setting ${issue.path.join('.')}: ${issue.message}`,
    );
    throw new Error(faults.join('\n'));
  }
  return result.data;
}
