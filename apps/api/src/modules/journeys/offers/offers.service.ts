import type { ParsedRequestOf, ResponseOf } from '@intercity/core/contract/call';
import type { getOffers, getPartyVehicle, VehicleChoices } from '@intercity/core/contract/journeys/offers';
import { journeyGaps, rentalStartFrom, type Gaps, type Party } from '@intercity/core/rules/journeys/journey-gaps';
import { shareOf } from '@intercity/core/rules/money';
import { rentalDays, vehicleTitle } from '@intercity/core/rules/rental/rental';
import { dayOf, instantAt, MINUTES_PER_DAY, plusMinutes } from '@intercity/core/rules/time';
import { firstTravelDay } from '@intercity/core/rules/travel-day';
import type { Scope } from '../../../context';
import { freeOffers } from '../../rental';
import { readJourney } from '../plans/journeys.service';
import { tripsBack, tripsThere } from './trip-choices.service';

const MORNING = '08:00';

async function vehicleChoices(scope: Scope, search: NonNullable<Gaps['vehicle']>): Promise<VehicleChoices | null> {
  const offers = await freeOffers(scope, search);
  const types = offers
    .filter((offer, index) => offers.findIndex(({ type }) => type === offer.type) === index)
    .map(({ type, totalMRU, photos }) => ({
      type,
      count: offers.filter((offer) => offer.type === type).length,
      fromDayMRU: shareOf(totalMRU, rentalDays(search)),
      photo: photos[0] ?? null,
    }));
  return types.length > 0 ? { ...search, types } : null;
}

export async function findOffers(
  scope: Scope,
  userId: string,
  orderId: string,
  party: Party,
): Promise<ResponseOf<typeof getOffers>> {
  const { vehicle, there, back } = journeyGaps(await readJourney(scope, userId, orderId), orderId, party, scope.now());
  return {
    vehicles: vehicle && (await vehicleChoices(scope, vehicle)),
    there: there && (await tripsThere(scope, userId, there)),
    back: back && (await tripsBack(scope, userId, back)),
  };
}

export async function findPartyVehicle(
  scope: Scope,
  { origin, date, pax }: ParsedRequestOf<typeof getPartyVehicle>['query'],
): Promise<ResponseOf<typeof getPartyVehicle>> {
  const now = scope.now();
  if (date < dayOf(now)) return { offer: null };
  const start = rentalStartFrom(instantAt(date === dayOf(now) ? firstTravelDay(now) : date, MORNING), now);
  const end = plusMinutes(start, MINUTES_PER_DAY);
  // The driver takes one of the vehicle's seats.
  const [cheapest] = await freeOffers(scope, { city: origin, start, end, withDriver: true, minSeats: pax + 1 });
  return {
    offer: cheapest
      ? {
          vehicleId: cheapest.id,
          title: vehicleTitle(cheapest),
          agencyName: cheapest.agency.name,
          seats: cheapest.seats,
          photo: cheapest.photos[0] ?? null,
          start,
          end,
          perDayMRU: cheapest.totalMRU,
          perPersonMRU: shareOf(cheapest.totalMRU, pax),
        }
      : null,
  };
}
