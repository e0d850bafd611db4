import AsyncStorage from '@react-native-async-storage/async-storage';
import type * as z from 'zod';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type Stored<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', unknown]]>>;

/** Of every record on the phone. Release 0.1.0 wrote version 0. */
export const FORMAT_VERSION = 1;

export const storageKey = (name: string): string => `intercity.${name}`;

/** These name no one. Unsent scans are the carrier's, and wait for the next of its staff. */
const OUTLIVE_THE_ACCOUNT = ['language', 'clock', 'server', 'scans'].map(storageKey);
const resets = new Map<string, () => void>();

/**
 * A zustand store of plain data that survives a restart, until the account leaves the phone. Change it with `setState`.
 * A field that a record lacks comes from `initial`, or further down from the schema's default.
 */
export function createStored<State extends object>(
  name: string,
  schema: z.ZodType<State>,
  initial: NoInfer<State>,
): Stored<State> {
  const useStored = create<State>()(
    persist(() => initial, {
      name: storageKey(name),
      storage: createJSONStorage(() => AsyncStorage),
      version: FORMAT_VERSION,
      // Version 0 wrapped some states in `{ ownerId, own }`.
      migrate: (old) => (old as { own?: State }).own ?? (old as State),
      merge: (saved, current) => schema.safeParse({ ...current, ...(saved as object) }).data ?? current,
    }),
  );
  resets.set(storageKey(name), () => void useStored.setState(initial, true));
  return useStored;
}

/** A store that is written before it has been read back would lose what the last run left in it. */
export async function whenRestored(store: {
  persist: { hasHydrated: () => boolean; rehydrate: () => unknown };
}): Promise<void> {
  if (!store.persist.hasHydrated()) await store.persist.rehydrate();
}

/** Erases by key, so that it also reaches the records of screens that were never loaded. */
export async function eraseStorage(): Promise<void> {
  const isPersonal = (key: string): boolean => key.startsWith(storageKey('')) && !OUTLIVE_THE_ACCOUNT.includes(key);
  for (const [key, reset] of resets) if (isPersonal(key)) reset();
  await AsyncStorage.multiRemove((await AsyncStorage.getAllKeys()).filter(isPersonal));
}
