import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'intercity.tokens';

/** A browser has no keychain: the origin's own storage stands in. */
export const vault = {
  read: (): Promise<string | null> => AsyncStorage.getItem(KEY),
  write: (secret: string): Promise<void> => AsyncStorage.setItem(KEY, secret),
  erase: (): Promise<void> => AsyncStorage.removeItem(KEY),
};
