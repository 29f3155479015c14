import { z } from 'zod';

const environmentSchema = z.object({
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  DATA_DIR: z.string().default('data'),
  TRUST_PROXY: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// address')
    .optional(),
});

const bucketSchema = z.object({
  S3_BUCKET: z.string(),
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});

export type BucketConfig = z.infer<typeof bucketSchema>;
export type Config = z.infer<typeof environmentSchema> & { bucket: BucketConfig | null };

/** Throws a ZodError that names each wrong variable. An empty variable counts as unset. */
export function readConfig(environment: Record<string, string | undefined>): Config {
  const values = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const wantsBucket = 'S3_BUCKET' in values || 'S3_ENDPOINT' in values;
  return { ...environmentSchema.parse(values), bucket: wantsBucket ? bucketSchema.parse(values) : null };
}
