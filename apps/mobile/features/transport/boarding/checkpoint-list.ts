import type { Passenger } from '@intercity/core/contract/transport/boarding';
import type { Language } from '@intercity/core/contract/common/fields';
import type { Trip } from '@intercity/core/contract/transport/trips';
import { countInfants, passengersAt } from '@intercity/core/rules/transport/passenger-lists';
import { allStops } from '@intercity/core/rules/transport/stops';
import { FORMATS } from '@/locales/formats';
import { translator } from '@/locales/translator';
import { shownName } from '../staff/passenger-notes';
import { printedPage, printedTable, printedText, type Table } from '../staff/printed-page';
import { tripLine } from '../staff/trip-line';

interface Listed {
  trip: Trip;
  passengers: Passenger[];
  /** Lists only those who are on board when the coach leaves this stop. */
  town?: string;
}

function headcount(passengers: Passenger[], language: Language): string {
  const [t, infants] = [translator(language), countInfants(passengers)];
  const seated = t('common.passengers', { count: passengers.length });
  return infants > 0 ? FORMATS[language].list([seated, t('search.party.infants', { count: infants })]) : seated;
}

/** An infant has a line of its own, under the passenger who holds it. */
function passengerTable({ trip, passengers }: Listed, language: Language): Table {
  const [t, format] = [translator(language), FORMATS[language]];
  const ends = trip.stops.length > 0 ? (['from', 'to'] as const) : [];
  return {
    columns: (['seat', 'name', 'idNumber', ...ends, 'boarded'] as const).map((name) => t(`boarding.list.${name}`)),
    rows: passengers.flatMap((passenger) => {
      const { seat, idNumber, infantName, origin, dest, boardedAt } = passenger;
      const row = (who: string, id: string): string[] => [
        ...[format.code(seat), who, id],
        ...ends.map((end) => format.town(end === 'from' ? origin : dest)),
        boardedAt ? '✓' : '',
      ];
      const seated = row(shownName(passenger, t), idNumber ? format.code(idNumber) : '');
      if (infantName === null) return [seated];
      return [seated, row([infantName, t('boarding.list.infant')].filter(Boolean).join(' · '), '')];
    }),
  };
}

function stopTable({ trip, passengers, town }: Listed, language: Language): Table {
  const [t, format] = [translator(language), FORMATS[language]];
  const seatsOf = (group: Passenger[]): string =>
    group.length > 0 ? format.seats(group.map(({ seat }) => seat)) : '–';
  return {
    columns: [
      t('boarding.manifest.stop'),
      t('boarding.list.boarding'),
      t('boarding.list.leaving'),
      t('boarding.list.aboard'),
    ],
    rows: (town ? [town] : allStops(trip).map(({ city }) => city)).map((city) => {
      const { boarding, leaving, aboard } = passengersAt(city, trip, passengers);
      return [format.town(city), seatsOf(boarding), seatsOf(leaving), headcount(aboard, language)];
    }),
  };
}

function listOf(listed: Listed, language: Language): { heading: string[]; people: Table; stops: Table | null } {
  const [t, format] = [translator(language), FORMATS[language]];
  const { trip, town } = listed;
  const passengers = town ? passengersAt(town, trip, listed.passengers).aboard : listed.passengers;
  const where = town ? [t('boarding.list.leavingStop', { town: format.town(town) })] : [];
  return {
    heading: [format.company(trip.carrier), tripLine(trip, format), ...where, headcount(passengers, language)],
    people: passengerTable({ trip, passengers }, language),
    stops: trip.stops.length > 0 ? stopTable(listed, language) : null,
  };
}

export function checkpointText(listed: Listed, language: Language): string {
  const { heading, people, stops } = listOf(listed, language);
  const byStop = stops?.rows.map((cells) =>
    cells.map((cell, index) => (index === 0 ? cell : `${stops.columns[index]}: ${cell}`)).join(' · '),
  );
  return [heading, people.rows.map((cells) => cells.filter(Boolean).join(' · ')), byStop ?? []]
    .map((lines) => lines.join('\n'))
    .join('\n\n')
    .trim();
}

/** Empty cells leave room to write a name or a number by hand. */
export function checkpointHtml(listed: Listed, language: Language): string {
  const { heading, people, stops } = listOf(listed, language);
  return printedPage(language, [
    ...heading.map(printedText('h3')),
    printedTable(people),
    stops ? printedTable(stops) : '',
  ]);
}
