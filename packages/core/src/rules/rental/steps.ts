import type { Extension, Rental } from '../../contract/rental/rentals';
import { MINUTES_PER_DAY, plusMinutes, type Instant } from '../time';
import { lengthProblem, type Period, type PeriodProblem } from './rental';

// What can be done to a rental next. The server refuses by these rules, and the app shows its buttons by them.

type Stage = Pick<Rental, 'status' | 'start' | 'end' | 'pickedUp' | 'returned' | 'partOf' | 'cashBackMRU'>;
type Obstacle = 'wrong_status' | 'not_cancellable' | 'pickup_too_early' | 'pickup_too_late' | 'no_show_too_early';

export function isOut({ pickedUp, returned }: Pick<Stage, 'pickedUp' | 'returned'>): boolean {
  return pickedUp !== null && returned === null;
}

export function isReturnOverdue(rental: Stage, now: Instant): boolean {
  return isOut(rental) && rental.end <= now;
}

export function pickupOpensAt({ start }: Period): Instant {
  return plusMinutes(start, -MINUTES_PER_DAY);
}

const isUnpaid = ({ status }: Pick<Stage, 'status'>): boolean => status === 'requested' || status === 'pending_payment';
/** A paid extension has no steps of its own: it follows its rental. */
const awaitsPickup = ({ status, partOf }: Stage): boolean => status === 'confirmed' && partOf === null;
const unless = (isInTurn: boolean): Obstacle | null => (isInTurn ? null : 'wrong_status');

const OBSTACLES = {
  accept: ({ status }) => unless(status === 'requested'),
  decline: ({ status }) => unless(status === 'requested'),
  pickup(rental, now) {
    if (!awaitsPickup(rental)) return 'wrong_status';
    if (now < pickupOpensAt(rental)) return 'pickup_too_early';
    return now < rental.end ? null : 'pickup_too_late';
  },
  return: (rental) => unless(isOut(rental)),
  undo_pickup: (rental) => unless(isOut(rental)),
  no_show: (rental, now) => unless(awaitsPickup(rental)) ?? (now < rental.start ? 'no_show_too_early' : null),
  cancel: (rental) => (isUnpaid(rental) || awaitsPickup(rental) ? null : 'not_cancellable'),
  cash_back: ({ cashBackMRU }) => unless(cashBackMRU !== '0'),
} satisfies Record<string, (rental: Stage, now: Instant) => Obstacle | null>;
export type AgencyStep = keyof typeof OBSTACLES;

/** Why the agency cannot take a step now, as its error code. */
export function stepObstacle(step: AgencyStep, rental: Stage, now: Instant): Obstacle | null {
  return OBSTACLES[step](rental, now);
}

/** The usual one first. */
export function agencySteps(rental: Stage, now: Instant): AgencyStep[] {
  return (Object.keys(OBSTACLES) as AgencyStep[]).filter((step) => stepObstacle(step, rental, now) === null);
}

/** Something is still to happen to it. */
export function isOpen(rental: Stage): boolean {
  return isUnpaid(rental) || awaitsPickup(rental) || isOut(rental);
}

/** A renter who is already late can still extend. */
export function isExtendable(rental: Stage, now: Instant): boolean {
  return rental.status === 'active' || (awaitsPickup(rental) && now < rental.end);
}

export function waitingExtension({ extensions }: Pick<Rental, 'extensions'>): Extension | undefined {
  return extensions.find(isUnpaid);
}

export function newEndProblem(rental: Period, end: Instant): PeriodProblem | 'extension_not_later' | null {
  return end <= rental.end ? 'extension_not_later' : lengthProblem({ start: rental.start, end });
}
