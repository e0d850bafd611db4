import * as z from 'zod';
import { id } from '../fields';

export const organizationRating = z.object({
  id,
  name: z.string(),
  /** 0 while there is no review. */
  ratingAvg: z.number(),
  ratingCount: z.int(),
});

const office = z.object({ city: z.string(), address: z.string(), addressAr: z.string().optional() });
export type Office = z.output<typeof office>;

export const organization = organizationRating.extend({
  city: z.string(),
  phone: z.string(),
  offices: z.array(office),
});
export type Organization = z.output<typeof organization>;
