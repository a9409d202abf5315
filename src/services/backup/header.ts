/** The unencrypted start of a backup. docs/backup-format.md describes it. */
import { hexToBytes } from '@noble/hashes/utils.js';

import { Refusal } from '@/domain/refusal';
import { randomKey } from '@/platform/crypto/randomKey';
import type { ReadNext } from '@/platform/sharing/inboxContract';

const MAGIC = new TextEncoder().encode('MWBACKUP');
const VERSION = 2;
const AT = { version: 8, rounds: 12, partLimit: 16, salt: 20, end: 52 };

export const ROUNDS = 600_000;
/** In version 1, five million rounds keep a phone busy for about five minutes. */
const SANE_ROUNDS = { least: 1_000, most: 5_000_000 };
/** Several times the largest image or row that the app can store. */
const PART_LIMIT = 64 * 1024 * 1024;

export interface Header {
  bytes: Uint8Array;
  version: number;
  rounds: number;
  /** No frame or image of this backup has more bytes. */
  partLimit: number;
  salt: Uint8Array;
}

function parsed(bytes: Uint8Array): Header {
  const isOurs = bytes.length === AT.end && MAGIC.every((byte, index) => byte === bytes[index]);
  if (!isOurs) throw new Refusal('notABackup');
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  const version = view.getUint32(AT.version);
  if (version > VERSION) throw new Refusal('backupNewer');
  const rounds = view.getUint32(AT.rounds);
  const partLimit = view.getUint32(AT.partLimit);
  const hasSaneRounds = rounds >= SANE_ROUNDS.least && rounds <= SANE_ROUNDS.most;
  if (version < 1 || !hasSaneRounds || partLimit > PART_LIMIT) throw new Refusal('notABackup');
  return { bytes, version, rounds, partLimit, salt: bytes.subarray(AT.salt) };
}

export async function newHeader(rounds: number): Promise<Header> {
  const bytes = new Uint8Array(AT.end);
  const view = new DataView(bytes.buffer);
  bytes.set(MAGIC);
  view.setUint32(AT.version, VERSION);
  view.setUint32(AT.rounds, rounds);
  view.setUint32(AT.partLimit, PART_LIMIT);
  bytes.set(hexToBytes(await randomKey()), AT.salt);
  return parsed(bytes);
}

/** Refuses what no password could open, before any time is spent on it. */
export async function readHeader(next: ReadNext): Promise<Header> {
  return parsed(await next(AT.end));
}
