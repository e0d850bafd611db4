import * as z from 'zod';
import { defineCall } from '../common/call';
import { amount, byId, instant, pageOf, pageQuery } from '../common/fields';
import { COMPANY_STAFF } from '../identity';

const staffAction = z.object({
  id: z.string(),
  /** Such as `trip.edit` or `counter_sale.void`. */
  action: z.string(),
  at: instant,
  /** A name, or a number where there is none. Null once the account is deleted. */
  by: z.string().nullable(),
  seats: z.array(z.string()),
  totalMRU: amount.nullable(),
});
export type StaffAction = z.output<typeof staffAction>;

export const listStaffActions = defineCall({
  summary: 'What the company’s staff did to a trip, a vehicle or an order, and to the orders on it, newest first',
  method: 'GET',
  path: '/org/history/:id',
  access: COMPANY_STAFF,
  level: 'clerk',
  params: byId,
  query: z.object(pageQuery),
  response: pageOf(staffAction),
});
