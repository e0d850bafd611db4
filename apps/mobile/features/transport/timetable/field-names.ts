import type { TripFields } from '@intercity/core/contract/transport/trips';
import { seatCodes } from '@intercity/core/rules/transport/seats';
import type { Translate } from '@/lib/i18n/language';
import type { Format } from '@/locales/formats';

/** Each of the given fields of a trip, as its label and its value. */
export function describeFields(
  fields: Partial<TripFields>,
  t: Translate,
  format: Format,
): { label: string; value: string }[] {
  function line<Value>(label: string, value: Value | null | undefined, say: (value: Value) => string = String) {
    return value === undefined ? [] : { label, value: (value !== null && say(value)) || t('carrier.edit.nothing') };
  }
  return [
    line(t('carrier.form.from'), fields.originCity, format.town),
    line(t('carrier.form.to'), fields.destCity, format.town),
    line(t('carrier.form.time'), fields.departAt, format.dayTime),
    line(t('carrier.edit.duration'), fields.durationMin, format.duration),
    line(t('carrier.form.fare'), fields.fareMRU, format.money),
    line(t('carrier.form.departurePoint'), fields.departurePoint),
    line(t('carrier.form.departurePointAr'), fields.departurePointAr),
    line(t('carrier.stops.title'), fields.stops, (stops) => format.list(stops.map(({ city }) => format.town(city)))),
    line(t('carrier.pairs.title'), fields.fares, (fares) =>
      format.list(fares.map(({ origin, dest, fareMRU }) => `${format.route(origin, dest)} ${format.money(fareMRU)}`)),
    ),
    line(t('carrier.form.childPercent'), fields.childPercent, (percent) => format.code(`${percent}%`)),
    line(t('carrier.form.luggage'), fields.luggageKg, (kg) => `${kg} ${t('carrier.form.kg')}`),
    line(t('carrier.form.amenities'), fields.amenities, (all) =>
      format.list(all.map((one) => t(`search.features.${one}`))),
    ),
    line(t('carrier.layout.title'), fields.layout, (layout) => t('common.seats', { count: seatCodes(layout).length })),
    line(t('carrier.zone.title'), fields.pickupZone, () => t('carrier.edit.newZone')),
    line(t('carrier.zone.fee'), fields.pickupFeeMRU, format.money),
  ].flat();
}
