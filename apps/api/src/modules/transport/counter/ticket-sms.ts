import type { Language } from '@intercity/core/contract/common/fields';
import type { Trip } from '@intercity/core/contract/transport/trips';
import { companyName, placeName } from '@intercity/core/rules/identity/company-names';
import { townById } from '@intercity/core/rules/towns';
import { expectedDeparture } from '@intercity/core/rules/transport/stops';
import { groupTicketCode } from '@intercity/core/rules/transport/ticket-code';
import { asSms, sayWhen } from '../../identity';

/** Three parts of UCS-2, which any name outside the SMS alphabet forces on the whole message. */
const MOST_UNITS = 3 * 67;

// A line for each fact keeps its order in Arabic with no direction marks, which old phones show as boxes.
const LABELS: Record<Language, Record<'code' | 'seat' | 'seats', string>> = {
  fr: { code: 'Billet', seat: 'Place', seats: 'Places' },
  ar: { code: 'رمز التذكرة', seat: 'المقعد', seats: 'المقاعد' },
  en: { code: 'Ticket', seat: 'Seat', seats: 'Seats' },
};

function shortened(text: string, units: number): string {
  return text.length <= units ? text : `${text.slice(0, units - 2).replace(/\p{Cs}$/u, '')}..`;
}

/** `leg` is the trip between the passengers' stops. Only the carrier's name and the place are ever cut to fit. */
export function ticketSms(leg: Trip, seats: string[], code: string, language: Language): string {
  const labels = LABELS[language];
  const withNames = (carrier: string, place: string): string => {
    const lines = [
      carrier,
      `${townById(leg.originCity)[language]} - ${townById(leg.destCity)[language]}`,
      sayWhen(expectedDeparture(leg), language),
      place,
      `${seats.length > 1 ? labels.seats : labels.seat}: ${seats.join(' ')}`,
      `${labels.code}: ${groupTicketCode(code)}`,
    ];
    return asSms({ title: '', body: lines.join('\n') });
  };
  const room = MOST_UNITS - withNames('', '').length;
  const place = (language === 'ar' && leg.departurePointAr) || placeName(leg.carrier, leg.departurePoint, language);
  const carrier = shortened(companyName(leg.carrier, language), Math.max(Math.floor(room / 3), room - place.length));
  return withNames(carrier, shortened(place, room - carrier.length)).replace('\n\n', '\n');
}
