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

/** Loads what this user kept, then writes each kept answer as it arrives. Nothing ages out. */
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
    if (type === 'removed' || query.gcTime !== KEPT.gcTime || data === undefined) return;
    if (type !== 'updated' && written.has(query)) return;
    const record = JSON.stringify({ queryKey: query.queryKey as QueryKey, data, updatedAt });
    if (written.get(query) === record) return;
    written.set(query, record);
    AsyncStorage.setItem(prefixOf(userId) + query.queryHash, record).catch(() => written.delete(query));
  });
}

export async function eraseOfflineCache(userId: string): Promise<void> {
  await AsyncStorage.multiRemove(await keysOf(userId));
}
