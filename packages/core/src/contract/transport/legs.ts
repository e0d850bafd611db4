import * as z from 'zod';
import { MAX_UNPAID_BOOKINGS } from '../../rules/transport/seats';
import { defineCall } from '../common/call';
import { checkout } from '../sales';
import { holdSeats, isDistinct, seatsInput } from './bookings';
import { partyQuery } from './party';

const leg = holdSeats.body.extend({
  /** Left out, the best `pax` seats together. */
  seats: seatsInput.min(1, 'no_seats').optional(),
  pax: partyQuery.shape.pax,
});

export const holdLegs = defineCall({
  summary: 'Hold seats on all of these trips or on none, as one journey and one checkout',
  method: 'POST',
  path: '/holds/together',
  access: 'signed_in',
  body: z.object({
    legs: z
      .array(leg)
      .min(1, 'required')
      .max(MAX_UNPAID_BOOKINGS)
      .refine((legs) => isDistinct(legs.map(({ tripId }) => tripId)), 'repeated'),
  }),
  response: checkout,
  status: 201,
});
