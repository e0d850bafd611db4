import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryKey } from '@tanstack/react-query';
import { KEPT, queryClient } from './cache';

// One record for each answer: Android refuses to read a record of more than 2 MB.
const prefixOf = (userId: string): string => `intercity.kept.${userId}.`;
let stopWriting: (() => void) | undefined;

async function keysOf(userId: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefixOf(userId)));
}

export function closeOfflineCache(): void {
  stopWriting?.();
  queryClient.clear();
}

/** Loads what this user kept, then writes each kept answer as it arrives. Nothing ages out, but removing a query erases it. */
export async function openOfflineCache(userId: string): Promise<void> {
  const records = await AsyncStorage.multiGet(await keysOf(userId));
  closeOfflineCache();
  const cache = queryClient.getQueryCache();
  const written = new WeakMap<object, string>();
  for (const [, record] of records) {
    if (!record) continue;
    const { queryKey, data, updatedAt } = JSON.parse(record) as {
      queryKey: QueryKey;
      data: unknown;
      updatedAt: number;
    };
    const query = cache.build(queryClient, queryClient.defaultQueryOptions({ queryKey, ...KEPT }));
    query.setData(data, { updatedAt, manual: true });
    query.invalidate();
  }
  stopWriting = cache.subscribe(({ type, query }) => {
    const { data, dataUpdatedAt: updatedAt } = query.state as { data: unknown; dataUpdatedAt: number };
    if (query.gcTime !== KEPT.gcTime || data === undefined) return;
    const key = prefixOf(userId) + query.queryHash;
    if (type === 'removed') return void AsyncStorage.removeItem(key).catch(() => undefined);
    // A screen may still hold a query that was removed.
    if (cache.get(query.queryHash) !== query) return;
    if (type !== 'updated' && written.has(query)) return;
    const record = JSON.stringify({ queryKey: query.queryKey as QueryKey, data, updatedAt });
    if (written.get(query) === record) return;
    written.set(query, record);
    AsyncStorage.setItem(key, record).catch(() => written.delete(query));
  });
}

export async function eraseOfflineCache(userId: string): Promise<void> {
  await AsyncStorage.multiRemove(await keysOf(userId));
}
