import { useState, type ReactNode } from 'react';
import { Sheet } from '@/components/Sheet';
import { useT } from '@/lib/i18n/language';
import type { TripSearch } from './trip-search';
import { TripQueryFields, type TripDraft } from './TripQueryFields';

interface Props {
  search: TripSearch;
  onSearch: (search: TripSearch) => void;
  onClose: () => void;
}

export function EditSearchSheet({ search, onSearch, onClose }: Props): ReactNode {
  const t = useT();
  const { origin, dest, date, pax, children, infants, returnDate } = search;
  const [draft, setDraft] = useState<TripDraft>({
    origin,
    destination: dest,
    day: date,
    returnDay: returnDate ?? null,
    isRoundTrip: returnDate !== undefined,
    partySize: pax,
    children,
    infants,
  });
  return (
    <Sheet visible title={t('search.edit')} onClose={onClose}>
      <TripQueryFields
        draft={draft}
        isOneWayOnly={Boolean(search.from ?? search.replaces)}
        onChange={(change) => setDraft({ ...draft, ...change })}
        onSearch={(edited) => {
          onClose();
          onSearch(edited);
        }}
      />
    </Sheet>
  );
}
