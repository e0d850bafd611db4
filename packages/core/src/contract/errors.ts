import * as z from 'zod';
import { salesErrors } from './sales';
import { transportErrors } from './transport';
import { commonErrors } from './common/errors';
import { identityErrors } from './identity';
import { rentalErrors } from './rental';
import { supportErrors } from './support';

/** Each stable code, with its HTTP status and its message for developers. The app shows its own translation. */
export const ERRORS = {
  ...commonErrors,
  ...salesErrors,
  ...rentalErrors,
  ...identityErrors,
  ...transportErrors,
  ...supportErrors,
} satisfies Record<string, readonly [number, string]>;

export type ErrorCode = keyof typeof ERRORS;

export const errorEnvelope = z.object({
  error: z.object({ code: z.string(), message: z.string(), details: z.record(z.string(), z.unknown()).optional() }),
});
