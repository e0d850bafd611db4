import type { Call, RequestOf, ResponseOf } from '@intercity/core/contract/common/call';
import type { Page } from '@intercity/core/contract/common/fields';
import {
  keepPreviousData,
  noop,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type QueryFunction,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { Keep } from '../kept/kept-calls';
import { cachedAnswer, FRESH_MS, KEPT, keyOf, queryClient } from './cache';
import type { Topic } from './changes';
import { api } from './client';
import type { Parts } from './transport';
import { write, type WriteEffects } from './write';

export type Read<C extends Call> = UseQueryResult<ResponseOf<C>>;
export type Paged<C extends Call> = UseInfiniteQueryResult<ResponseOf<C>>;
export type Write<C extends Call> = UseMutationResult<ResponseOf<C>, Error, RequestOf<C>>;

const FRESH_MS_PER_FURTHER_PAGE = 60_000;

interface ReadOptions<C extends Call> {
  enabled?: boolean;
  /** Readable offline and after a restart, until the user signs out. */
  keep?: Keep<C>;
  /** Shows the last answer while that of a changed request loads. */
  keepPrevious?: boolean;
  staleTime?: number;
  /** The changes, made in any area, that make this answer stale. */
  follows?: Topic[];
}

interface QueryOptions<C extends Call> extends ReadOptions<C> {
  /** Milliseconds between polls, which run only while the screen is in view. */
  poll?: number | false | ((answer: ResponseOf<C> | undefined) => number | false);
  /** Asked in place of the request once there is an answer to show meanwhile. */
  again?: RequestOf<C>;
}

function useReadOptions<C extends Call>({
  enabled = true,
  keep,
  keepPrevious,
  staleTime,
  follows,
}: ReadOptions<C>): object {
  // A screen under another stops polling, and reloads what is stale when it is back in view.
  const isFocused = useIsFocused();
  return {
    enabled: enabled && isFocused,
    ...(keep === true && KEPT),
    ...(follows && { meta: { follows } }),
    ...(keepPrevious && { placeholderData: keepPreviousData }),
    ...(staleTime !== undefined && { staleTime }),
  };
}

export function useApiQuery<C extends Call>(
  call: C,
  request: RequestOf<C>,
  { poll, again, ...options }: QueryOptions<C> = {},
): Read<C> {
  return useQuery<ResponseOf<C>>({
    ...useReadOptions(options),
    queryKey: keyOf(call, request),
    queryFn: ({ signal }) =>
      api(call, again && cachedAnswer(call, request) ? again : request, { signal, conditional: true }),
    refetchInterval: typeof poll === 'function' ? ({ state }) => poll(state.data) : poll,
  });
}

/** Starts a request at the tap that opens its screen, so that the network and the navigation take their time together. */
export function prefetch<C extends Call>(call: C, request: RequestOf<C>): void {
  queryClient
    .query({
      queryKey: keyOf(call, request),
      queryFn: () => api(call, request, { conditional: true }),
    })
    .catch(noop);
}

function joinPages<Answer>({ pages }: InfiniteData<Answer>): Answer {
  return { ...pages[0], items: pages.flatMap((page) => (page as Page<unknown>).items) } as Answer;
}

interface Pages<Answer> {
  queryKey: QueryKey;
  initialPageParam: string | undefined;
  queryFn: QueryFunction<Answer, QueryKey, string | undefined>;
  getNextPageParam: (page: Answer) => string | null;
}

function pagesOf<C extends Call>(call: C, request: RequestOf<C>): Pages<ResponseOf<C>> {
  return {
    queryKey: [...keyOf(call, request), 'pages'],
    initialPageParam: undefined,
    queryFn: ({ pageParam: cursor, signal }) =>
      api(call, { ...request, query: { ...(request as Parts).query, cursor } }, { signal }),
    getNextPageParam: (page: ResponseOf<C>) => (page as Page<unknown>).nextCursor,
  };
}

export function prefetchPages<C extends Call>(call: C, request: RequestOf<C>): void {
  queryClient.infiniteQuery({ ...pagesOf(call, request), pages: 1 }).catch(noop);
}

/** A list with cursors. Its data is the first page's answer, with the items of all the pages loaded so far. */
export function useApiPages<C extends Call>(
  call: C,
  request: RequestOf<C>,
  { poll, ...options }: ReadOptions<C> & { poll?: number } = {},
): Paged<C> {
  return useInfiniteQuery({
    // Going stale reloads every page, one after the other.
    staleTime: ({ state }) => FRESH_MS + ((state.data?.pages.length ?? 1) - 1) * FRESH_MS_PER_FURTHER_PAGE,
    ...useReadOptions(options),
    ...pagesOf(call, request),
    select: joinPages<ResponseOf<C>>,
    refetchInterval: poll,
  });
}

interface WriteOptions<C extends Call> extends WriteEffects<C> {
  onSuccess?: (answer: ResponseOf<C>, request: RequestOf<C>) => unknown;
  onError?: (error: Error) => unknown;
}

/** `write`, with its progress and its failure for a screen to show. */
export function useApiMutation<C extends Call>(
  call: C,
  { onSuccess, onError, ...effects }: WriteOptions<C> = {},
): Write<C> {
  return useMutation({ mutationFn: (request: RequestOf<C>) => write(call, request, effects), onSuccess, onError });
}
