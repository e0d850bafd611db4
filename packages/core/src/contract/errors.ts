import * as z from 'zod';
import { bookingErrors } from './errors/booking';
import { carrierErrors } from './errors/carrier';
import { commonErrors } from './errors/common';
import { fleetErrors } from './errors/fleet';
import { rentalErrors } from './errors/rental';
import { supportErrors } from './errors/support';

/** Each stable code, with its HTTP status and its message for developers. The app shows its own translation. */
export const ERRORS = {
  ...commonErrors,
  ...bookingErrors,
  ...rentalErrors,
  ...fleetErrors,
  ...carrierErrors,
  ...supportErrors,
} satisfies Record<string, readonly [number, string]>;

export type ErrorCode = keyof typeof ERRORS;

export const errorEnvelope = z.object({
  error: z.object({ code: z.string(), message: z.string(), details: z.record(z.string(), z.unknown()).optional() }),
});
