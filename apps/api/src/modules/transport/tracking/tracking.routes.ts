import { getTracking, reportPositions } from '@intercity/core/contract/transport/tracking';
import { route } from '../../route';
import type { Module } from '../../module';
import { readTracking, recordPositions } from './tracking.service';

export const trackingModule: Module = {
  routes: [
    route(reportPositions, async (context, { caller, body }) => ({
      isTracked: await recordPositions(context, caller.orgId, body.tripId, body.positions),
    })),
    route(getTracking, (context, { caller, params }) => readTracking(context, caller, params.id)),
  ],
};
