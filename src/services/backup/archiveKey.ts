/** The key of a backup's frames, and the box in which the password guards it. */
import { concatBytes, hexToBytes } from '@noble/hashes/utils.js';

import { canonicalPassword } from '@/domain/backup';
import { randomKey } from '@/platform/crypto/randomKey';
import type { Passphrase } from '@/platform/database/contract';
import { keyBoxes } from '@/platform/database/keyBoxes';
import type { ReadNext } from '@/platform/sharing/inboxContract';

import type { Pace } from '../pace';
import { type ArchiveKey, damaged } from './frames';
import type { Header } from './header';
import { version1Key } from './version1Key';

const BOX_BYTES = 4096;

function passphraseOf(password: string, { salt, rounds }: Header): Passphrase {
  return {
    bytes: concatBytes(salt, new TextEncoder().encode(canonicalPassword(password))),
    rounds,
  };
}

export async function newArchiveKey(
  password: string,
  header: Header,
  pace: Pace,
): Promise<ArchiveKey> {
  await pace('key', 0);
  const key = await randomKey();
  const box = await keyBoxes.lock(key, passphraseOf(password, header));
  await pace('key', 1);
  return { key: hexToBytes(key), box };
}

/** `next` stands right after the header, and is left at the first frame. */
export async function readArchiveKey(
  password: string,
  header: Header,
  next: ReadNext,
  pace: Pace,
): Promise<ArchiveKey> {
  if (header.version === 1)
    return { key: await version1Key(password, header, pace), box: new Uint8Array() };
  await pace('key', 0);
  const box = await next(BOX_BYTES);
  const key =
    box.length === BOX_BYTES && (await keyBoxes.unlock(box, passphraseOf(password, header)));
  if (!key) throw damaged();
  await pace('key', 1);
  return { key: hexToBytes(key), box };
}
