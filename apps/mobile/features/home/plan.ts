import { dayOf, plusDays, timeOf, type Day } from '@intercity/core/rules/time';
import { useNow } from '@/lib/clock';
import { createOwnStore } from './own-store';

/** What the Travel and Rent forms share. */
export interface Plan {
  mode: 'travel' | 'rent';
  origin: string | null;
  destination: string | null;
  day: Day;
  returnDay: Day | null;
  partySize: number;
}

/** By then the day's coaches have nearly all left, and the agencies have closed. */
const TOO_LATE_FOR_TODAY = '20:00';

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

/** A plan left from an earlier visit never lies in the past. Without a day of its own, it is for the next that is of use. */
export function usePlan(): Plan {
  const plan = useStoredPlan();
  const now = useNow();
  const today = dayOf(now);
  const usualDay = timeOf(now) < TOO_LATE_FOR_TODAY ? today : plusDays(today, 1);
  const day = plan.day >= today ? plan.day : usualDay;
  return { ...plan, day, returnDay: plan.returnDay && plan.returnDay >= day ? plan.returnDay : null };
}
