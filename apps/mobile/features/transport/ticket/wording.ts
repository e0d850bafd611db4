import type { Booking } from '@intercity/core/contract/transport/bookings';
import { groupTicketCode } from '@intercity/core/rules/transport/ticket-code';
import { orderPeriod, subjectTitle } from '@/features/sales';
import type { Format } from '@/lib/i18n/format';
import type { Translate } from '@/lib/i18n/language';
import { sayDelay } from '../booking/delay';

export function departurePlace({ trip }: Pick<Booking, 'trip'>, format: Format): string {
  const place = format.stopPlace(format.place(trip.carrier, trip.departurePoint), trip.departurePointAr);
  return place || (format.office(trip.carrier, trip.originCity) ?? format.town(trip.originCity));
}

export function meetingOf(booking: Booking, t: Translate, format: Format): { title: string; subtitle: string } {
  const { pickupPoint } = booking;
  if (!pickupPoint) return { title: t('ticket.departurePoint'), subtitle: departurePlace(booking, format) };
  return {
    title: t('ticket.beReady', { time: format.time(pickupPoint.readyAt) }),
    subtitle: pickupPoint.note || t('ticket.atYourPin'),
  };
}

/** Enough to board with, for a traveller whose ticket someone else bought. */
export function ticketText(booking: Booking, code: string, t: Translate, format: Format): string {
  const { trip } = booking;
  const { title, subtitle } = meetingOf(booking, t, format);
  return [
    `${t('common.appName')} · ${subjectTitle(booking.subject, format)}`,
    orderPeriod(booking, format),
    sayDelay(trip, t, format),
    ...booking.passengers.map(({ seat, name }) => `${t('ticket.seat')} ${format.code(seat)} ${name}`.trim()),
    t('ticket.share.code', { code: format.code(groupTicketCode(code)) }),
    `${title} · ${subtitle}`,
    `${format.company(trip.carrier)} · ${format.phone(trip.carrier.phone)}`,
  ]
    .filter(Boolean)
    .join('\n');
}
