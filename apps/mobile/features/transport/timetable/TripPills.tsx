import type { Trip } from '@intercity/core/contract/transport/trips';
import type { ReactNode } from 'react';
import { Pill } from '@/components/Pill';
import type { Tone } from '@/components/tokens';
import { useFormat } from '@/lib/i18n/format';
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

/** Nothing for a trip that is on time. */
export function DelayPill({ delayMin }: Pick<Trip, 'delayMin'>): ReactNode {
  const t = useT();
  const format = useFormat();
  return (
    delayMin > 0 && <Pill tone="warning" label={t('carrier.delay.late', { duration: format.duration(delayMin) })} />
  );
}
