/** What the attachment cipher must do on every platform. */
import { seal, unseal, unsealToDataUri } from '@/platform/crypto/cipher';

import { expectSame } from './contractChecks';

const CIPHER_KEY = '1f'.repeat(32);

/** "photo" under `CIPHER_KEY` and the id "a", in version 1 of the stored format. */
const VERSION_1_FILE = 'TVdSAQAAAAWOAFQrvUnD2qbFIZnQxRish5amjuL/aI3z1f0cC5KKUqY=';

const bytesOf = (binary: string) => Uint8Array.from(binary, (letter) => letter.charCodeAt(0));
const opened = async (sealed: Uint8Array, id = 'a', key = CIPHER_KEY) =>
  (await unseal(key, id, sealed))?.join() ?? null;

export const cipherContract: Record<string, () => Promise<void>> = {
  async 'gives back every length exactly, as bytes and as a data URI'() {
    for (const length of [0, 1, 2, 3, 4, 15, 16, 17, 1000]) {
      // A view that ends in a zero, which trimming by content would lose.
      const plain = Uint8Array.from({ length: length + 9 }, (_, at) => (length + 8 - at) * 37);
      const view = plain.subarray(9);
      const sealed = await seal(CIPHER_KEY, 'a', view);
      expectSame(await opened(sealed), view.join());
      expectSame(
        await unsealToDataUri(CIPHER_KEY, 'a', sealed, 'image/png'),
        `data:image/png;base64,${btoa(String.fromCharCode(...view))}`,
      );
    }
  },

  async 'reads version 1 of the stored format'() {
    expectSame(await opened(bytesOf(atob(VERSION_1_FILE))), bytesOf('photo').join());
  },

  async 'takes a fresh nonce each time'() {
    const nonce = async () => (await seal(CIPHER_KEY, 'a', bytesOf('photo'))).slice(8, 20).join();
    expectSame(new Set([await nonce(), await nonce(), await nonce()]).size, 3);
  },

  async 'answers null for another key or id'() {
    const sealed = await seal(CIPHER_KEY, 'a', bytesOf('photo'));
    expectSame(
      [await opened(sealed, 'b'), await opened(sealed, 'a', '2e'.repeat(32))],
      [null, null],
    );
    expectSame(await unsealToDataUri(CIPHER_KEY, 'b', sealed, 'image/png'), null);
  },

  async 'answers null when any byte is changed, missing or added'() {
    const sealed = await seal(CIPHER_KEY, 'a', bytesOf('photo'));
    for (const at of sealed.keys()) {
      expectSame(await opened(sealed.map((byte, index) => (index === at ? byte ^ 1 : byte))), null);
      expectSame(await opened(sealed.slice(0, at)), null);
    }
    expectSame(await opened(Uint8Array.of(...sealed, 0)), null);
  },
};
