import { getTrip } from '@intercity/core/contract/trips';
import { route } from '../../middleware/route';
import type { Area } from '../area';
import { readTrip } from './trips.service';

export const tripsArea: Area = {
  routes: [route(getTrip, (context, { params }) => readTrip(context, params.id))],
};
