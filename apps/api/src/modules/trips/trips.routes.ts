import { createTrip, getTrip } from '@intercity/core/contract/trips';
import { transact } from '../../context';
import { found, invalidField } from '../../middleware/refusal';
import { route } from '../../middleware/route';
import type { Area } from '../area';
import { audit } from '../audit/audit.service';
import { insertTrips, readTrip } from './trips.service';

export const tripsArea: Area = {
  routes: [
    route(createTrip, (context, { caller, body }) =>
      transact(context, async (tx) => {
        if (body.departAt <= tx.now()) throw invalidField('departAt', 'in_the_past');
        const trip = await readTrip(tx, found((await insertTrips(tx, caller.orgId, body, [body.departAt]))[0]));
        await audit(tx, caller.id, 'trip.create', trip.id);
        return trip;
      }),
    ),
    route(getTrip, (context, { params }) => readTrip(context, params.id)),
  ],
};
