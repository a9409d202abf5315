import { getItemAsync, setItemAsync } from 'expo-secure-store';

import type { KeyStore } from './contract';
import { randomKey } from './randomKey';

const ENTRY = 'device-key';

// The default options are deliberate: `requireAuthentication` loses the key when biometrics
// change, and a this-device-only key would not follow the data to a new iPhone.
export const keyStore: KeyStore = {
  read: () => getItemAsync(ENTRY),

  async create(): Promise<string> {
    const key = await randomKey();
    await keyStore.save(key);
    return key;
  },

  save: (key) => setItemAsync(ENTRY, key),
};
