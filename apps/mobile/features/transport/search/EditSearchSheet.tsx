import type { TripQuery } from '@intercity/core/contract/transport/search';
import { useState, type ReactNode } from 'react';
import { Sheet } from '@/components/Sheet';
import { useT } from '@/lib/i18n/language';
import { TripQueryFields, type TripDraft } from './TripQueryFields';

interface Props {
  query: TripQuery;
  onSearch: (query: TripQuery) => void;
  onClose: () => void;
}

export function EditSearchSheet({ query: { origin, dest, date, pax }, onSearch, onClose }: Props): ReactNode {
  const t = useT();
  const [draft, setDraft] = useState<TripDraft>({ origin, destination: dest, day: date, partySize: pax });
  return (
    <Sheet visible title={t('search.edit')} onClose={onClose}>
      <TripQueryFields
        draft={draft}
        onChange={(change) => setDraft({ ...draft, ...change })}
        onSearch={(edited) => {
          onClose();
          onSearch(edited);
        }}
      />
    </Sheet>
  );
}
