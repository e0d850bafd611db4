import type { Trip } from '@intercity/core/contract/transport/trips';
import type { Format } from '@/locales/formats';

export function tripLine(
  { originCity, destCity, departAt }: Pick<Trip, 'originCity' | 'destCity' | 'departAt'>,
  format: Format,
): string {
  return `${format.route(originCity, destCity)} · ${format.dayTime(departAt)}`;
}
