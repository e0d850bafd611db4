import * as z from 'zod';
import { MAX_SEATS_PER_BOOKING } from '../../rules/transport/seats';
import { wholeNumberInput } from '../common/fields';

/** Who travels. */
export const partyQuery = z.object({
  /** The seats wanted, for adults and children. */
  pax: wholeNumberInput(1, MAX_SEATS_PER_BOOKING).default(1),
  /** How many of those seats are for children under 12. */
  children: wholeNumberInput(0, MAX_SEATS_PER_BOOKING).optional(),
  /** On a lap, with no seat and no fare. */
  infants: wholeNumberInput(0, MAX_SEATS_PER_BOOKING).optional(),
});
export type Party = z.output<typeof partyQuery>;
