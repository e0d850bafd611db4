import type { Order, OrderSubject, PriceLine } from '@intercity/core/contract/sales/orders';
import { isWhole } from '@intercity/core/rules/money';
import { sellerNames } from '@intercity/core/rules/sales/seller';
import { plusMinutes, type Instant } from '@intercity/core/rules/time';
import type { Format } from '@/lib/i18n/format';
import type { Translate } from '@/lib/i18n/language';

export type OrderSummary = Pick<Order, 'subject' | 'startsAt' | 'endsAt'>;

/** "Nouakchott → Atar", or the vehicle's name. */
export function subjectTitle(subject: OrderSubject, format: Format): string {
  return subject.kind === 'booking' ? format.route(subject.originCity, subject.destCity) : subject.vehicle;
}

export function sellerName(subject: OrderSubject, format: Format): string {
  return format.company(sellerNames(subject));
}

/** The seats or the town, and the seller. */
export function subjectDetail(subject: OrderSubject, format: Format): string {
  const what = subject.kind === 'booking' ? format.seats(subject.seats) : format.town(subject.city);
  return `${what} · ${sellerName(subject, format)}`;
}

/** A trip's published times, whatever its delay. */
export function orderPeriod({ subject, startsAt, endsAt }: OrderSummary, format: Format): string {
  return subject.kind === 'booking'
    ? `${format.day(startsAt)} · ${format.timeRange(startsAt, plusMinutes(endsAt, -(subject.delayMin ?? 0)))}`
    : `${format.dayTime(startsAt)} – ${format.dayTime(endsAt)}`;
}

/** Once the seller has moved or delayed the start, cancelling is free until the real one, whose time no one knows. */
export function freeUntilWords(startsAt: Instant, freeUntil: Instant, t: Translate, format: Format): string {
  return freeUntil < startsAt
    ? t('ticket.cancel.until', { when: format.dayTime(freeUntil) })
    : t('ticket.cancel.untilItLeaves');
}

export function lineLabel({ kind, quantity: count, unitMRU }: PriceLine, t: Translate, format: Format): string {
  if (kind === 'pickup' || kind === 'discount' || kind === 'length_discount') return t(`checkout.line.${kind}`);
  const units = t(kind === 'days' || kind === 'driver' ? 'common.days' : 'common.seats', { count });
  const times = isWhole(unitMRU) && unitMRU !== '0' ? `${units} × ${format.money(unitMRU)}` : units;
  return kind === 'driver' || kind === 'child_seats' ? t(`checkout.line.${kind}`, { times }) : times;
}
