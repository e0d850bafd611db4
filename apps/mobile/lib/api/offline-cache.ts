import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryKey } from '@tanstack/react-query';
import type { KeptAnswer } from '../kept/kept-answers';
import { FORMAT_VERSION, storageKey } from '../stored';
import { KEPT, queryClient } from './cache';

// One record for each answer: Android refuses to read a record of more than 2 MB.
const ANYONES = storageKey('kept.');
let stopWriting: (() => void) | undefined;

export function closeOfflineCache(): void {
  stopWriting?.();
  queryClient.clear();
}

function restore({ version, queryKey, data, updatedAt }: KeptAnswer): void {
  if (version > FORMAT_VERSION || queryClient.getQueryData(queryKey) !== undefined) return;
  const query = queryClient.getQueryCache().build(queryClient, queryClient.defaultQueryOptions({ queryKey, ...KEPT }));
  query.setData(data, { updatedAt, manual: true });
  query.invalidate();
}

function writeAnswersUnder(prefix: string): () => void {
  const cache = queryClient.getQueryCache();
  const written = new WeakMap<object, string>();
  return cache.subscribe(({ type, query }) => {
    const { data, dataUpdatedAt: updatedAt } = query.state as { data: unknown; dataUpdatedAt: number };
    if (query.gcTime !== KEPT.gcTime || data === undefined) return;
    const key = prefix + query.queryHash;
    if (type === 'removed') return void AsyncStorage.removeItem(key).catch(() => undefined);
    // A screen may still hold a query that was removed.
    if (cache.get(query.queryHash) !== query) return;
    if (type !== 'updated' && written.has(query)) return;
    const answer: KeptAnswer = { version: FORMAT_VERSION, queryKey: query.queryKey as QueryKey, data, updatedAt };
    const record = JSON.stringify(answer);
    if (written.get(query) === record) return;
    written.set(query, record);
    AsyncStorage.setItem(key, record).catch(() => written.delete(query));
  });
}

async function readAnswers(keys: string[]): Promise<KeptAnswer[]> {
  if (keys.length === 0) return [];
  // A browser that has kept nothing does without their schemas.
  const [records, { readKeptAnswer }] = await Promise.all([
    AsyncStorage.multiGet(keys),
    import('../kept/kept-answers'),
  ]);
  return records.flatMap(([, record]) => readKeptAnswer(record).answer ?? []);
}

/** Loads what this user kept, then writes each kept answer as it arrives. Nothing ages out, but removing a query erases it. */
export async function openOfflineCache(userId: string): Promise<void> {
  const prefix = `${ANYONES}${userId}.`;
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(ANYONES));
  // Release 0.1.0 left behind the records of a user whose session had ended.
  await AsyncStorage.multiRemove(keys.filter((key) => !key.startsWith(prefix)));
  const own = keys.filter((key) => key.startsWith(prefix));
  // Records that cannot be read now stay for the next start, and sign no one out.
  const answers = await readAnswers(own).catch(() => []);
  stopWriting?.();
  answers.forEach(restore);
  stopWriting = writeAnswersUnder(prefix);
}
