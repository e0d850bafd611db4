import { listCashRefunds } from '@intercity/core/contract/transport/counter';
import Banknote from 'lucide-react-native/icons/banknote';
import Bus from 'lucide-react-native/icons/bus';
import type { DeskSection } from '@/components/desk';
import { onDemand } from '@/components/on-demand';

export const CARRIER_SECTIONS: DeskSection[] = [
  {
    href: '/carrier',
    label: 'carrier.trips.title',
    icon: Bus,
    List: onDemand(async () => (await import('./timetable/CarrierHomeScreen')).CarrierHomeScreen),
    opens: ['/carrier/trips'],
  },
  { href: '/carrier/refunds', label: 'counter.refunds.title', icon: Banknote, needs: listCashRefunds },
];
