import { dayOf, type Day } from '@intercity/core/rules/time';
import { firstTravelDay } from '@intercity/core/rules/travel-day';
import { useNow } from '@/lib/clock';
import { createOwnStore } from '@/lib/own-store';

/** What the Travel and Rent forms share. */
export interface Plan {
  mode: 'travel' | 'rent';
  origin: string | null;
  destination: string | null;
  day: Day;
  returnDay: Day | null;
  /** The seats wanted, of which `children` are for children. Infants have none. */
  partySize: number;
  children?: number;
  infants?: number;
}

const [useStoredPlan, changeStoredPlan] = createOwnStore<Plan>('plan', {
  mode: 'travel',
  origin: 'nouakchott',
  destination: null,
  day: '',
  returnDay: null,
  partySize: 1,
});

export function changePlan(change: Partial<Plan>): void {
  changeStoredPlan(() => change);
}

/** A plan left from an earlier visit never lies in the past. */
export function usePlan(): Plan {
  const plan = useStoredPlan();
  const now = useNow();
  const day = plan.day >= dayOf(now) ? plan.day : firstTravelDay(now);
  return { ...plan, day, returnDay: plan.returnDay && plan.returnDay >= day ? plan.returnDay : null };
}
