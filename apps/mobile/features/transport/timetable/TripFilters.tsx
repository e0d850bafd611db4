import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { DayField } from '@/components/DayField';
import { Inline } from '@/components/Layout';
import { TownField } from '@/components/TownField';
import { useT } from '@/lib/i18n/language';
import type { TripFilter } from './queries';

/** Closing the search clears it, so that no hidden filter ever hides a trip. */
export function TripFilters({
  value,
  onChange,
}: {
  value: TripFilter;
  onChange: (filter: TripFilter) => void;
}): ReactNode {
  const t = useT();
  const [isOpen, setOpen] = useState(false);
  const field = (name: 'day' | 'origin' | 'dest') => ({
    value: value[name] ?? null,
    onChange: (chosen: string) => onChange({ ...value, [name]: chosen }),
  });
  const toggle = (): void => {
    setOpen(!isOpen);
    onChange({ view: value.view });
  };
  return (
    <>
      <Inline wrap role="group" aria-label={t('carrier.trips.title')}>
        {(['open', 'closed'] as const).map((view) => (
          <Chip
            key={view}
            label={t(`carrier.trips.${view}`)}
            selected={!value.day && value.view === view}
            onPress={() => onChange({ ...value, view, day: undefined })}
          />
        ))}
        <Chip icon={Search} label={t('carrier.trips.find')} removable={isOpen} onPress={toggle} />
      </Inline>
      {isOpen && (
        <Card gap="sm">
          <DayField label={t('carrier.form.day')} placeholder={t('carrier.trips.anyDay')} {...field('day')} />
          <TownField label={t('carrier.form.from')} placeholder={t('carrier.trips.anyTown')} {...field('origin')} />
          <TownField label={t('carrier.form.to')} placeholder={t('carrier.trips.anyTown')} {...field('dest')} />
        </Card>
      )}
    </>
  );
}
