import { vehicleFields, type Vehicle, type VehicleFields } from '@intercity/core/contract/rental/vehicles';

export interface VehicleDraft extends Pick<
  Vehicle,
  | 'photos'
  | 'city'
  | 'make'
  | 'model'
  | 'description'
  | 'driverOption'
  | 'dayRateMRU'
  | 'driverDayRateMRU'
  | 'depositMRU'
  | 'instantBooking'
> {
  type: string;
  transmission: string;
  fuel: string;
  year: string;
  seats: string;
}

export const BLANK_VEHICLE: VehicleDraft = {
  photos: [],
  city: '',
  type: '',
  make: '',
  model: '',
  year: '',
  seats: '',
  transmission: '',
  fuel: '',
  description: '',
  driverOption: 'both',
  dayRateMRU: '',
  driverDayRateMRU: '',
  depositMRU: '',
  instantBooking: false,
};

export function draftOf(vehicle: Vehicle): VehicleDraft {
  return { ...vehicleFields.parse(vehicle), year: String(vehicle.year), seats: String(vehicle.seats) };
}

export function inputOf(draft: VehicleDraft): unknown {
  return {
    ...draft,
    driverDayRateMRU: draft.driverOption === 'self' ? undefined : draft.driverDayRateMRU,
    depositMRU: draft.depositMRU.trim() || undefined,
  };
}

export function changedFields(
  fields: VehicleFields,
  draft: VehicleDraft,
  opened: VehicleDraft,
): Partial<VehicleFields> {
  const isChanged = (name: keyof VehicleDraft): boolean => String(draft[name]) !== String(opened[name]);
  return Object.fromEntries(Object.entries(fields).filter(([name]) => isChanged(name as keyof VehicleDraft)));
}
