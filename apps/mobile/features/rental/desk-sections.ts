import { listFleet } from '@intercity/core/contract/rental/vehicles';
import CarFront from 'lucide-react-native/icons/car-front';
import Inbox from 'lucide-react-native/icons/inbox';
import type { DeskSection } from '@/components/desk';
import { onDemand } from '@/components/on-demand';

export const AGENCY_SECTIONS: DeskSection[] = [
  {
    href: '/agency',
    label: 'fleet.inbox.title',
    icon: Inbox,
    List: onDemand(async () => (await import('./fleet/AgencyHomeScreen')).AgencyHomeScreen),
    opens: ['/agency/rentals'],
  },
  {
    href: '/agency/vehicles',
    label: 'fleet.title',
    icon: CarFront,
    needs: listFleet,
    List: onDemand(async () => (await import('./fleet/FleetScreen')).FleetScreen),
    opens: ['/agency/vehicles'],
  },
];
