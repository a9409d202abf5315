import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';

import { canonicalPassword } from '@/domain/backup';

import type { Pace } from '../pace';
import type { Header } from './header';

const FIRST_BLOCK = Uint8Array.of(0, 0, 0, 1);
const ROUNDS_PER_STEP = 200;

/**
 * The key of a version 1 backup: one block of PBKDF2-HMAC-SHA256. The loop is spelled out because
 * @noble's `pbkdf2Async` neither reports progress nor stops, and on a phone it takes half a minute.
 */
export async function version1Key(
  password: string,
  { salt, rounds }: Pick<Header, 'salt' | 'rounds'>,
  pace: Pace,
): Promise<Uint8Array> {
  const keyed = hmac.create(sha256, new TextEncoder().encode(canonicalPassword(password)));
  const scratch = keyed.clone();
  const link = scratch.update(salt).update(FIRST_BLOCK).digest();
  const key = link.slice();

  // A function of its own, since a hot loop is slow inside a transpiled async function.
  const advance = (count: number): void => {
    for (let round = 0; round < count; round += 1) {
      keyed._cloneInto(scratch).update(link).digestInto(link);
      for (let index = 0; index < key.length; index += 1) key[index]! ^= link[index]!;
    }
  };
  for (let done = 1; done < rounds; done += ROUNDS_PER_STEP) {
    await pace('key', done / rounds);
    advance(Math.min(ROUNDS_PER_STEP, rounds - done));
  }
  return key;
}
