import { Fragment, type ReactNode } from 'react';
import { useT } from '@/lib/i18n/language';
import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { Stack } from './Layout';
import { QueryView, type Loadable } from './QueryView';

interface Props<Item> {
  query: Loadable<{ items: Item[] }> & {
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    isFetchNextPageError: boolean;
    fetchNextPage: () => unknown;
  };
  empty: ReactNode;
  children: (item: Item) => ReactNode;
}

/** The items of `useApiPages`, with the four states and a button for the next page. */
export function PagedList<Item extends { id: string }>({ query, empty, children }: Props<Item>): ReactNode {
  const t = useT();
  return (
    <QueryView query={query} empty={empty}>
      {({ items }) => (
        <Stack>
          {items.map((item) => (
            <Fragment key={item.id}>{children(item)}</Fragment>
          ))}
          {query.isFetchNextPageError && <ErrorBanner error={query.error} />}
          {query.hasNextPage && (
            <Button
              variant="secondary"
              label={t('common.loadMore')}
              busy={query.isFetchingNextPage}
              onPress={query.fetchNextPage}
            />
          )}
        </Stack>
      )}
    </QueryView>
  );
}
