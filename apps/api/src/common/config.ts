import { z } from 'zod';

const portSchema = z.coerce.number().int().min(0).max(65_535);
const countSchema = z.coerce.number().int().min(0).max(1_000_000_000);
const dltIdSchema = z.string().regex(/^\d+$/, 'expected digits only').optional();

const proxySchema = z.union(
  [z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'expected "loopback", an IP address or a CIDR range',
);
const proxyListSchema = z
  .string()
  .transform((list) => list.trim().split(/[\s,]+/))
  .pipe(z.array(proxySchema));

const databaseConfigSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'expected postgres://user:password@host:port/database'),
});

const configSchema = databaseConfigSchema.extend({
  AUTH_SECRET: z.string().min(32, 'expected at least 32 characters'),
  SMS_GATEWAY_URL: z.url({ protocol: /^https?$/, error: "expected Kannel's http(s) sendsms URL" }),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  TRUSTED_PROXIES: proxyListSchema.default(['loopback']),
  DATABASE_POOL_SIZE: countSchema.min(2).default(10),
  REDIS_URL: z.url({ protocol: /^rediss?$/, error: 'expected redis://host:port' }).optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  SMS_LIMIT_PER_IP_PER_HOUR: countSchema.min(1).default(500),
  SMS_SIGN_IN_LIMIT_PER_DAY: countSchema.default(20_000),
  SMS_TRIP_LIMIT_PER_DAY: countSchema.default(10_000),
  SMS_DLT_ENTITY_ID: dltIdSchema,
  SMS_DLT_TEMPLATE_ID_SIGN_IN: dltIdSchema,
  SMS_DLT_TEMPLATE_ID_ARRIVED: dltIdSchema,
  SMS_DLT_TEMPLATE_ID_CANCELLED: dltIdSchema,
  SUPPORT_PHONE: z
    .string()
    .regex(/^\+?[\d ()-]{3,20}$/, 'expected a phone number')
    .optional(),
  PAYMENT_INSTRUCTIONS: z.string().max(500).optional(),
});

export type Config = z.infer<typeof configSchema>;
export const CONFIG = Symbol('Config');

type Environment = Record<string, string | undefined>;

/** An error that the operator can fix. Entry points print its message without a stack trace. */
export class StartupError extends Error {
  override readonly name = 'StartupError';
}

function parseSettings<Settings>(schema: z.ZodType<Settings>, environment: Environment): Settings {
  // `NAME=` in an environment file means that the setting is unset.
  const settings = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(settings);
  if (result.success) return result.data;

  const lines = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return name in settings ? `setting ${name} is invalid: ${issue.message}` : `setting ${name} is required`;
  });
  throw new StartupError(lines.join('\n'));
}

export function parseConfig(environment: Environment): Config {
  return parseSettings(configSchema, environment);
}

/** For commands that need no setting but DATABASE_URL. */
export function parseDatabaseUrl(environment: Environment): string {
  return parseSettings(databaseConfigSchema, environment).DATABASE_URL;
}
