import { listOrders, type ListedOrder } from '@intercity/core/contract/journeys/journeys';
import { ORDER_KINDS, type OrderKind } from '@intercity/core/contract/sales/orders';
import { isUpcoming } from '@intercity/core/rules/journeys/journey';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Empty } from '@/components/Empty';
import { Inline, Stack } from '@/components/Layout';
import { PagedList } from '@/components/PagedList';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Segmented } from '@/components/Segmented';
import { changePlan, ORDER_ICONS, PAST_ORDERS, subjectTitle } from '@/features/sales';
import { OrderActions } from './OrderActions';
import { OrderRow } from './OrderRow';
import { useAgenda } from '../plans/agenda';
import { reloadScreen } from '@/lib/api/cache';
import { useApiPages } from '@/lib/api/hooks';
import { useNow } from '@/lib/clock';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { OrderGroups } from './OrderGroups';

type When = 'upcoming' | 'past';
type Kind = OrderKind | undefined;

const ofKind = (orders: ListedOrder[], kind: Kind): ListedOrder[] =>
  orders.filter((order) => order.kind === (kind ?? order.kind));

function OrderEntry({ order, isPast = false }: { order: ListedOrder; isPast?: boolean }): ReactNode {
  const format = useFormat();
  return (
    <Stack role="group" aria-label={subjectTitle(order.subject, format)} gap="sm">
      <OrderRow order={order} isPast={isPast} />
      <OrderActions order={order} isPast={isPast} />
    </Stack>
  );
}

function NoOrders({ when, kind }: { when: When; kind: Kind }): ReactNode {
  const t = useT();
  const search = (): void => {
    changePlan({ mode: kind === 'rental' ? 'rent' : 'travel' });
    router.navigate('/traveller');
  };
  return (
    <Empty
      icon={ORDER_ICONS[kind ?? 'booking']}
      title={t(`journey.list.none.${when}`)}
      message={t('journey.list.none.hint')}
      action={{ label: t(`journey.list.find.${kind ?? 'booking'}`), onPress: search }}
    />
  );
}

/** Offline, an order that has ended since the last answer moves to the past by the phone's own clock. */
function useAgendaOrders(): { query: ReturnType<typeof useAgenda>; ahead: ListedOrder[]; over: ListedOrder[] } {
  const query = useAgenda();
  const now = useNow();
  const orders = query.data?.upcoming ?? [];
  const ahead = orders.filter((order) => isUpcoming(order, now));
  return { query, ahead, over: orders.filter((order) => order.expiresAt === null && !ahead.includes(order)).reverse() };
}

function Upcoming({ kind }: { kind: Kind }): ReactNode {
  const { query, ahead } = useAgendaOrders();
  const orders = ofKind(ahead, kind);
  return (
    <QueryView query={query} isEmpty={() => orders.length === 0} empty={<NoOrders when="upcoming" kind={kind} />}>
      {({ journeys }) => (
        <Stack>
          <OrderGroups orders={orders} journeys={journeys}>
            {(order) => <OrderEntry order={order} />}
          </OrderGroups>
        </Stack>
      )}
    </QueryView>
  );
}

/** The stored list is filtered on the phone, and the server is asked only where it may have more of that kind. */
function Past({ kind }: { kind: Kind }): ReactNode {
  const { over } = useAgendaOrders();
  const all = useApiPages(listOrders, PAST_ORDERS, { keep: true, follows: ['orders'] });
  const needsMore = kind !== undefined && all.hasNextPage;
  const narrowed = useApiPages(
    listOrders,
    { query: { ...PAST_ORDERS.query, kind } },
    { enabled: needsMore, keep: true, follows: ['orders'] },
  );
  const pages = needsMore && narrowed.data ? narrowed : all;
  const listed = pages.data?.items ?? [];
  const items = ofKind([...over.filter(({ id }) => !listed.some((order) => order.id === id)), ...listed], kind);
  const isKnown = pages.data && (items.length > 0 || !pages.hasNextPage);
  return (
    <PagedList
      query={{ ...(needsMore && !isKnown ? narrowed : pages), data: isKnown ? { items } : undefined }}
      empty={<NoOrders when="past" kind={kind} />}
    >
      {(order) => (
        <Card>
          <OrderEntry order={order} isPast />
        </Card>
      )}
    </PagedList>
  );
}

export function MyBookingsScreen(): ReactNode {
  const t = useT();
  const [when, setWhen] = useState<When>('upcoming');
  const [kind, setKind] = useState<Kind>();
  return (
    <Screen title={t('journey.list.title')} back={false} onRefresh={reloadScreen}>
      <Stack gap="sm">
        <Segmented
          label={t('journey.list.title')}
          options={[
            { value: 'upcoming', label: t('journey.list.upcoming') },
            { value: 'past', label: t('journey.list.past') },
          ]}
          value={when}
          onChange={setWhen}
        />
        <Inline wrap>
          {[undefined, ...ORDER_KINDS].map((option) => (
            <Chip
              key={option ?? 'all'}
              icon={option && ORDER_ICONS[option]}
              label={t(`journey.list.kind.${option ?? 'all'}`)}
              selected={option === kind}
              onPress={() => setKind(option)}
            />
          ))}
        </Inline>
      </Stack>
      {when === 'upcoming' ? <Upcoming kind={kind} /> : <Past kind={kind} />}
    </Screen>
  );
}
