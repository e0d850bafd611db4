import type { Trip, TripFields } from '@intercity/core/contract/transport/trips';
import type { ReactNode } from 'react';
import { Banner, ErrorBanner } from '@/components/Banner';
import { hasCode } from '@/lib/api/api-error';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { tripLine } from '../staff/trip-line';
import { describeFields } from './field-names';

/** Why an edit was refused, with the ticket that is in its way or the values that someone else has set. */
export function EditRefusal({ error }: { error: unknown }): ReactNode {
  const t = useT();
  const format = useFormat();
  if (!hasCode(error, 'towns_locked', 'trip_changed')) return <ErrorBanner error={error} />;
  if (error.code === 'towns_locked') {
    const ticket = error.details as Pick<Trip, 'originCity' | 'destCity' | 'departAt'>;
    return <Banner tone="danger" title={tripLine(ticket, format)} message={t('errors.towns_locked')} />;
  }
  const lines = describeFields(error.details as Partial<TripFields>, t, format).map((line) =>
    t('carrier.edit.line', line),
  );
  return (
    <Banner
      tone="danger"
      title={t('carrier.edit.stale')}
      message={[...lines, t('carrier.edit.staleHint')].join('\n')}
    />
  );
}
