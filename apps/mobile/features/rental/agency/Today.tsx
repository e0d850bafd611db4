import type { ReactNode } from 'react';
import { QueryView } from '@/components/QueryView';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useT } from '@/lib/i18n/language';
import { useAgencyDay } from './queries';
import { RentalCard } from './RentalCard';

const PARTS = ['overdue', 'pickups', 'returns', 'cashBack'] as const;

export function Today(): ReactNode {
  const t = useT();
  const nothing = (
    <Section title={t('common.today')}>
      <Text color="muted">{t('fleet.today.none')}</Text>
    </Section>
  );
  return (
    <QueryView query={useAgencyDay()} empty={nothing} isEmpty={(day) => PARTS.every((part) => day[part].length === 0)}>
      {(day) =>
        PARTS.filter((part) => day[part].length > 0).map((part) => (
          <Section key={part} title={t(`fleet.today.${part}`)}>
            {day[part].map((rental) => (
              <RentalCard key={rental.id} rental={rental} />
            ))}
          </Section>
        ))
      }
    </QueryView>
  );
}
