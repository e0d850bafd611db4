import type { ReactNode } from 'react';
import { TripResultsScreen } from '@/features/transport';
import { PartyVehicle } from '../plans/PartyVehicle';

export function ResultsWithVehicle(): ReactNode {
  return <TripResultsScreen OtherWay={PartyVehicle} />;
}
