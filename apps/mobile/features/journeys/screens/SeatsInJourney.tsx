import type { ReactNode } from 'react';
import { SeatMapScreen, type SeatMapSlots } from '@/features/transport';
import { ClashWarning } from '../buying/ClashWarning';
import { goOn } from '../buying/go-on';
import { RoundTripStep } from '../buying/RoundTripStep';

const SLOTS: SeatMapSlots = {
  Notice: ({ trip, wish }) => (
    <>
      <RoundTripStep onlyIfLapsed search={wish} />
      <ClashWarning leg={trip} search={wish} />
    </>
  ),
  onHeld: (booking, wish) => goOn([booking], wish),
};

export function SeatsInJourney(): ReactNode {
  return <SeatMapScreen {...SLOTS} />;
}
