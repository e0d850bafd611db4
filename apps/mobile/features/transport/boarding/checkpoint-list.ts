import type { Passenger } from '@intercity/core/contract/transport/boarding';
import type { Language } from '@intercity/core/contract/fields';
import type { Trip } from '@intercity/core/contract/transport/trips';
import { escapeHtml } from '@intercity/core/rules/html';
import { FORMATS } from '@/locales/formats';
import { translator } from '@/locales/translator';
import { tripLine } from '../staff/trip-line';

interface List {
  heading: string[];
  columns: string[];
  rows: string[][];
}

function listOf(trip: Trip, passengers: Passenger[], language: Language): List {
  const [t, format] = [translator(language), FORMATS[language]];
  return {
    heading: [trip.carrier.name, tripLine(trip, format), t('common.passengers', { count: passengers.length })],
    columns: [t('carrier.list.seat'), t('carrier.list.name'), t('carrier.list.idNumber'), t('carrier.list.boarded')],
    rows: passengers.map(({ seat, name, bookedBy, idNumber, boardedAt }) => [
      format.code(seat),
      name || (bookedBy && t('carrier.manifest.bookedBy', { name: bookedBy })),
      idNumber ? format.code(idNumber) : '',
      boardedAt ? '✓' : '',
    ]),
  };
}

export function checkpointText(trip: Trip, passengers: Passenger[], language: Language): string {
  const { heading, rows } = listOf(trip, passengers, language);
  return [...heading, '', ...rows.map((cells) => cells.filter(Boolean).join(' · '))].join('\n');
}

const element =
  (tag: string) =>
  (text: string): string =>
    `<${tag}>${escapeHtml(text)}</${tag}>`;

/** Empty cells leave room to write a name or a number by hand. */
export function checkpointHtml(trip: Trip, passengers: Passenger[], language: Language): string {
  const { heading, columns, rows } = listOf(trip, passengers, language);
  return `<!doctype html><html lang="${language}" dir="${language === 'ar' ? 'rtl' : 'ltr'}"><meta charset="utf-8">
<style>body{font-family:sans-serif}h3{margin:4px 0}table{width:100%;margin-top:12px;border-collapse:collapse}td,th{border:1px solid;padding:6px;text-align:start}</style>
${heading.map(element('h3')).join('')}
<table><thead><tr>${columns.map(element('th')).join('')}</tr></thead>
${rows.map((cells) => `<tr>${cells.map(element('td')).join('')}</tr>`).join('')}</table></html>`;
}
