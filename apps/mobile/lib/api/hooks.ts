import type { Call, RequestOf, ResponseOf } from '@intercity/core/contract/call';
import type { Page } from '@intercity/core/contract/fields';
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
import { useRef } from 'react';
import { uuid } from '../uuid';
import { ApiError } from './api-error';
import { FRESH_MS, invalidate, KEPT, keyOf, queryClient } from './cache';
import { api } from './client';
import type { Parts } from './transport';

const FRESH_MS_PER_FURTHER_PAGE = 60_000;

interface ReadOptions {
  enabled?: boolean;
  /** Readable offline and after a restart, until the user signs out. */
  keep?: boolean;
  /** Shows the last answer while that of a changed request loads. */
  keepPrevious?: boolean;
  staleTime?: number;
}

interface QueryOptions<Answer> extends ReadOptions {
  /** Milliseconds between polls, which run only while the screen is in view. */
  poll?: number | false | ((answer: Answer | undefined) => number | false);
}

function useReadOptions({ enabled = true, keep, keepPrevious, staleTime }: ReadOptions): object {
  // A screen under another stops polling, and reloads what is stale when it is back in view.
  const isFocused = useIsFocused();
  return {
    enabled: enabled && isFocused,
    ...(keep && KEPT),
    ...(keepPrevious && { placeholderData: keepPreviousData }),
    ...(staleTime !== undefined && { staleTime }),
  };
}

export function useApiQuery<C extends Call>(
  call: C,
  request: RequestOf<C>,
  { poll, ...options }: QueryOptions<ResponseOf<C>> = {},
): UseQueryResult<ResponseOf<C>> {
  return useQuery<ResponseOf<C>>({
    ...useReadOptions(options),
    queryKey: keyOf(call, request),
    queryFn: ({ signal }) => api(call, request, { signal, conditional: poll !== undefined }),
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
  { poll, ...options }: ReadOptions & { poll?: number } = {},
): UseInfiniteQueryResult<ResponseOf<C>> {
  return useInfiniteQuery({
    // Going stale reloads every page, one after the other.
    staleTime: ({ state }) => FRESH_MS + ((state.data?.pages.length ?? 1) - 1) * FRESH_MS_PER_FURTHER_PAGE,
    ...useReadOptions(options),
    ...pagesOf(call, request),
    select: joinPages<ResponseOf<C>>,
    refetchInterval: poll,
  });
}

interface WriteOptions<C extends Call> {
  /** The calls whose answers this one changes. They reload after a refusal too, which often means that they were stale. */
  invalidates?: Call[];
  onSuccess?: (answer: ResponseOf<C>, request: RequestOf<C>) => unknown;
  onError?: (error: Error) => unknown;
}

/** An idempotent call keeps its key while the same request is repeated without a clear answer. */
export function useApiMutation<C extends Call>(
  call: C,
  { invalidates = [], onSuccess, onError }: WriteOptions<C> = {},
): UseMutationResult<ResponseOf<C>, Error, RequestOf<C>> {
  const unanswered = useRef<{ request: string; key: string } | null>(null);
  const keyFor = (request: string): string => {
    if (unanswered.current?.request !== request) unanswered.current = { request, key: uuid() };
    return unanswered.current.key;
  };
  return useMutation({
    mutationFn: (request: RequestOf<C>) =>
      api(call, request, { idempotencyKey: call.idempotent && keyFor(JSON.stringify(request)) }),
    onSuccess,
    onError,
    onSettled: (_, error) => {
      const isUnclear = error instanceof ApiError && (error.status === 0 || error.status >= 500);
      if (!isUnclear) unanswered.current = null;
      void invalidate(...invalidates);
    },
  });
}
