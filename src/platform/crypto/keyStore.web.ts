import { browserShelf } from '../storage/browserShelf';
import type { KeyStore } from './contract';
import { randomKey } from './randomKey';

/**
 * A browser has no keystore. The nearest thing is a wrapping key that scripts cannot export.
 * It lives in the same profile, so whoever holds the whole profile can still recover the key.
 */
interface WrappedKey {
  wrapper: CryptoKey;
  iv: Uint8Array<ArrayBuffer>;
  sealed: ArrayBuffer;
}

const ENTRY = 'device-key';
const shelf = browserShelf<WrappedKey>('key-store');

export const keyStore: KeyStore = {
  async read(): Promise<string | null> {
    const entry = await shelf.get(ENTRY);
    if (!entry) return null;
    const { wrapper, iv, sealed } = entry;
    const plain = await crypto.subtle.decrypt({ name: 'AES-GCM', iv }, wrapper, sealed);
    return new TextDecoder().decode(plain);
  },

  async create(): Promise<string> {
    const key = await randomKey();
    await keyStore.save(key);
    return key;
  },

  async save(key): Promise<void> {
    const wrapper = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, [
      'encrypt',
      'decrypt',
    ]);
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const plain = new TextEncoder().encode(key);
    const sealed = await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, wrapper, plain);
    await shelf.put(ENTRY, { wrapper, iv, sealed });
    // Asks the browser not to evict the data. Not awaited: Firefox puts the question to the user.
    void navigator.storage.persist();
  },
};
