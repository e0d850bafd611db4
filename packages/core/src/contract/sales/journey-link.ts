import * as z from 'zod';
import { idInput, townInput } from '../common/fields';

/** A link never stands in the way of a purchase: one that does not fit, such as another traveller's, is left out. */
export const journeyLink = z.object({
  /** The caller's order from which this one is made. The two then form a journey. */
  fromOrderId: idInput.optional(),
  /** The second leg of a trip with a change, to be bought next. */
  thenTripId: idInput.optional(),
  /** Where that leg is left: by default, the end of its trip. It is boarded where this one ends. */
  thenDest: townInput.optional(),
});
export type JourneyLink = z.output<typeof journeyLink>;
