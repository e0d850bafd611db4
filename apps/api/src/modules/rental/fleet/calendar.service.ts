import type { ParsedRequestOf } from '@intercity/core/contract/common/call';
import type { Page } from '@intercity/core/contract/common/fields';
import type { CalendarVehicle, getFleetCalendar } from '@intercity/core/contract/rental/vehicles';
import { instantAt, plusDays } from '@intercity/core/rules/time';
import type { Scope } from '../../../kernel/context';
import { blocksOf } from './blocks.service';
import { fleetOf } from './fleet.service';

export async function fleetCalendar(
  scope: Scope,
  agencyId: string,
  { from, days, ...request }: ParsedRequestOf<typeof getFleetCalendar>['query'],
): Promise<Page<CalendarVehicle>> {
  const { items, nextCursor } = await fleetOf(scope, agencyId, { ...request, retired: false });
  const vehicleIds = items.map(({ id }) => id);
  const blocks = await blocksOf(scope, vehicleIds, { start: instantAt(from), end: instantAt(plusDays(from, days)) });
  return {
    nextCursor,
    items: items.map(({ id, city, make, model, year, plate }) => ({
      ...{ id, city, make, model, year, plate },
      blocks: blocks.filter(({ vehicleId }) => vehicleId === id),
    })),
  };
}
