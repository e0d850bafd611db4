import {
  cancelTrip,
  delayTrip,
  editTrip,
  getCarrierTrip,
  listCarrierTrips,
  previewTripEdit,
  repeatTrip,
  setTripStatus,
} from '@intercity/core/contract/transport/timetable';
import { createTrip } from '@intercity/core/contract/transport/trips';
import { transact, type Context, type Tx } from '../../../kernel/context';
import { route, type Staff } from '../../../kernel/route';
import type { Module } from '../../../kernel/module';
import { COUNTER_SMS_JOB, pruneCounterNews, sendCounterSms } from '../bookings/passenger-news.service';
import { seatsWithdrawn, ticketChanged, tripCancelled, tripDelayed, tripMoved } from '../bookings/trip-news.notices';
import { readTrip } from '../trips/trips.service';
import { delayOwnTrip } from './delays.service';
import { readCarrierTrip, repeatOwnTrip } from './series.service';
import { listOwnTrips, publishOwnTrip } from './timetable.service';
import { editOwnTrips, previewOwnEdit } from './trip-edits.service';
import { advanceTrip, cancelOwnTrips, closeForgottenTrips } from './trip-status.service';

/** A handler that makes one change to the trip in its path, in one transaction. */
function onTrip<Body, Answer>(change: (tx: Tx, staff: Staff, tripId: string, body: Body) => Promise<Answer>) {
  return (context: Context, request: { caller: Staff; params: { id: string }; body: Body }): Promise<Answer> =>
    transact(context, (tx) => change(tx, request.caller, request.params.id, request.body), request.params.id);
}

export const timetableModule: Module = {
  notices: [tripCancelled, tripMoved, tripDelayed, ticketChanged, seatsWithdrawn],
  jobs: { [COUNTER_SMS_JOB]: sendCounterSms },
  dueWork: [closeForgottenTrips, pruneCounterNews],
  routes: [
    route(listCarrierTrips, (context, { caller, query }) => listOwnTrips(context, caller.orgId, query)),
    route(createTrip, (context, { caller, body }) => transact(context, (tx) => publishOwnTrip(tx, caller, body)), {
      sameAs: ({ body }) => ['trip', body],
      reread: (context, _request, id) => readTrip(context, id),
    }),
    route(getCarrierTrip, (context, { caller, params }) => readCarrierTrip(context, caller.orgId, params.id)),
    route(previewTripEdit, (context, { caller, params, body }) =>
      previewOwnEdit(context, caller.orgId, params.id, body),
    ),
    route(editTrip, onTrip(editOwnTrips)),
    route(repeatTrip, onTrip(repeatOwnTrip)),
    route(setTripStatus, onTrip(advanceTrip)),
    route(delayTrip, onTrip(delayOwnTrip)),
    route(cancelTrip, onTrip(cancelOwnTrips)),
  ],
};
