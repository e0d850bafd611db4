import express from 'express';
import { z } from 'zod';

/** A reason not to start that the operator can fix. It is printed without a stack. */
export class StartupError extends Error {}

const commaList = z.string().transform((list) => list.split(',').map((item) => item.trim()));

function isProxyList(proxies: string[]): boolean {
  try {
    express().set('trust proxy', proxies);
    return true;
  } catch {
    return false;
  }
}

export const databaseUrl = z.url({
  protocol: /^postgres(ql)?$/,
  error: ({ input }) => (input === undefined ? undefined : 'must look like postgres://user:password@host/database'),
});

const port = z.coerce.number('must be a number').int().min(0).max(65_535);

export const commonSettings = z.object({
  PORT: port.default(3000),
  HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: port.optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).optional(),
  TRUST_PROXY: commaList.refine(isProxyList, 'must list IP addresses or CIDR ranges').default(['loopback']),
  ALLOWED_ORIGINS: commaList
    .pipe(
      z.array(
        z
          .url({ protocol: /^https?$/, error: 'must look like https://app.example.org' })
          .transform((url) => new URL(url).origin),
      ),
    )
    .default([]),
  APP_ID: z.string().default('mr.intercity.app'),
  ANDROID_CERT_SHA256: commaList
    .pipe(
      z.array(
        z
          .string()
          .toUpperCase()
          .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, 'must be 32 pairs of hexadecimal digits, joined by colons'),
      ),
    )
    .optional(),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[\dA-Z]{10}$/, 'must be 10 capitals or digits')
    .optional(),
});

/** Reads settings from the environment, naming every one that is missing or wrong. An empty value is a missing one. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const result = schema.safeParse(given, { error: (issue) => (issue.input === undefined ? 'is not set' : undefined) });
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `  ${String(issue.path[0])}: ${issue.message}`);
  throw new StartupError(['Check these settings:', ...problems].join('\n'));
}
