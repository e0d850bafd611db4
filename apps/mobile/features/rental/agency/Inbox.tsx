import { useState, type ReactNode } from 'react';
import { Empty } from '@/components/Empty';
import { PagedList } from '@/components/PagedList';
import { Section } from '@/components/Section';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { useT } from '@/lib/i18n/language';
import { useAgencyRentals } from './queries';
import { RentalCard } from './RentalCard';
import { Today } from './Today';

const TRAYS = ['toDo', 'open', 'past'] as const;
const QUERIES = {
  toDo: { status: 'requested' },
  open: { status: 'pending_payment,confirmed,active', sort: 'start' },
  past: { status: 'returned,declined,cancelled' },
};

export function Inbox(): ReactNode {
  const t = useT();
  const [tray, setTray] = useState<(typeof TRAYS)[number]>('toDo');
  const rentals = useAgencyRentals(QUERIES[tray]);
  const list = (empty: ReactNode): ReactNode => (
    <PagedList query={rentals} empty={empty}>
      {(rental) => <RentalCard rental={rental} />}
    </PagedList>
  );
  return (
    <>
      <Segmented
        label={t('fleet.inbox.title')}
        options={TRAYS.map((value) => ({ value, label: t(`fleet.inbox.${value}.tab`) }))}
        value={tray}
        onChange={setTray}
      />
      {tray === 'toDo' ? (
        <>
          <Section title={t('fleet.inbox.toDo.requests')}>
            {list(<Text color="muted">{t('fleet.inbox.toDo.none')}</Text>)}
          </Section>
          <Today />
        </>
      ) : (
        list(<Empty title={t(`fleet.inbox.${tray}.none`)} message={t(`fleet.inbox.${tray}.noneHint`)} />)
      )}
    </>
  );
}
