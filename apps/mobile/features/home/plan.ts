import type { Day } from '@intercity/core/rules/time';
import { useToday } from '@/lib/clock';
import { createStored } from '@/lib/stored';

/** What the Travel and Rent forms share. */
export interface Plan {
  mode: 'travel' | 'rent';
  origin: string | null;
  destination: string | null;
  day: Day;
  returnDay: Day | null;
  partySize: number;
}

const useStoredPlan = createStored<Plan>('plan', {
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
  const today = useToday();
  const day = plan.day > today ? plan.day : today;
  return { ...plan, day, returnDay: plan.returnDay && plan.returnDay >= day ? plan.returnDay : null };
}
