import { amount, dayInput } from '@intercity/core/contract/common/fields';
import { partyQuery, type Party } from '@intercity/core/contract/transport/party';
import type { TripQuery } from '@intercity/core/contract/transport/search';
import { stretchInput } from '@intercity/core/contract/transport/trips';
import type { Amount } from '@intercity/core/rules/money';
import { plusDays, type Day } from '@intercity/core/rules/time';
import { headcountOf, partyOf } from '@intercity/core/rules/transport/party';
import type { Plan } from '@/features/sales';

/** What a search is part of. It goes from screen to screen as route parameters, all the way to the seat map. */
export interface Flow {
  /** The order that the search continues. */
  from?: string;
  /** The booking that the chosen trip will replace. */
  replaces?: string;
  /** What that booking is worth. Prices then show as the difference from it. */
  credit?: Amount;
  /** The day of the way back, which is chosen next. */
  returnDate?: Day;
}

export type TripSearch = TripQuery & Flow;
/** A search's party and flow. Without its towns, a trip is taken from end to end. */
export type Travellers = Party & Partial<TripSearch>;
type RouteParams = Partial<Record<string, string>>;

function readFlow({ from, replaces, credit, returnDate }: RouteParams): Flow {
  return { from, replaces, credit: amount.safeParse(credit).data, returnDate: dayInput.safeParse(returnDate).data };
}

/** A mangled link gives one adult. */
function readParty(params: RouteParams): Party {
  return partyOf(headcountOf(partyQuery.safeParse(params).data ?? { pax: 1 }));
}

export function readTravellers(params: RouteParams): Travellers {
  return { ...stretchInput.safeParse(params).data, ...readParty(params), ...readFlow(params) };
}

/** The Rent form shares the party's size and may shrink it, which must leave an adult. */
export function plannedParty({
  partySize,
  children = 0,
  infants,
}: Pick<Plan, 'partySize' | 'children' | 'infants'>): Required<Party> {
  return partyOf(headcountOf({ pax: partySize, children: Math.min(children, partySize - 1), infants }));
}

/** Only for a round trip. It is the next day until one is chosen, and never before the way out. */
export function plannedReturn(
  { isRoundTrip, returnDay }: Pick<Plan, 'isRoundTrip' | 'returnDay'>,
  day: Day,
): Day | undefined {
  if (!isRoundTrip) return undefined;
  return returnDay && returnDay >= day ? returnDay : plusDays(day, 1);
}

/** Without what is empty, so that a plain search has a plain address. */
export function paramsOf(search: Partial<TripSearch>): Record<string, string | number> {
  const { origin, dest, pax, children, infants, from, replaces, credit, returnDate } = search;
  const params = Object.entries({ pax, children, infants, from, replaces, credit, origin, dest, returnDate });
  return Object.fromEntries(params.flatMap(([name, value]) => (value ? [[name, value]] : [])));
}
