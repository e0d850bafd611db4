import type { Terms } from '@intercity/core/contract/rental/terms';
import type { FleetVehicle, VehicleFields } from '@intercity/core/contract/rental/vehicles';
import { termsDraftOf, termsInputOf, type TermsDraft } from './terms-draft';

type Typed = Exclude<keyof VehicleFields, 'photos' | 'instantBooking' | 'terms'>;
export type VehicleDraft = Record<Typed, string> &
  Pick<FleetVehicle, 'photos' | 'instantBooking'> & { terms: TermsDraft };

const BLANK_TEXTS: Record<Typed, string> = {
  city: '',
  type: '',
  make: '',
  model: '',
  year: '',
  seats: '',
  plate: '',
  transmission: '',
  fuel: '',
  description: '',
  driverOption: 'both',
  dayRateMRU: '',
  driverDayRateMRU: '',
  depositMRU: '',
  weekPercent: '',
  monthPercent: '',
};

export function blankDraft(usualTerms: Terms): VehicleDraft {
  return { ...BLANK_TEXTS, photos: [], instantBooking: false, terms: termsDraftOf(usualTerms) };
}

export function draftOf(vehicle: FleetVehicle): VehicleDraft {
  const { photos, instantBooking, terms, driverOption, driverDayRateMRU } = vehicle;
  const texts = (Object.keys(BLANK_TEXTS) as Typed[]).map((name) => [name, String(vehicle[name] || '')] as const);
  return {
    ...{ ...BLANK_TEXTS, ...Object.fromEntries(texts), photos, instantBooking },
    // So that a vehicle which gains a driver is asked for the rate, and does not offer one for nothing.
    driverDayRateMRU: driverOption === 'self' ? '' : driverDayRateMRU,
    terms: termsDraftOf(terms),
  };
}

export function inputOf(draft: VehicleDraft): unknown {
  return {
    ...draft,
    driverDayRateMRU: draft.driverOption === 'self' ? undefined : draft.driverDayRateMRU,
    depositMRU: draft.depositMRU.trim() || undefined,
    weekPercent: draft.weekPercent.trim() || undefined,
    monthPercent: draft.monthPercent.trim() || undefined,
    terms: termsInputOf(draft.terms),
  };
}
