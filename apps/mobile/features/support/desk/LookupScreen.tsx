import { lookUpOrders } from '@intercity/core/contract/support/desk';
import { useInfiniteQuery } from '@tanstack/react-query';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/ListCard';
import { Empty } from '@/components/Empty';
import { FormField } from '@/components/FormField';
import { Inline } from '@/components/Layout';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { OrderHeading, OrderStatusPill } from '@/features/sales';
import { invalidate, keyOf } from '@/lib/api/cache';
import { api } from '@/lib/api/client';
import { useCheckedForm } from '@/lib/forms/form';
import { useT } from '@/lib/i18n/language';

function Results({ q }: { q: string }): ReactNode {
  const t = useT();
  // This read is a POST, so its cursor goes in the body, which `useApiPages` does not do.
  const orders = useInfiniteQuery({
    queryKey: keyOf(lookUpOrders, { q }),
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam: cursor, signal }) => api(lookUpOrders, { body: { q, cursor } }, { signal }),
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => ({ items: pages.flatMap(({ items }) => items) }),
  });
  return (
    <PagedList
      query={orders}
      empty={<Empty icon={SearchX} title={t('support.lookup.none')} message={t('support.lookup.noneHint')} />}
    >
      {(order) => (
        <ListCard href={`/support/orders/${order.id}`}>
          <OrderHeading order={order} />
          <Inline justify="space-between">
            <Text color="mutedOnTint" userText>
              {(order.customer ?? order.cashBuyer)?.name}
            </Text>
            <OrderStatusPill status={order.status} />
          </Inline>
        </ListCard>
      )}
    </PagedList>
  );
}

export function LookupScreen(): ReactNode {
  const t = useT();
  const [asked, setAsked] = useState<string>();
  const { control, submit } = useCheckedForm({
    schema: lookUpOrders.body,
    defaultValues: { q: '' },
    onSubmit: ({ q }) => (q === asked ? invalidate(lookUpOrders) : setAsked(q)),
  });
  return (
    <Screen title={t('support.lookup.title')}>
      <FormField
        control={control}
        name="q"
        label={t('support.lookup.label')}
        icon={Search}
        ltr
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="search"
        onSubmitEditing={submit}
      />
      <Button label={t('support.lookup.submit')} onPress={submit} />
      {asked !== undefined && <Results q={asked} />}
    </Screen>
  );
}
