import {
  blockVehicle,
  createVehicle,
  editUsualTerms,
  editVehicle,
  getFleetCalendar,
  getFleetVehicle,
  getUsualTerms,
  listFleet,
  unblockVehicle,
} from '@intercity/core/contract/rental/vehicles';
import type { Day } from '@intercity/core/rules/time';
import { cacheAnswer } from '@/lib/api/cache';
import { useApiMutation, useApiPages, useApiQuery, type Paged, type Read, type Write } from '@/lib/api/hooks';

const CALENDARS = [getFleetVehicle, getFleetCalendar];

export function useFleet(retired = false): Paged<typeof listFleet> {
  return useApiPages(listFleet, { query: { retired } });
}

export function useFleetVehicle(id: string): Read<typeof getFleetVehicle> {
  return useApiQuery(getFleetVehicle, { params: { id } }, { enabled: id !== '', follows: ['orders'] });
}

export function useFleetCalendar(from: Day, days: number): Paged<typeof getFleetCalendar> {
  return useApiPages(getFleetCalendar, { query: { from, days } }, { follows: ['orders'] });
}

export function useUsualTerms(): Read<typeof getUsualTerms> {
  return useApiQuery(getUsualTerms, {});
}

export function useCreateVehicle(): Write<typeof createVehicle> {
  return useApiMutation(createVehicle, { invalidates: [listFleet, getFleetCalendar] });
}

export function useEditVehicle(): Write<typeof editVehicle> {
  return useApiMutation(editVehicle, { invalidates: [listFleet, ...CALENDARS] });
}

export function useBlockDates(): Write<typeof blockVehicle> {
  return useApiMutation(blockVehicle, { invalidates: CALENDARS });
}

export function useUnblockDates(): Write<typeof unblockVehicle> {
  return useApiMutation(unblockVehicle, { invalidates: CALENDARS });
}

export function useEditUsualTerms(): Write<typeof editUsualTerms> {
  return useApiMutation(editUsualTerms, {
    updates: (usual) => cacheAnswer(getUsualTerms, {}, usual),
    invalidates: [listFleet, getFleetVehicle],
  });
}
