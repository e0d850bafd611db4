import { extendRental, getRental, requestRental, type Rental } from '@intercity/core/contract/rental/rentals';
import { isOpen, waitingExtension } from '@intercity/core/rules/rental/steps';
import { cacheAnswer } from '@/lib/api/cache';
import { useApiMutation, useApiQuery, type Read, type Write } from '@/lib/api/hooks';

const WAITING_POLL_MS = 5000;
const POLL_MS = 30_000;

/** Money that comes late may still revive a rental that lapsed. */
export function rentalPoll(rental: Rental | undefined): number | false {
  if (rental && (rental.expiresAt ?? waitingExtension(rental))) return WAITING_POLL_MS;
  return !rental || isOpen(rental) || rental.ending === 'lapsed' ? POLL_MS : false;
}

export function useRental(id: string): Read<typeof getRental> {
  return useApiQuery(getRental, { params: { id } }, { keep: true, follows: ['orders'], poll: rentalPoll });
}

export function useRequestRental(onSuccess: (rental: Rental) => void): Write<typeof requestRental> {
  return useApiMutation(requestRental, {
    updates: (rental) => cacheAnswer(getRental, { params: { id: rental.id } }, rental, { keep: true }),
    changes: ['orders', 'points'],
    onSuccess,
  });
}

export function useExtendRental(onSuccess: (extension: Rental) => void): Write<typeof extendRental> {
  return useApiMutation(extendRental, { changes: ['orders', 'points'], onSuccess });
}
