import type { DayRange } from '@intercity/core/contract/sales/money';
import { plusDays, type Day } from '@intercity/core/rules/time';
import { useState, type ReactNode } from 'react';
import { Chip } from '@/components/Chip';
import { DayField } from '@/components/DayField';
import { Inline, Stack, Strip } from '@/components/Layout';
import { useToday } from '@/lib/clock';
import { useT } from '@/lib/i18n/language';

const PRESETS = ['today', 'week', 'month', 'lastMonth'] as const;
const firstOfMonth = (day: Day): Day => `${day.slice(0, 8)}01`;

export function presetsOn(today: Day): Record<(typeof PRESETS)[number], DayRange> {
  const lastMonthEnd = plusDays(firstOfMonth(today), -1);
  return {
    today: { from: today, to: today },
    week: { from: plusDays(today, -6), to: today },
    month: { from: firstOfMonth(today), to: today },
    lastMonth: { from: firstOfMonth(lastMonthEnd), to: lastMonthEnd },
  };
}

export function PeriodPicker({
  value,
  onChange,
}: {
  value: DayRange;
  onChange: (period: DayRange) => void;
}): ReactNode {
  const t = useT();
  const today = useToday();
  const [choice, setChoice] = useState<(typeof PRESETS)[number] | 'other'>('week');
  return (
    <Stack gap="sm">
      <Strip>
        {[...PRESETS, 'other' as const].map((name) => (
          <Chip
            key={name}
            label={t(`company.money.periods.${name}`)}
            selected={choice === name}
            onPress={() => {
              setChoice(name);
              if (name !== 'other') onChange(presetsOn(today)[name]);
            }}
          />
        ))}
      </Strip>
      {choice === 'other' && (
        <Inline align="flex-start">
          <DayField
            grow
            label={t('company.money.from')}
            value={value.from}
            max={today}
            onChange={(from) => onChange({ from, to: from > value.to ? from : value.to })}
          />
          <DayField
            grow
            label={t('company.money.to')}
            value={value.to}
            min={value.from}
            onChange={(to) => onChange({ ...value, to })}
          />
        </Inline>
      )}
    </Stack>
  );
}
