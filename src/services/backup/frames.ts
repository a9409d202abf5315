/** The body of a backup. docs/backup-format.md describes it. */
import { gcm } from '@noble/ciphers/aes.js';
import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import type { Cipher } from '@noble/ciphers/utils.js';

import { Refusal } from '@/domain/refusal';
import type { ReadNext } from '@/platform/sharing/inboxContract';
import type { Append } from '@/platform/sharing/outboxContract';

import type { ImageSize } from '../attachments';
import type { PackedColumn } from './columns';
import type { Header } from './header';

export interface Table {
  name: string;
  columns: string[];
  /** How many rows the backup holds. */
  rows: number;
}

export interface Manifest {
  kind: 'manifest';
  schemaVersion: number;
  createdAt: number;
  /** As hex. It is made for this backup alone. */
  attachmentKey: string;
  tables: Table[];
}

export type Frame =
  | Manifest
  | { kind: 'columns'; table: string; count: number; columns: PackedColumn[] }
  /** In place of `columns`, in version 1. */
  | { kind: 'rows'; table: string; rows: unknown[][] }
  /** The sealed image follows this frame directly. */
  | { kind: 'image'; id: string; size: ImageSize; length: number }
  | { kind: 'end'; unreadableImages: number };

export interface ArchiveKey {
  key: Uint8Array;
  /** What lies between the header and the first frame. */
  box: Uint8Array;
}

const LENGTH_BYTES = 4;
const NONCE_BYTES = 12;

export const damaged = (): Refusal => new Refusal('backupDamaged');

/** Ends with `value` as 32 bits, big-endian. */
function numberIn(length: number, value: number): Uint8Array {
  const bytes = new Uint8Array(length);
  new DataView(bytes.buffer).setUint32(length - 4, value);
  return bytes;
}

/** A frame's nonce is its position, so it opens nowhere else. No two backups share a key. */
function cipherSequence(key: Uint8Array, header: Header): () => Cipher {
  // Without a JIT, ChaCha is the faster of the two.
  const cipher = header.version === 1 ? gcm : chacha20poly1305;
  let position = 0;
  return () => cipher(key, numberIn(NONCE_BYTES, position++), header.bytes);
}

export type WriteFrame = (frame: Frame) => Promise<void>;

export function frameWriter(key: Uint8Array, header: Header, append: Append): WriteFrame {
  const nextCipher = cipherSequence(key, header);
  return async (frame) => {
    const sealed = nextCipher().encrypt(new TextEncoder().encode(JSON.stringify(frame)));
    await append(numberIn(LENGTH_BYTES, sealed.length));
    await append(sealed);
  };
}

export interface FrameReader {
  frame(): Promise<Frame>;
  bytes(length: number): Promise<Uint8Array>;
  /** How much of the file has been read: exactly 1 at its end. */
  share(): number;
}

export function frameReader(
  { key, box }: ArchiveKey,
  header: Header,
  next: ReadNext,
  fileSize: number,
): FrameReader {
  const nextCipher = cipherSequence(key, header);
  let position = header.bytes.length + box.length;

  async function bytes(length: number): Promise<Uint8Array> {
    const isPossible = length > 0 && length <= Math.min(header.partLimit, fileSize - position);
    const part = isPossible ? await next(length) : null;
    if (part?.length !== length) throw damaged();
    position += length;
    return part;
  }

  async function frame(): Promise<Frame> {
    const prefix = await bytes(LENGTH_BYTES);
    const sealed = await bytes(new DataView(prefix.buffer, prefix.byteOffset).getUint32(0));
    try {
      return JSON.parse(new TextDecoder().decode(nextCipher().decrypt(sealed))) as Frame;
    } catch {
      throw damaged();
    }
  }

  return { frame, bytes, share: () => position / fileSize };
}
