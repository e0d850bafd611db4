import * as SecureStore from 'expo-secure-store';

const KEY = 'intercity.tokens';
// Drive mode refreshes its token while the screen is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const vault = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (secret: string): Promise<void> => SecureStore.setItemAsync(KEY, secret, OPTIONS),
  erase: (): Promise<void> => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
