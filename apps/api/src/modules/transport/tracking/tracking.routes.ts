import { getTracking, reportPositions } from '@intercity/core/contract/transport/tracking';
import { transact } from '../../../kernel/context';
import { route } from '../../../kernel/route';
import type { Module } from '../../../kernel/module';
import { recordPositions } from './positions.service';
import { readTracking } from './tracking.service';

export const trackingModule: Module = {
  routes: [
    route(reportPositions, (context, { caller, body }) =>
      transact(context, (tx) => recordPositions(tx, caller, body), body.tripId),
    ),
    route(getTracking, (context, { caller, params, query }) =>
      readTracking(context, caller, params.id, query.bookingId),
    ),
  ],
};
