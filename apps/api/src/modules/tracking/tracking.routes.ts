import { getTracking, reportPositions } from '@intercity/core/contract/tracking';
import { route } from '../../middleware/route';
import type { Area } from '../area';
import { readTracking, recordPositions } from './tracking.service';

export const trackingArea: Area = {
  routes: [
    route(reportPositions, async (context, { caller, body }) => ({
      isTracked: await recordPositions(context, caller.orgId, body.tripId, body.positions),
    })),
    route(getTracking, (context, { caller, params }) => readTracking(context, caller, params.id)),
  ],
};
