import { periodProblem, type Period } from '@intercity/core/rules/rental/rental';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { TownField } from '@/components/TownField';
import { useNow } from '@/lib/clock';
import { useT } from '@/lib/i18n/language';
import { PeriodFields } from './PeriodFields';

type Choice = Period & { city?: string };

interface Props {
  /** With a town, the town can be changed too. */
  initial: Choice;
  onApply: (choice: Choice) => void;
  onClose: () => void;
}

/** Mount it to open it. */
export function PeriodSheet({ initial, onApply, onClose }: Props): ReactNode {
  const t = useT();
  const now = useNow();
  const [draft, setDraft] = useState(initial);
  const apply = (
    <Button
      label={t(draft.city ? 'rental.search.submit' : 'rental.period.apply')}
      disabled={periodProblem(draft, now) !== null}
      onPress={() => {
        onClose();
        onApply(draft);
      }}
    />
  );
  return (
    <Sheet
      visible
      title={t(draft.city ? 'rental.search.change' : 'rental.period.change')}
      footer={apply}
      onClose={onClose}
    >
      {draft.city && (
        <TownField
          label={t('rental.search.town')}
          value={draft.city}
          onChange={(city) => setDraft({ ...draft, city })}
        />
      )}
      <PeriodFields value={draft} onChange={(period) => setDraft({ ...draft, ...period })} />
    </Sheet>
  );
}
