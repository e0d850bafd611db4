import type { Party } from '@intercity/core/contract/transport/party';
import { headcountOf, partyOf, type Headcount } from '@intercity/core/rules/transport/party';
import { MAX_SEATS_PER_BOOKING } from '@intercity/core/rules/transport/seats';
import { useState, type ReactNode } from 'react';
import { Stepper } from '@/components/Stepper';
import { useT } from '@/lib/i18n/language';

/** One count of passengers, which opens into adults, children and infants when asked. */
export function PartyFields({
  party,
  onChange,
}: {
  party: Party;
  onChange: (party: Required<Party>) => void;
}): ReactNode {
  const t = useT();
  const [wasOpened, setOpened] = useState(false);
  const { adults, children, infants } = headcountOf(party);
  const isOpen = wasOpened || children + infants > 0;
  const change = (counts: Partial<Headcount>): void => {
    setOpened(isOpen);
    onChange(partyOf({ adults, children, infants, ...counts }));
  };
  return (
    <>
      <Stepper
        label={t(isOpen ? 'search.form.adults' : 'search.form.passengers')}
        {...(!isOpen && { hint: t('search.form.addChildren'), onHint: () => setOpened(true) })}
        value={adults}
        min={1}
        max={MAX_SEATS_PER_BOOKING - children}
        onChange={(count) => change({ adults: count })}
      />
      {isOpen && (
        <>
          <Stepper
            label={t('search.form.children')}
            hint={t('search.form.childrenHint')}
            value={children}
            min={0}
            max={MAX_SEATS_PER_BOOKING - adults}
            onChange={(count) => change({ children: count })}
          />
          <Stepper
            label={t('search.form.infants')}
            hint={t('search.form.infantsHint')}
            value={infants}
            min={0}
            max={adults}
            onChange={(count) => change({ infants: count })}
          />
        </>
      )}
    </>
  );
}
