import type { Language } from '@intercity/core/contract/common/fields';
import type { CounterSale } from '@intercity/core/contract/transport/counter';
import type { Trip } from '@intercity/core/contract/transport/trips';
import { cashBackFor } from '@intercity/core/rules/transport/counter';
import { tripOf } from '@intercity/core/rules/transport/passenger-lists';
import { expectedDeparture } from '@intercity/core/rules/transport/stops';
import { groupTicketCode } from '@intercity/core/rules/transport/ticket-code';
import { create as encodeQr } from 'qrcode';
import { FORMATS } from '@/locales/formats';
import { translator } from '@/locales/translator';
import { ageNotes } from '../staff/passenger-notes';
import { printedPage, printedTable, printedText } from '../staff/printed-page';

/** The blank modules that a reader needs on each side. */
const QUIET_ZONE = 4;

function qrSvg(text: string): string {
  const { size, data } = encodeQr(text).modules;
  const squares = Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  );
  const side = size + 2 * QUIET_ZONE;
  return `<svg viewBox="${-QUIET_ZONE} ${-QUIET_ZONE} ${side} ${side}" shape-rendering="crispEdges"><path d="${squares.join('')}"/></svg>`;
}

/** As wide as a till's roll, and so also fit for a sheet. */
export function ticketHtml(sale: CounterSale, trip: Trip, language: Language): string {
  const [t, format] = [translator(language), FORMATS[language]];
  const leg = tripOf({ origin: sale.originCity, dest: sale.destCity }, trip) ?? trip;
  const departure = expectedDeparture(leg);
  const passengers = sale.passengers.map((passenger) => [
    format.code(passenger.seat),
    [passenger.name, passenger.idNumber && format.code(passenger.idNumber), ...ageNotes(passenger, t)]
      .filter(Boolean)
      .join(' · '),
  ]);
  return printedPage(language, [
    '<main style="max-width:72mm">',
    ...[
      format.company(trip.carrier),
      format.route(sale.originCity, sale.destCity),
      format.list([format.date(departure), format.time(departure)]),
    ].map(printedText('h3')),
    printedText('p')(format.stopPlace(format.place(leg.carrier, leg.departurePoint), leg.departurePointAr)),
    printedTable({ columns: [t('boarding.list.seat'), t('boarding.list.name')], rows: passengers }),
    qrSvg(sale.qrToken),
    printedText('p')(t('boarding.scan.code')),
    printedText('h1')(format.code(groupTicketCode(sale.code))),
    ...[
      `${t('counter.cash')} · ${format.money(cashBackFor(sale, sale.seats))}`,
      sale.soldBy ? t('boarding.manifest.soldBy', { name: sale.soldBy }) : '',
      format.phone(trip.carrier.phone),
    ].map(printedText('p')),
    '</main>',
  ]);
}
