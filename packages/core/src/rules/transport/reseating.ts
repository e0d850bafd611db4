import { bestSeatsTogether, seatGap } from './best-seats';
import type { Stretch } from './stops';

export interface SeatedPassenger extends Stretch {
  /** The same for those who travel together. */
  party: string;
  seat: string;
}

/** Where a search for seats gives up. Finding an arrangement around fixed seats is NP-hard. */
const MAX_DEAD_ENDS = 2000;

/** One bit for each hop between two neighbouring stops. */
const hopsOf = ({ fromStop, toStop }: Stretch): number => (1 << toStop) - (1 << fromStop);

function aboardAt<Passenger extends Stretch>(passengers: readonly Passenger[], stop: number): Passenger[] {
  return passengers.filter(({ fromStop, toStop }) => fromStop <= stop && stop < toStop);
}

/** How many seats are lacking where the vehicle is fullest, and who rides where any are. */
export function overcrowding<Passenger extends Stretch>(
  passengers: readonly Passenger[],
  seatCount: number,
): { missingSeats: number; crowded: Passenger[] } {
  const boardingStops = new Set(passengers.map(({ fromStop }) => fromStop));
  const loads = [...boardingStops].map((stop) => aboardAt(passengers, stop)).filter(({ length }) => length > seatCount);
  const crowded = new Set(loads.flat());
  return {
    missingSeats: Math.max(0, ...loads.map(({ length }) => length - seatCount)),
    crowded: passengers.filter((passenger) => crowded.has(passenger)),
  };
}

class Seating {
  readonly given = new Map<SeatedPassenger, string>();
  private readonly hopsTaken: Map<string, number>;

  constructor(
    private readonly passengers: readonly SeatedPassenger[],
    private readonly seats: readonly string[],
  ) {
    this.hopsTaken = new Map(seats.map((seat) => [seat, 0]));
  }

  /** A seat that the vehicle does not have is taken all the way. */
  takenOn = (seat: string): number => this.hopsTaken.get(seat) ?? -1;

  isFree = (seat: string, stretch: Stretch): boolean => (this.takenOn(seat) & hopsOf(stretch)) === 0;

  sit(passenger: SeatedPassenger, seat: string): void {
    this.given.set(passenger, seat);
    this.hopsTaken.set(seat, this.takenOn(seat) | hopsOf(passenger));
  }

  rise(passenger: SeatedPassenger, seat: string): void {
    this.given.delete(passenger);
    this.hopsTaken.set(seat, this.takenOn(seat) & ~hopsOf(passenger));
  }

  /** The free seats, nearest first to those of the party who are seated, or else to the best place for all of them. */
  choicesFor(passenger: SeatedPassenger): string[] {
    const free = this.seats.filter((seat) => this.isFree(seat, passenger));
    const party = this.passengers.filter((other) => other.party === passenger.party);
    const seated = party.flatMap((member) => this.given.get(member) ?? []);
    const soldElsewhere = party.length === 1 ? free.filter((seat) => this.takenOn(seat) !== 0) : [];
    const near = seated.length > 0 ? seated : bestSeatsTogether(free, party.length, soldElsewhere);
    const distance = (seat: string): number => near.reduce((sum, other) => sum + seatGap(seat, other), 0);
    return free.sort((one, other) => distance(one) - distance(other));
  }
}

function aroundKeptSeats(passengers: readonly SeatedPassenger[], seats: readonly string[]): Seating | null {
  const seating = new Seating(passengers, seats);
  for (const passenger of passengers) if (seats.includes(passenger.seat)) seating.sit(passenger, passenger.seat);
  const waiting = passengers.filter((passenger) => !seating.given.has(passenger));
  let deadEnds = 0;

  function seatFrom(index: number): boolean {
    const passenger = waiting[index];
    if (!passenger) return true;
    // Seats that are taken alike, wherever someone still needs one, fail alike.
    const hopsNeeded = waiting.slice(index).reduce((hops, other) => hops | hopsOf(other), 0);
    const tried = new Set<number>();
    for (const seat of seating.choicesFor(passenger)) {
      const hopsInTheWay = seating.takenOn(seat) & hopsNeeded;
      if (tried.has(hopsInTheWay) || deadEnds > MAX_DEAD_ENDS) continue;
      tried.add(hopsInTheWay);
      seating.sit(passenger, seat);
      if (seatFrom(index + 1)) return true;
      seating.rise(passenger, seat);
    }
    deadEnds++;
    return false;
  }
  return seatFrom(0) ? seating : null;
}

/** Seating people as they board always works if there is room, at the price of some seats that could have been kept. */
function asTheyBoard(passengers: readonly SeatedPassenger[], seats: readonly string[]): Seating {
  const seating = new Seating(passengers, seats);
  for (const stop of new Set(passengers.map(({ fromStop }) => fromStop))) {
    const boarding = passengers.filter(({ fromStop }) => fromStop === stop);
    for (const passenger of boarding)
      if (seating.isFree(passenger.seat, passenger)) seating.sit(passenger, passenger.seat);
    for (const passenger of boarding.filter((candidate) => !seating.given.has(candidate))) {
      const awaited = passengers.filter(({ fromStop }) => stop < fromStop && fromStop < passenger.toStop);
      const displacedFrom = (seat: string): number => awaited.filter((other) => other.seat === seat).length;
      const [seat = ''] = seating.choicesFor(passenger).sort((one, other) => displacedFrom(one) - displacedFrom(other));
      seating.sit(passenger, seat);
    }
  }
  return seating;
}

/** Those with the most seats to find choose while there is still room to sit together, and someone alone chooses last. */
function largestPartiesFirst(passengers: readonly SeatedPassenger[], seats: readonly string[]): SeatedPassenger[] {
  const parties = new Map<string, SeatedPassenger[]>();
  for (const passenger of passengers)
    parties.set(passenger.party, [...(parties.get(passenger.party) ?? []), passenger]);
  const lost = (party: SeatedPassenger[]): number => party.filter(({ seat }) => !seats.includes(seat)).length;
  return [...parties.values()].sort((one, other) => lost(other) - lost(one) || other.length - one.length).flat();
}

/**
 * Each passenger's seat in another vehicle, in their order, or null if it is too small. Those whose seat code exists keep
 * it, and the others sit near their party. A kept seat gives way only when someone would otherwise be left behind.
 */
export function reseat(passengers: readonly SeatedPassenger[], seats: readonly string[]): string[] | null {
  if (overcrowding(passengers, seats.length).missingSeats > 0) return null;
  const byNeed = largestPartiesFirst(passengers, seats);
  const byStop = [...byNeed].sort((one, other) => one.fromStop - other.fromStop);
  // In a nearly full vehicle, the search finds its way far sooner in the order of boarding.
  const { given } = aroundKeptSeats(byNeed, seats) ?? aroundKeptSeats(byStop, seats) ?? asTheyBoard(byStop, seats);
  return passengers.map((passenger) => given.get(passenger) ?? passenger.seat);
}
