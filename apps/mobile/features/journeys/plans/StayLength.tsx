import { rentalDays, type Period } from '@intercity/core/rules/rental/rental';
import type { ReactNode } from 'react';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';

interface Props<Choice> {
  choices: readonly Choice[];
  chosen: Choice;
  onChoose: (choice: Choice) => void;
}

/** A suggested rental's dates, and the choice to leave out a last, part day. */
export function StayLength<Choice extends Period>({ choices, chosen, onChoose }: Props<Choice>): ReactNode {
  const t = useT();
  const format = useFormat();
  return (
    <>
      {choices.length > 1 && (
        <Segmented
          label={t('journey.offers.length')}
          options={choices.map((choice) => ({
            value: choice.end,
            label: t('common.days', { count: rentalDays(choice) }),
          }))}
          value={chosen.end}
          onChange={(end) => onChoose(choices.find((choice) => choice.end === end) ?? chosen)}
        />
      )}
      <Text variant="label" color="muted">
        {t('journey.offers.freeFrom', { start: format.dayTime(chosen.start), end: format.dayTime(chosen.end) })}
      </Text>
    </>
  );
}
