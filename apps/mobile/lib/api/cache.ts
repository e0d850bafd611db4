import type { Call, RequestOf, ResponseOf } from '@intercity/core/contract/common/call';
import type { Page } from '@intercity/core/contract/common/fields';
import { focusManager, QueryClient, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { Keep } from '../kept/kept-calls';
import { useConnection } from './online';
import { ApiError } from './api-error';
import type { Parts } from './transport';

export const FRESH_MS = 2000;
const UNUSED_MS = 10 * 60_000;
/** An answer that is never collected is also written to the phone's storage. */
export const KEPT = { gcTime: Infinity };

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // A paused query would show its skeleton for ever; a failed one shows a retry.
      networkMode: 'always',
      staleTime: FRESH_MS,
      gcTime: UNUSED_MS,
      retry: (failures, error) => failures < 1 && error instanceof ApiError && error.status >= 500,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
useConnection.subscribe(({ isOnline }, before) => {
  if (isOnline && !before.isOnline) void queryClient.invalidateQueries();
});

/** The language is no part of it: offline, an answer in another language is better than none. */
export function keyOf(call: Call, request: object): QueryKey {
  const { lang, ...query } = (request as Parts).query ?? {};
  return [call.path, lang === undefined ? request : { ...request, query }];
}

/** Marks every answer of these calls as stale, and reloads those on screen. */
export async function invalidate(...calls: Call[]): Promise<void> {
  await Promise.all(calls.map((call) => queryClient.invalidateQueries({ queryKey: [call.path] })));
}

/** Reloads whatever is on screen: for pull to refresh, and never after a write. */
export function reloadScreen(): Promise<void> {
  return queryClient.invalidateQueries();
}

export function cachedAnswer<C extends Call>(call: C, request: RequestOf<C>): ResponseOf<C> | undefined {
  return queryClient.getQueryData(keyOf(call, request));
}

function store(queryKey: QueryKey, data: unknown, keep: boolean): void {
  const options = queryClient.defaultQueryOptions({ queryKey, ...(keep && KEPT) });
  const query = queryClient.getQueryCache().build(queryClient, options);
  if (keep) query.setOptions({ ...query.options, ...KEPT });
  query.setData(data, { manual: true });
}

/** Stores an answer that came from a write. A poll that left before it would undo it, and is dropped. */
export function cacheAnswer<C extends Call>(
  call: C,
  request: RequestOf<C>,
  answer: ResponseOf<C>,
  { keep }: { keep?: Keep<C> } = {},
): void {
  const queryKey = keyOf(call, request);
  void queryClient.cancelQueries({ queryKey, exact: true });
  store(queryKey, answer, keep === true);
}

/** Stores a list's items as the answers of their own call. One that came while the list was on its way is newer, and stays. */
export function keepEach<C extends Call>(call: C, items: (ResponseOf<C> & { id: string })[], askedAt: number): void {
  for (const item of items) {
    const queryKey = keyOf(call, { params: { id: item.id } });
    if ((queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0) < askedAt) store(queryKey, item, true);
  }
}

/** Stores the start of a list for `useApiPages`, unless the list is on screen and so looks after itself. */
export function keepFirstPage<C extends Call>(call: C, request: RequestOf<C>, page: ResponseOf<C>): void {
  const queryKey = [...keyOf(call, request), 'pages'];
  const isOnScreen = queryClient.getQueryCache().find({ queryKey, type: 'active' });
  if (!isOnScreen) store(queryKey, { pages: [page], pageParams: [undefined] }, true);
}

/** Puts a new item at the head of a list of `useApiPages`. False if the phone has no such list. */
export function prependItem<C extends Call>(call: C, request: RequestOf<C>, item: { id: string }): boolean {
  const queryKey = [...keyOf(call, request), 'pages'];
  const list = queryClient.getQueryData<InfiniteData<Page<typeof item>>>(queryKey);
  if (!list) return false;
  const pages = list.pages.map((page, index) => ({
    ...page,
    items: [...(index === 0 ? [item] : []), ...page.items.filter(({ id }) => id !== item.id)],
  }));
  queryClient.setQueryData(queryKey, { ...list, pages });
  return true;
}
