import { dayOf } from '@intercity/core/rules/time';
import { firstTravelDay } from '@intercity/core/rules/travel-day';
import * as z from 'zod';
import { useNow } from '@/lib/clock';
import { createStored } from '@/lib/stored';

const planSchema = z.object({
  mode: z.enum(['travel', 'rent']),
  origin: z.string().nullable(),
  destination: z.string().nullable(),
  day: z.string(),
  returnDay: z.string().nullable(),
  /** Whether Travel looks for a way back too. A rental's last day alone does not ask for one. */
  isRoundTrip: z.boolean().optional(),
  /** The seats wanted, of which `children` are for children. Infants have none. */
  partySize: z.int(),
  children: z.int().optional(),
  infants: z.int().optional(),
});

/** What the Travel and Rent forms share. */
export type Plan = z.output<typeof planSchema>;

const useStoredPlan = createStored('plan', planSchema, {
  mode: 'travel',
  origin: 'nouakchott',
  destination: null,
  day: '',
  returnDay: null,
  partySize: 1,
});

export function changePlan(change: Partial<Plan>): void {
  useStoredPlan.setState(change);
}

/** A plan left from an earlier visit never lies in the past. */
export function usePlan(): Plan {
  const plan = useStoredPlan();
  const now = useNow();
  const day = plan.day >= dayOf(now) ? plan.day : firstTravelDay(now);
  return { ...plan, day, returnDay: plan.returnDay && plan.returnDay >= day ? plan.returnDay : null };
}
