import { id, type Page } from '@intercity/core/contract/fields';
import type { VehicleOffer, VehicleSort } from '@intercity/core/contract/rental/search';
import { takesDriver } from '@intercity/core/rules/rental/rental';
import { z } from 'zod';
import { pageFrom, readCursor, type PageRequest } from '../../../db/paging';
import type { Card, Listing } from './catalogue.service';
import { HUNDREDTHS } from './filters';

interface Rank {
  lead: number;
  total: number;
  id: string;
}

interface Terms {
  sort: VehicleSort;
  days: number;
  withDriver?: boolean;
}

/** Lowest first. Ties go to the lower total, and then to the id, so that the order is complete. */
const LEADS: Record<VehicleSort, (card: Card) => number> = {
  total: () => 0,
  rating: ({ ratingAvg }) => -ratingAvg,
  year: ({ year }) => -year,
  seats: ({ seats }) => -seats,
};

function compareRanks(first: Rank, second: Rank): number {
  return (
    first.lead - second.lead ||
    first.total - second.total ||
    Number(first.id > second.id) - Number(first.id < second.id)
  );
}

/** At least the first `count`, in order, without sorting a whole town for one page. */
function leading<Ranked extends Rank>(ranks: Ranked[], count: number): Ranked[] {
  let kept: Ranked[] = [];
  let bar: Ranked | undefined;
  for (const rank of ranks) {
    if (bar && compareRanks(rank, bar) > 0) continue;
    if (kept.push(rank) < 2 * count) continue;
    kept = kept.sort(compareRanks).slice(0, count);
    bar = kept.at(-1);
  }
  return kept.sort(compareRanks);
}

/** The total of `rentalCharges` in integers, as decimals are too slow for a whole town. A property test holds the two equal. */
function totalOf({ dayRate, driverDayRate }: Listing, days: number, withDriver: boolean): number {
  const line = (rate: number): number => Math.floor((rate * days + HUNDREDTHS / 2) / HUNDREDTHS);
  return line(dayRate) + (withDriver ? line(driverDayRate) : 0);
}

const numberText = z.string().transform(Number).pipe(z.number());

function rankAt(cursor: string, sort: VehicleSort): Rank {
  const [, lead, total, vehicleId] = readCursor(cursor, z.tuple([z.literal(sort), numberText, numberText, id]));
  return { lead, total, id: vehicleId };
}

/** The cursor is a place in the order, not an offset, so vehicles taken or freed meanwhile shift nothing. */
export function pageOfOffers(listings: Listing[], terms: Terms, { limit, cursor }: PageRequest): Page<VehicleOffer> {
  const after = cursor === undefined ? undefined : rankAt(cursor, terms.sort);
  const ranked = listings
    .map((listing) => {
      const { card } = listing;
      const withDriver = takesDriver(card, terms.withDriver);
      const total = totalOf(listing, terms.days, withDriver);
      return { lead: LEADS[terms.sort](card), total, id: card.id, card, withDriver };
    })
    .filter((rank) => !after || compareRanks(rank, after) > 0);
  const page = pageFrom(leading(ranked, limit + 1), limit, (rank) => [terms.sort, rank.lead, rank.total, rank.id]);
  return {
    ...page,
    items: page.items.map(({ card, withDriver, total }) => ({ withDriver, totalMRU: String(total), ...card })),
  };
}
