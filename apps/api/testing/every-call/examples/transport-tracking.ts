import { getTracking, reportPositions } from '@intercity/core/contract/transport/tracking';
import { publishTrip } from '../../purchases';
import { example, type Example } from '../example';

export const TRACKING_EXAMPLES: Example[] = [
  example(getTracking, ['traveller', 'carrier'], async (scene) => {
    const { id, tripId } = await scene.ticket();
    return { params: { id: tripId }, query: { bookingId: id } };
  }),
  example(reportPositions, ['carrier'], async (scene) => ({
    body: {
      tripId: (await publishTrip(scene.carrier, { inMinutes: 20 })).id,
      positions: [{ lat: 18.1, lng: -15.9, speedKmh: 60, recordedAt: scene.inMinutes(0) }],
    },
  })),
];
