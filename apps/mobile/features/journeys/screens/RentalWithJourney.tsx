import type { ReactNode } from 'react';
import { RentalScreen } from '@/features/rental';
import { JourneyNotice } from '../plans/JourneyNotice';
import { RelatedToOrder } from './RelatedToOrder';

export function RentalWithJourney(): ReactNode {
  return <RentalScreen Notice={JourneyNotice} Related={RelatedToOrder} />;
}
