import type { ReactNode } from 'react';
import { TripResultsScreen } from '@/features/transport';
import { BookConnection } from '../buying/BookConnection';
import { RoundTripStep } from '../buying/RoundTripStep';
import { PartyVehicle } from '../plans/PartyVehicle';

export function ResultsInJourney(): ReactNode {
  return <TripResultsScreen Header={RoundTripStep} OtherWay={PartyVehicle} BookConnection={BookConnection} />;
}
