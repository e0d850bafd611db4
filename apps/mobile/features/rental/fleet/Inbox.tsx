import { listAgencyRentals, type Rental } from '@intercity/core/contract/rental/rentals';
import { titleWithYear } from '@intercity/core/rules/rental/rental';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Empty } from '@/components/Empty';
import { Inline, Stack } from '@/components/Layout';
import { PagedList } from '@/components/PagedList';
import { Section } from '@/components/Section';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { orderPeriod } from '@/features/sales';
import { useApiPages } from '@/lib/api/hooks';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { RentalState } from './RentalState';

const TRAYS = ['requests', 'open', 'past'] as const;
const QUERIES = {
  requests: { status: 'requested' },
  open: { status: 'pending_payment,confirmed,active', sort: 'start' },
  past: { status: 'returned,declined,cancelled' },
};
const POLL_MS = 20_000;

function InboxCard({ rental }: { rental: Rental }): ReactNode {
  const t = useT();
  const format = useFormat();
  const { name, phone } = rental.renter;
  return (
    <Card gap="sm" onPress={() => router.push(`/agency/rentals/${rental.id}`)}>
      <Inline align="flex-start">
        <Text variant="strong" grow>
          {format.code(titleWithYear(rental.vehicle))}
        </Text>
        <Text variant="strong">{format.money(rental.totalMRU)}</Text>
      </Inline>
      <Stack gap="none">
        <Text>{orderPeriod(rental, format)}</Text>
        <Inline wrap>
          <Text color="muted" userText>
            {name || t('fleet.rental.unnamed')}
          </Text>
          {phone !== null && <Text color="muted">{format.phone(phone)}</Text>}
        </Inline>
      </Stack>
      <RentalState rental={rental} />
    </Card>
  );
}

export function Inbox(): ReactNode {
  const t = useT();
  const [tray, setTray] = useState<(typeof TRAYS)[number]>('requests');
  const rentals = useApiPages(listAgencyRentals, { query: QUERIES[tray] }, { poll: POLL_MS });
  return (
    <Section title={t('fleet.inbox.title')}>
      <Segmented
        label={t('fleet.inbox.title')}
        options={TRAYS.map((value) => ({ value, label: t(`fleet.inbox.${value}.tab`) }))}
        value={tray}
        onChange={setTray}
      />
      <PagedList
        query={rentals}
        empty={<Empty title={t(`fleet.inbox.${tray}.none`)} message={t(`fleet.inbox.${tray}.noneHint`)} />}
      >
        {(rental) => <InboxCard rental={rental} />}
      </PagedList>
    </Section>
  );
}
