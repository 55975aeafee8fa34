import { compact, omitBy } from 'es-toolkit';
import { z } from 'zod';

const requiredSchema = z.string('must be set');
const listSchema = requiredSchema
  .transform((text) => compact(text.split(',').map((item) => item.trim())))
  .refine((items) => items.length > 0, 'must list at least one value');

export const databaseConfigSchema = z.object({
  DATABASE_URL: requiredSchema.regex(/^postgres(ql)?:\/\//, 'must start with postgres:// or postgresql://'),
});

export const serverConfigSchema = databaseConfigSchema
  .extend({
    SESSION_SECRET: requiredSchema.min(32, 'must have at least 32 characters'),
    GOOGLE_CLIENT_IDS: listSchema,
    APP_STORE_BUNDLE_ID: z.string().optional(),
    APP_STORE_APP_ID: z.coerce.number().int().positive().optional(),
    APP_STORE_ROOT_CERTIFICATES: listSchema.optional(),
    SALES_CONTACT: z.string().optional(),
    HOST: z.string().default('0.0.0.0'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
    TRUSTED_PROXIES: listSchema.optional(),
    SITE_DIRECTORY: z.string().optional(),
    RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(1200),
    LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
  })
  .refine((config) => {
    const values = [config.APP_STORE_BUNDLE_ID, config.APP_STORE_APP_ID, config.APP_STORE_ROOT_CERTIFICATES];
    return values.every(Boolean) || !values.some(Boolean);
  }, 'APP_STORE_BUNDLE_ID, APP_STORE_APP_ID and APP_STORE_ROOT_CERTIFICATES must be set together');

/** Throws one error that names every invalid variable, and no value. An empty variable counts as unset. */
export function parseConfig<Schema extends z.ZodType>(
  schema: Schema,
  environment: Record<string, string | undefined>,
): z.infer<Schema> {
  const result = schema.safeParse(omitBy(environment, (value) => value === ''));
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `  ${[...path, message].join(': ')}`);
  throw new Error(['Invalid environment variables:', ...lines].join('\n'));
}
