import { compareSeats } from '@intercity/core/rules/transport/seats';
import type { Stretch } from '@intercity/core/rules/transport/stops';
import { isInParty, type Ticket } from './tickets.service';

export interface Selection extends Stretch {
  seats: string[];
  /** The first passenger's, until someone changes it. */
  buyerName: string;
  children?: number;
  infants?: number;
}

function newTicket(
  others: readonly Ticket[],
  { buyerName, children = 0, infants = 0, fromStop, toStop }: Selection,
): Ticket {
  const isFirst = others.length === 0;
  const isChild = !isFirst && others.filter(({ kind }) => kind === 'child').length < children;
  const holdsInfant = !isChild && others.filter(({ infantName }) => infantName !== null).length < infants;
  return {
    ...{ number: others.length + 1, seat: '', fromStop, toStop, state: 'unseated', fareMRU: '0', discountMRU: '0' },
    kind: isChild ? 'child' : 'adult',
    name: isFirst ? buyerName : '',
    idSealed: null,
    infantName: holdsInfant ? '' : null,
  };
}

/** Another booking's passengers, waiting for seats. They take the place of the first of any that are `known` already. */
export function carriedOver(tickets: readonly Ticket[], known: readonly Ticket[] = []): Ticket[] {
  const party = tickets.filter(isInParty);
  return [...party, ...known.slice(party.length)].map((ticket, index) => ({
    ...ticket,
    number: index + 1,
    state: 'unseated',
    discountMRU: '0',
  }));
}

/**
 * Puts an unpaid booking's passengers in exactly these seats. Whoever loses a seat gets the next new one, now or in a
 * later selection, so that nothing typed about them is lost.
 */
export function seatPassengers(known: readonly Ticket[], selection: Selection): Ticket[] {
  const { seats, fromStop, toStop } = selection;
  const tickets = [...known];
  while (tickets.length < seats.length) tickets.push(newTicket(tickets, selection));
  const stays = ({ state, seat }: Ticket): boolean => state !== 'unseated' && seats.includes(seat);
  const vacant = seats
    .filter((seat) => !tickets.some((ticket) => stays(ticket) && ticket.seat === seat))
    .sort(compareSeats);
  return tickets.map((ticket) => {
    const seat = stays(ticket) ? ticket.seat : vacant.shift();
    return { ...ticket, fromStop, toStop, seat: seat ?? ticket.seat, state: seat ? 'held' : 'unseated' };
  });
}
