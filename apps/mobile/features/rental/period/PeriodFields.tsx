import { periodProblem, type Period } from '@intercity/core/rules/rental/rental';
import { dayOf, instantAt, timeOf, type Day, type Instant } from '@intercity/core/rules/time';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { DayField } from '@/components/DayField';
import { Inline, Stack } from '@/components/Layout';
import { TimeField } from '@/components/TimeField';
import { useNow } from '@/lib/clock';
import { useT } from '@/lib/i18n/language';
import { withStart } from './period';

interface InstantProps {
  name: 'pickup' | 'return';
  value: Instant;
  min: Day;
  max?: Day;
  error?: string;
  onChange: (instant: Instant) => void;
}

/** The day and the time of a pick-up or a return. */
export function InstantFields({ name, value, onChange, ...day }: InstantProps): ReactNode {
  const t = useT();
  return (
    <Inline align="stretch">
      <DayField
        grow
        {...day}
        label={t(`rental.period.${name}`)}
        value={dayOf(value)}
        onChange={(chosen) => onChange(instantAt(chosen, timeOf(value)))}
      />
      <TimeField
        grow
        label={t(`rental.period.${name}Time`)}
        value={timeOf(value)}
        onChange={(time) => onChange(instantAt(dayOf(value), time))}
      />
    </Inline>
  );
}

/** Pick-up and return, with the rule that they break, if any. */
export function PeriodFields({ value, onChange }: { value: Period; onChange: (period: Period) => void }): ReactNode {
  const t = useT();
  const now = useNow();
  const { start, end } = value;
  const problem = periodProblem(value, now);
  return (
    <Stack gap="sm">
      <InstantFields
        name="pickup"
        value={start}
        min={dayOf(now)}
        onChange={(chosen) => onChange(withStart(value, chosen))}
      />
      <InstantFields
        name="return"
        value={end}
        min={dayOf(start)}
        onChange={(chosen) => onChange({ start, end: chosen })}
      />
      {problem && <Banner tone="danger" message={t(`errors.${problem}`)} />}
    </Stack>
  );
}
