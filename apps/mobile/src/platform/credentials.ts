import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

const KEY = 'multisport.credentials';
// A workout that is recorded with the screen locked must still be able to sync.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const credentialVault = {
  read: (): Promise<string | null> => getItemAsync(KEY, OPTIONS),
  write: (secret: string): Promise<void> => setItemAsync(KEY, secret, OPTIONS),
  clear: (): Promise<void> => deleteItemAsync(KEY, OPTIONS),
};
