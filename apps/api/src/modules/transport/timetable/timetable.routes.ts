import {
  cancelTrip,
  editTrip,
  listCarrierTrips,
  repeatTrip,
  setTripStatus,
} from '@intercity/core/contract/transport/timetable';
import { createTrip } from '@intercity/core/contract/transport/trips';
import { transact } from '../../../context';
import { route } from '../../route';
import type { Module } from '../../module';
import { COUNTER_SMS_JOB, sendCounterSms } from '../bookings/passenger-news.service';
import { tripCancelled, tripMoved } from '../bookings/trip-news.notices';
import { readTrip } from '../trips/trips.service';
import { listOwnTrips, publishOwnTrip, repeatOwnTrip } from './timetable.service';
import { editOwnTrip } from './trip-edits.service';
import { advanceTrip, cancelOwnTrip, closeForgottenTrips } from './trip-status.service';

export const timetableModule: Module = {
  notices: [tripCancelled, tripMoved],
  jobs: { [COUNTER_SMS_JOB]: sendCounterSms },
  dueWork: [closeForgottenTrips],
  routes: [
    route(listCarrierTrips, (context, { caller, query }) => listOwnTrips(context, caller.orgId, query)),
    route(createTrip, (context, { caller, body }) => transact(context, (tx) => publishOwnTrip(tx, caller, body)), {
      sameAs: ({ body }) => ['trip', body],
      reread: (context, _request, id) => readTrip(context, id),
    }),
    route(editTrip, (context, { caller, params, body }) =>
      transact(context, (tx) => editOwnTrip(tx, caller, params.id, body)),
    ),
    route(repeatTrip, (context, { caller, params, body }) =>
      transact(context, (tx) => repeatOwnTrip(tx, caller, params.id, body)),
    ),
    route(setTripStatus, (context, { caller, params, body }) =>
      transact(context, (tx) => advanceTrip(tx, caller, params.id, body.status)),
    ),
    route(cancelTrip, (context, { caller, params }) => transact(context, (tx) => cancelOwnTrip(tx, caller, params.id))),
  ],
};
