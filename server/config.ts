import { z } from 'zod';
import { normalizePhone } from '@/domain/phone';

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' });

function createIntegerSchema(min: number, max: number) {
  const error = `must be an integer from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
}

const rateLimitSchema = createIntegerSchema(1, 1_000_000_000);

const databaseSettingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
});

const settingsSchema = databaseSettingsSchema
  .extend({
    PUBLIC_URL: httpUrlSchema,
    SUPPORT_PHONE: z.string().transform(normalizePhone).pipe(z.string('must have 10 to 15 digits')),
    SMS_GATEWAY_URL: httpUrlSchema.refine(
      (url) => url.includes('{to}') && url.includes('{text}'),
      'must contain {to} and {text}',
    ),
    HOST: z.string().default('0.0.0.0'),
    PORT: createIntegerSchema(0, 65_535).default(3000),
    OPERATOR_NAME: z.string().default('Kareta'),
    VALHALLA_URL: httpUrlSchema.optional(),
    MAP_STYLE_URL: httpUrlSchema.optional(),
    CORS_ORIGINS: z
      .string()
      .transform((list) => list.split(',').map((origin) => origin.trim()))
      .pipe(z.array(httpUrlSchema))
      .default([]),
    TRUSTED_PROXY_COUNT: createIntegerSchema(0, 10).default(0),
    METRICS_TOKEN: z.string().min(16, 'must have at least 16 characters').optional(),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    DATABASE_POOL_SIZE: createIntegerSchema(3, 500).default(10),
    SMS_TIMEOUT_MS: createIntegerSchema(1, 60_000).default(8000),
    RATE_LIMIT_PER_USER: rateLimitSchema.default(6000),
    RATE_LIMIT_PER_ADDRESS: rateLimitSchema.default(12_000),
    CODE_LIMIT_PER_PHONE: rateLimitSchema.default(5),
    CODE_LIMIT_PER_ADDRESS: rateLimitSchema.default(500),
  })
  .transform((settings) => ({
    databaseUrl: settings.DATABASE_URL,
    publicUrl: settings.PUBLIC_URL.replace(/\/+$/, ''),
    supportPhone: settings.SUPPORT_PHONE,
    smsGatewayUrl: settings.SMS_GATEWAY_URL,
    host: settings.HOST,
    port: settings.PORT,
    operatorName: settings.OPERATOR_NAME,
    valhallaUrl: settings.VALHALLA_URL,
    mapStyleUrl: settings.MAP_STYLE_URL,
    corsOrigins: settings.CORS_ORIGINS.map((url) => new URL(url).origin),
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    metricsToken: settings.METRICS_TOKEN,
    logLevel: settings.LOG_LEVEL,
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    smsTimeoutMs: settings.SMS_TIMEOUT_MS,
    rateLimitPerUser: settings.RATE_LIMIT_PER_USER,
    rateLimitPerAddress: settings.RATE_LIMIT_PER_ADDRESS,
    codeLimitPerPhone: settings.CODE_LIMIT_PER_PHONE,
    codeLimitPerAddress: settings.CODE_LIMIT_PER_ADDRESS,
  }));

export type Config = z.output<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

/** Throws an error that names every missing or invalid setting, and never repeats a value. */
function parseSettings<Schema extends z.ZodType>(schema: Schema, environment: Environment): z.output<Schema> {
  const values = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = schema.safeParse(values);
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return `  ${name}: ${values[name] === undefined ? 'is not set' : issue.message}`;
  });
  throw new Error(['Invalid settings (see docs/production.md):', ...problems].join('\n'));
}

export function loadConfig(environment: Environment): Config {
  return parseSettings(settingsSchema, environment);
}

export function loadDatabaseUrl(environment: Environment): string {
  return parseSettings(databaseSettingsSchema, environment).DATABASE_URL;
}
