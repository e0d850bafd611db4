import type { ParsedRequestOf, ResponseOf } from '@intercity/core/contract/common/call';
import type { getOffers, getPartyVehicle, VehicleChoices } from '@intercity/core/contract/journeys/offers';
import {
  journeyGaps,
  outingDays,
  rentalStartFrom,
  type Party,
  type VehicleGap,
} from '@intercity/core/rules/journeys/journey-gaps';
import { compareAmounts, shareOf, sumAmounts } from '@intercity/core/rules/money';
import { outingTo } from '@intercity/core/rules/rental/destination';
import { rentalDays, vehicleTitle } from '@intercity/core/rules/rental/rental';
import { roadBetween } from '@intercity/core/rules/roads';
import { dayOf, daysApart, instantAt, MINUTES_PER_DAY, plusMinutes } from '@intercity/core/rules/time';
import { firstTravelDay } from '@intercity/core/rules/travel-day';
import type { Scope } from '../../../kernel/context';
import { freeOffers } from '../../rental';
import { readJourney } from '../plans/journeys.service';
import { tripsAfter, tripsThere } from './trip-choices.service';

const MORNING = '08:00';

async function vehicleChoices(scope: Scope, search: VehicleGap | undefined): Promise<VehicleChoices | null> {
  if (!search) return null;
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
  const { vehicles, there, onward, back } = journeyGaps(
    await readJourney(scope, userId, orderId),
    orderId,
    party,
    scope.now(),
  );
  return {
    vehicles: await vehicleChoices(scope, vehicles[0]),
    shorterVehicles: await vehicleChoices(scope, vehicles[1]),
    there: there && (await tripsThere(scope, userId, there)),
    onward: onward && (await tripsAfter(scope, userId, onward)),
    back: back && (await tripsAfter(scope, userId, back)),
  };
}

/** Priced for the same journey as the party's seats: every day until the vehicle is back, and every kilometre. */
export async function findPartyVehicle(
  scope: Scope,
  { origin, dest = origin, date, returnDate = date, pax }: ParsedRequestOf<typeof getPartyVehicle>['query'],
): Promise<ResponseOf<typeof getPartyVehicle>> {
  const now = scope.now();
  if (date < dayOf(now)) return { offer: null };
  const start = rentalStartFrom(instantAt(date === dayOf(now) ? firstTravelDay(now) : date, MORNING), now);
  const leavesTown = dest !== origin;
  const days = outingDays(leavesTown ? roadBetween(origin, dest).minutes : 0, daysApart(start, returnDate));
  const end = plusMinutes(start, days * MINUTES_PER_DAY);
  // The driver takes one of the vehicle's seats.
  const search = {
    city: origin,
    start,
    end,
    withDriver: true,
    minSeats: pax + 1,
    ...(leavesTown && { outOfTown: true }),
  };
  const [cheapest] = (await freeOffers(scope, search))
    .flatMap((vehicle) => {
      const extra = outingTo(dest, vehicle, days)?.likelyExtra;
      const extraKmMRU = extra ? extra.amountMRU : '0';
      // Extra kilometres with no stated price cannot be compared with seats.
      return extraKmMRU === null ? [] : { vehicle, extraKmMRU, totalMRU: sumAmounts([vehicle.totalMRU, extraKmMRU]) };
    })
    .sort((one, other) => compareAmounts(one.totalMRU, other.totalMRU));
  if (!cheapest) return { offer: null };
  const { vehicle, extraKmMRU, totalMRU } = cheapest;
  return {
    offer: {
      vehicleId: vehicle.id,
      title: vehicleTitle(vehicle),
      agencyName: vehicle.agency.name,
      agencyNameAr: vehicle.agency.nameAr,
      seats: vehicle.seats,
      photo: vehicle.photos[0] ?? null,
      ...{ start, end, totalMRU, extraKmMRU },
      perDayMRU: shareOf(vehicle.totalMRU, days),
      perPersonMRU: shareOf(totalMRU, pax),
    },
  };
}
