import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type Stored<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', unknown]]>>;

/** A zustand store of plain data that survives a restart. Change it with `setState`. */
export function createStored<State extends object>(name: string, initial: State): Stored<State> {
  return create<State>()(
    persist(() => initial, { name: `intercity.${name}`, storage: createJSONStorage(() => AsyncStorage) }),
  );
}
