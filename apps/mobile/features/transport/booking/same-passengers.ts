import { namePassengers, type Booking, type PassengerInput } from '@intercity/core/contract/transport/bookings';
import { write } from '@/lib/api/write';
import { readBooking, REVISED } from './queries';

const peopleOf = ({ passengers }: Booking): Omit<PassengerInput, 'seat'>[] =>
  passengers.map(({ name, idNumber, kind, infantName }) => ({ name, idNumber, kind, infantName }));

/** In whichever seats. */
export function haveSamePassengers(one: Booking, other: Booking): boolean {
  const [these, those] = [one, other].map((booking) =>
    peopleOf(booking)
      .map((person) => JSON.stringify(person))
      .sort()
      .join(),
  );
  return these === those;
}

/** Gives another leg the passengers that were just saved, if it had the same ones before. */
export async function copyPassengers(id: string, before: Booking, saved: Booking): Promise<void> {
  const leg = await readBooking(id);
  if (!haveSamePassengers(leg, before)) return;
  const passengers = leg.seats.map((seat, index) => ({ ...peopleOf(saved)[index], seat }));
  await write(namePassengers, { params: { id }, body: { passengers } }, REVISED);
}
