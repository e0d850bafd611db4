import { cancelBooking, getSeatMap } from '@intercity/core/contract/transport/bookings';
import { moveSeats } from '@intercity/core/contract/transport/changes';
import { useApiMutation, type Write } from '@/lib/api/hooks';
import { cacheBooking } from '../booking/queries';

export function useCancelPassengers(onSuccess: () => void): Write<typeof cancelBooking> {
  return useApiMutation(cancelBooking, { updates: cacheBooking, changes: ['orders', 'payments', 'points'], onSuccess });
}

export function useMoveSeats(onSuccess: () => void): Write<typeof moveSeats> {
  return useApiMutation(moveSeats, {
    updates: cacheBooking,
    invalidates: [getSeatMap],
    changes: ['orders'],
    onSuccess,
  });
}
