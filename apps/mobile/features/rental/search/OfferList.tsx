import type { VehicleOffer, VehicleResults } from '@intercity/core/contract/rental/search';
import type { FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import type { ComparePicks } from '@/components/ComparePicks';
import { Stack } from '@/components/Layout';
import { opacity, space } from '@/components/tokens';
import { useT } from '@/lib/i18n/language';
import { openVehicle } from '../vehicle/choice';
import { LongList } from './LongList';
import { OfferCard } from './OfferCard';
import type { RouteSearch } from './route-search';

interface Props {
  query: UseInfiniteQueryResult<VehicleResults>;
  results: VehicleResults;
  search: RouteSearch;
  picks: ComparePicks;
}

export function OfferList({ query, results, search, picks }: Props): ReactNode {
  const t = useT();
  const list = useRef<FlashListRef<VehicleOffer>>(null);
  const searchKey = JSON.stringify(search);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [searchKey]);

  const open = ({ id, withDriver }: VehicleOffer): void => openVehicle(id, { ...search, withDriver });
  const loadMore = (): void => void query.fetchNextPage({ cancelRefetch: false });
  const footer = query.hasNextPage && (
    <Stack>
      {query.isFetchNextPageError && <ErrorBanner error={query.error} />}
      <Button variant="secondary" label={t('common.loadMore')} busy={query.isFetchingNextPage} onPress={loadMore} />
    </Stack>
  );

  return (
    <View style={[styles.frame, query.isPlaceholderData && styles.outdated]}>
      <LongList
        ref={list}
        data={results.items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <OfferCard
            offer={item}
            days={results.days}
            destination={search.destination}
            picks={picks}
            onPress={() => open(item)}
          />
        )}
        onEndReached={query.hasNextPage && !query.isError ? loadMore : undefined}
        onEndReachedThreshold={2}
        ListFooterComponent={footer || null}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  outdated: { opacity: opacity.disabled },
  content: { paddingBottom: space.xxl },
});
