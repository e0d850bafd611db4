import { periodProblem, type Period } from '@intercity/core/rules/rental/rental';
import { dayOf, instantAt, timeOf } from '@intercity/core/rules/time';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { DayField } from '@/components/DayField';
import { Inline, Stack } from '@/components/Layout';
import { TimeField } from '@/components/TimeField';
import { useNow } from '@/lib/clock';
import { useT } from '@/lib/i18n/language';
import { withStart } from './period';

/** Pick-up and return, with the rule that they break, if any. */
export function PeriodFields({ value, onChange }: { value: Period; onChange: (period: Period) => void }): ReactNode {
  const t = useT();
  const now = useNow();
  const { start, end } = value;
  const problem = periodProblem(value, now);
  return (
    <Stack gap="sm">
      <Inline align="stretch">
        <DayField
          grow
          label={t('rental.period.pickup')}
          value={dayOf(start)}
          min={dayOf(now)}
          onChange={(day) => onChange(withStart(value, instantAt(day, timeOf(start))))}
        />
        <TimeField
          grow
          label={t('rental.period.pickupTime')}
          value={timeOf(start)}
          onChange={(time) => onChange(withStart(value, instantAt(dayOf(start), time)))}
        />
      </Inline>
      <Inline align="stretch">
        <DayField
          grow
          label={t('rental.period.return')}
          value={dayOf(end)}
          min={dayOf(start)}
          onChange={(day) => onChange({ start, end: instantAt(day, timeOf(end)) })}
        />
        <TimeField
          grow
          label={t('rental.period.returnTime')}
          value={timeOf(end)}
          onChange={(time) => onChange({ start, end: instantAt(dayOf(end), time) })}
        />
      </Inline>
      {problem && <Banner tone="danger" message={t(`errors.${problem}`)} />}
    </Stack>
  );
}
