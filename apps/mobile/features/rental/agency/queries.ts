import type { RequestOf } from '@intercity/core/contract/common/call';
import { getAgencyDay, rentAtCounter } from '@intercity/core/contract/rental/agency';
import {
  acceptRental,
  assignDriver,
  cancelRental,
  declineRental,
  getRental,
  listAgencyRentals,
  markNoShow,
  pickUpRental,
  recordCashBack,
  returnRental,
  undoPickUp,
  type Rental,
} from '@intercity/core/contract/rental/rentals';
import { toast } from '@/components/Toast';
import { hasCode } from '@/lib/api/api-error';
import { cacheAnswer } from '@/lib/api/cache';
import { errorMessage } from '@/lib/api/error-message';
import { useApiMutation, useApiPages, useApiQuery, type Paged, type Read, type Write } from '@/lib/api/hooks';
import { useT } from '@/lib/i18n/language';
import { rentalPoll } from '../rentals/queries';

const LIST_POLL_MS = 20_000;

const STEP_CALLS = {
  accept: acceptRental,
  decline: declineRental,
  driver: assignDriver,
  pickup: pickUpRental,
  return: returnRental,
  undo_pickup: undoPickUp,
  no_show: markNoShow,
  cancel: cancelRental,
  cash_back: recordCashBack,
};

function cacheRental(rental: Rental): void {
  cacheAnswer(getRental, { params: { id: rental.id } }, rental);
}

export function useAgencyRentals(query: RequestOf<typeof listAgencyRentals>['query']): Paged<typeof listAgencyRentals> {
  return useApiPages(listAgencyRentals, { query }, { poll: LIST_POLL_MS, follows: ['orders'] });
}

export function useAgencyDay(): Read<typeof getAgencyDay> {
  return useApiQuery(getAgencyDay, {}, { poll: LIST_POLL_MS, follows: ['orders'] });
}

export function useAgencyRental(id: string): Read<typeof getRental> {
  return useApiQuery(getRental, { params: { id } }, { poll: rentalPoll, follows: ['orders'] });
}

export function useRentalStep<Step extends keyof typeof STEP_CALLS>(
  step: Step,
  onSuccess: () => void,
): Write<(typeof STEP_CALLS)[Step]> {
  const t = useT();
  return useApiMutation(STEP_CALLS[step], {
    updates: cacheRental,
    changes: ['orders'],
    onSuccess,
    // A colleague or a deadline got there first: the reload takes the sheet away, so the reason goes in a toast.
    onError: (error) => hasCode(error, 'wrong_status', 'not_cancellable') && toast(errorMessage(error, t), 'danger'),
  });
}

export function useRentAtCounter(): Write<typeof rentAtCounter> {
  return useApiMutation(rentAtCounter, { updates: cacheRental, changes: ['orders'] });
}
