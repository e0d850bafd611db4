import type { Party } from '../../contract/transport/party';

export interface Headcount {
  adults: number;
  children: number;
  infants: number;
}

/** A party never counts more children than seats, nor more infants than laps. */
export function headcountOf({ pax, children = 0, infants = 0 }: Party): Headcount {
  const adults = Math.max(pax - children, 0);
  return { adults, children: pax - adults, infants: Math.min(infants, adults) };
}

export function partyOf({ adults, children, infants }: Headcount): Required<Party> {
  return { pax: adults + children, children, infants: Math.min(infants, adults) };
}
