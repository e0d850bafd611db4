import * as z from 'zod';
import { STAFF_LEVELS } from '../../rules/identity/access';
import { id } from '../common/fields';

export const COMPANY_STAFF = ['carrier_staff', 'agency_staff'] as const;
export const staffLevel = z.enum(STAFF_LEVELS);

/** The defaults are for records that a phone kept before these fields existed. */
export const organizationBadge = z.object({
  id,
  name: z.string(),
  nameAr: z.string().nullable().default(null),
  /** The id of a public photo. */
  logo: id.nullable().default(null),
});

export const organizationRating = organizationBadge.pick({ id: true, name: true }).extend({
  /** 0 while there is no review. */
  ratingAvg: z.number(),
  ratingCount: z.int(),
});

const office = z.object({ city: z.string(), address: z.string(), addressAr: z.string().optional() });
export type Office = z.output<typeof office>;

export const organization = organizationRating.extend({
  ...organizationBadge.shape,
  city: z.string(),
  phone: z.string(),
  offices: z.array(office),
});
export type Organization = z.output<typeof organization>;
