import * as z from 'zod';
import { amount, id, instant } from '../common/fields';
import { orderSubject } from './orders';

/** The details of `reference_used`, when it is a refund that has the reference. */
export const transfer = z.object({ refundId: id, subject: orderSubject, amountMRU: amount, paidAt: instant });
export type Transfer = z.output<typeof transfer>;
