import { listCarrierTrips } from '@intercity/core/contract/transport/timetable';
import type { TripFields } from '@intercity/core/contract/transport/trips';
import { roadBetween } from '@intercity/core/rules/roads';
import { dayOf, MINUTES_PER_HOUR, timeOf } from '@intercity/core/rules/time';
import { inNewOuguiya, isUnusualDuration, isUnusualFare } from '@intercity/core/rules/transport/timetable';
import { api } from '@/lib/api/client';
import type { Translate } from '@/lib/i18n/language';
import type { Format } from '@/locales/formats';
import { tripLine } from '../../staff/trip-line';
import type { TripDraft } from './trip-draft';

/** Something that the server would take, but that is probably a slip. */
export interface Doubt {
  title: string;
  message: string;
  keepLabel: string;
  correctLabel: string;
  /** Without one, correcting is left to the user. */
  correction?: Partial<TripDraft>;
}

export interface Check {
  /** Names the values that it looks at, so that each is asked about once. */
  key: string;
  doubt(t: Translate, format: Format): Doubt | null | Promise<Doubt | null>;
}

function fareCheck(
  origin: string,
  dest: string,
  fareMRU: string,
  corrected: (fareMRU: string) => Partial<TripDraft>,
): Check {
  return {
    key: `fare ${origin} ${dest} ${fareMRU}`,
    doubt(t, format) {
      if (!isUnusualFare(fareMRU, origin, dest)) return null;
      const km = format.number(roadBetween(origin, dest).km);
      const words = { km, fare: format.money(fareMRU), tenth: format.money(inNewOuguiya(fareMRU)) };
      return {
        title: t('carrier.doubts.fare'),
        message: `${format.route(origin, dest)}\n${t('carrier.doubts.fareMessage', words)}`,
        keepLabel: t('carrier.doubts.keep', { value: words.fare }),
        correctLabel: t('carrier.doubts.correctFare', words),
        correction: corrected(inNewOuguiya(fareMRU)),
      };
    },
  };
}

function durationCheck({ originCity, destCity, durationMin }: TripFields): Check {
  return {
    key: `duration ${originCity} ${destCity} ${durationMin}`,
    doubt(t, format) {
      if (!isUnusualDuration(durationMin, originCity, destCity)) return null;
      const { km, minutes } = roadBetween(originCity, destCity);
      const asHours = durationMin * MINUTES_PER_HOUR;
      const likely = isUnusualDuration(asHours, originCity, destCity) ? minutes : asHours;
      return {
        title: t('carrier.doubts.duration'),
        message: t('carrier.doubts.durationMessage', {
          typed: format.duration(durationMin),
          km: format.number(km),
          usual: format.duration(minutes),
        }),
        keepLabel: t('carrier.doubts.keep', { value: format.duration(durationMin) }),
        correctLabel: t('carrier.doubts.correctDuration', { duration: format.duration(likely) }),
        correction: { durationMin: String(likely) },
      };
    },
  };
}

function twinCheck(fields: TripFields): Check {
  const { originCity: origin, destCity: dest, departAt } = fields;
  const [day, time] = [dayOf(departAt), timeOf(departAt)];
  return {
    key: `twin ${origin} ${dest} ${day} ${time}`,
    async doubt(t, format) {
      const { items } = await api(listCarrierTrips, { query: { origin, dest, from: day, until: day, limit: 100 } });
      if (!items.some((trip) => trip.originCity === origin && trip.destCity === dest && timeOf(trip.departAt) === time))
        return null;
      return {
        title: t('carrier.doubts.twin'),
        message: `${tripLine(fields, format)}\n${t('carrier.doubts.twinMessage')}`,
        keepLabel: t('carrier.doubts.keepTwin'),
        correctLabel: t('carrier.doubts.correctTwin'),
      };
    },
  };
}

export function checksOf(fields: TripFields): Check[] {
  const { fares = [] } = fields;
  return [
    durationCheck(fields),
    fareCheck(fields.originCity, fields.destCity, fields.fareMRU, (fareMRU) => ({ fareMRU })),
    ...fares.map((pair) =>
      fareCheck(pair.origin, pair.dest, pair.fareMRU, (fareMRU) => ({
        fares: fares.map((other) => (other === pair ? { ...pair, fareMRU } : other)),
      })),
    ),
    twinCheck(fields),
  ];
}
