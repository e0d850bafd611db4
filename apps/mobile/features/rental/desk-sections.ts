import { rentAtCounter } from '@intercity/core/contract/rental/agency';
import { getFleetCalendar, listFleet } from '@intercity/core/contract/rental/vehicles';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import CarFront from 'lucide-react-native/icons/car-front';
import Inbox from 'lucide-react-native/icons/inbox';
import type { DeskSection } from '@/components/desk';
import { onDemand } from '@/components/on-demand';

export const AGENCY_SECTIONS: DeskSection[] = [
  {
    href: '/agency',
    label: 'fleet.inbox.title',
    icon: Inbox,
    List: onDemand(async () => (await import('./agency/AgencyHomeScreen')).AgencyHomeScreen),
    opens: ['/agency/rentals'],
  },
  { href: '/agency/walk-in', label: 'fleet.walkIn.title', icon: Banknote, needs: rentAtCounter },
  { href: '/agency/calendar', label: 'fleet.calendar.title', icon: CalendarRange, needs: getFleetCalendar },
  {
    href: '/agency/vehicles',
    label: 'fleet.title',
    icon: CarFront,
    needs: listFleet,
    List: onDemand(async () => (await import('./fleet/FleetScreen')).FleetScreen),
    opens: ['/agency/vehicles', '/agency/terms'],
  },
];
