import * as z from 'zod';
import { defineCall } from '../common/call';
import { id, instant, pageOf, pageQuery } from '../common/fields';
import { orderSubject } from './orders';

const loyaltyEntry = z.object({
  id,
  points: z.int(),
  reason: z.enum(['earned', 'spent', 'returned', 'taken_back', 'granted']),
  orderId: id.nullable(),
  subject: orderSubject.nullable(),
  createdAt: instant,
});
export type LoyaltyEntry = z.output<typeof loyaltyEntry>;

export const listLoyalty = defineCall({
  summary: 'The points balance and its history, newest first',
  method: 'GET',
  path: '/loyalty',
  access: 'signed_in',
  query: z.object(pageQuery),
  response: pageOf(loyaltyEntry).extend({ balance: z.int() }),
});
