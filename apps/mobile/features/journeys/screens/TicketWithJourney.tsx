import type { ReactNode } from 'react';
import { TicketScreen } from '@/features/transport';
import { JourneyNotice } from '../plans/JourneyNotice';
import { RelatedToOrder } from './RelatedToOrder';

export function TicketWithJourney(): ReactNode {
  return <TicketScreen Notice={JourneyNotice} Related={RelatedToOrder} />;
}
