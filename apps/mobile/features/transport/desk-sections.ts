import { listCashRefunds } from '@intercity/core/contract/transport/counter';
import Banknote from 'lucide-react-native/icons/banknote';
import Bus from 'lucide-react-native/icons/bus';
import { lazy } from 'react';
import type { DeskSection } from '@/components/desk';

export const CARRIER_SECTIONS: DeskSection[] = [
  {
    href: '/carrier',
    label: 'carrier.trips.title',
    icon: Bus,
    List: lazy(async () => ({ default: (await import('./timetable/CarrierHomeScreen')).CarrierHomeScreen })),
    opens: ['/carrier/trips'],
  },
  { href: '/carrier/refunds', label: 'carrier.refunds.title', icon: Banknote, needs: listCashRefunds },
];
