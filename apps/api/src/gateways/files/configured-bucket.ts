import { z } from 'zod';
import type { FileStore } from './file-store';
import { s3Bucket } from './s3';

export const requiredBucketSettings = z.object({
  S3_URL: z
    .url({
      protocol: /^https?$/,
      error: ({ input }) => (input === undefined ? undefined : 'must look like https://s3.example.org/bucket'),
    })
    .transform((url) => url.replace(/\/+$/, '')),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
  S3_REGION: z.string().default('us-east-1'),
});

/** Join it to the other settings with `.and()`. Once one of the three is given, all are needed. */
export const bucketSettings = requiredBucketSettings.partial().superRefine(
  (settings, context) => {
    const missing = (['S3_URL', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'] as const).filter((name) => !settings[name]);
    if (missing.length === 3) return;
    for (const name of missing) context.addIssue({ code: 'custom', path: [name], message: 'is not set' });
  },
  { when: () => true },
);

export function configuredBucket(settings: z.output<typeof bucketSettings>): FileStore | undefined {
  const complete = requiredBucketSettings.safeParse(settings).data;
  return complete && s3Bucket(complete);
}
