import { getJourney } from '@intercity/core/contract/journeys/journeys';
import { getOffers, getPartyVehicle, listReplacements } from '@intercity/core/contract/journeys/offers';
import { dayOf } from '@intercity/core/rules/time';
import { example, onRecord, type Example } from '../example';

export const JOURNEY_EXAMPLES: Example[] = [
  example(getPartyVehicle, 'anyone', async (scene) => ({
    query: { origin: 'nouakchott', dest: 'nouadhibou', date: dayOf((await scene.trip()).departAt) },
  })),
  ...onRecord('ticket', ['traveller'], [getJourney, getOffers, listReplacements]),
];
