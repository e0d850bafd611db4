import { id, type Page } from '@intercity/core/contract/common/fields';
import type { VehicleOffer, VehicleSort } from '@intercity/core/contract/rental/search';
import { byText } from '@intercity/core/rules/ranking';
import { rentalTotal } from '@intercity/core/rules/rental/price';
import { takesDriver } from '@intercity/core/rules/rental/rental';
import { z } from 'zod';
import { pageFrom, readCursor, type PageRequest } from '../../../db/paging';
import type { Availability } from './availability.service';
import type { Card } from './catalogue.service';
import { isIn, type Subset } from './subset';

interface Rank {
  lead: number;
  total: number;
  id: string;
}

interface Ordering extends PageRequest {
  sort: VehicleSort;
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
  return first.lead - second.lead || first.total - second.total || byText(first.id, second.id);
}

/** Keeps the first `count` in order, without sorting a whole town for one page. */
function keepIfLeading<Ranked extends Rank>(best: Ranked[], rank: Ranked, count: number): void {
  let place = best.length;
  for (; place > 0; place--) {
    const other = best[place - 1];
    if (!other || compareRanks(rank, other) >= 0) break;
    if (place < count) best[place] = other;
  }
  if (place < count) best[place] = rank;
}

const numberText = z.string().transform(Number).pipe(z.number());

function rankAt(cursor: string, sort: VehicleSort): Rank {
  const [, lead, total, vehicleId] = readCursor(cursor, z.tuple([z.literal(sort), numberText, numberText, id]));
  return { lead, total, id: vehicleId };
}

/** The cursor is a place in the order, not an offset, so vehicles taken or freed meanwhile shift nothing. */
export function pageOfOffers(
  { catalogue, days, instant }: Availability,
  found: Subset,
  { sort, withDriver: wish, limit, cursor }: Ordering,
): Page<VehicleOffer> {
  const after = cursor === undefined ? undefined : rankAt(cursor, sort);
  const leadOf = LEADS[sort];
  const best: (Rank & { card: Card; place: number })[] = [];
  catalogue.listings.forEach((listing, place) => {
    if (!isIn(found, place)) return;
    const { card, rates } = listing;
    const rank = {
      lead: leadOf(card),
      total: rentalTotal(rates, days, takesDriver(card, wish)),
      id: card.id,
      card,
      place,
    };
    if (!after || compareRanks(rank, after) > 0) keepIfLeading(best, rank, limit + 1);
  });
  const { items, nextCursor } = pageFrom(best, limit, (rank) => [sort, rank.lead, rank.total, rank.id]);
  return {
    nextCursor,
    items: items.map(({ card, total, place }) => ({
      ...card,
      instantBooking: isIn(instant, place),
      withDriver: takesDriver(card, wish),
      totalMRU: String(total),
    })),
  };
}
