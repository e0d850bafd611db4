import type { Trip } from '@intercity/core/contract/transport/trips';
import type { ReactNode } from 'react';
import { Pill } from '@/components/Pill';
import type { Tone } from '@/components/tokens';
import { useT } from '@/lib/i18n/language';

const TONES: Record<Trip['status'], Tone> = {
  scheduled: 'neutral',
  boarding: 'warning',
  en_route: 'progress',
  arrived: 'success',
  cancelled: 'danger',
};

export function TripStatusPill({ status }: Pick<Trip, 'status'>): ReactNode {
  const t = useT();
  return <Pill tone={TONES[status]} label={t(`carrier.status.${status}`)} />;
}
