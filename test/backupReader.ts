/** A reader and a writer of docs/backup-format.md, without SQLCipher. They share no code with the app. */
import { createDecipheriv, pbkdf2Sync } from 'node:crypto';

import { gcm } from '@noble/ciphers/aes.js';
import { chacha20poly1305 } from '@noble/ciphers/chacha.js';

export const HEADER_BYTES = 52;
export const FIRST_FRAME = HEADER_BYTES + 4096;

export interface Part {
  frame: ReturnType<typeof JSON.parse>;
  /** The sealed image that follows an image frame. */
  image: Buffer;
  /** Both, as they lie in the file. */
  stored: Buffer;
}

export function archiveKey(file: Buffer, password: string) {
  const box = file.subarray(HEADER_BYTES, FIRST_FRAME);
  const passphrase = Buffer.concat([
    file.subarray(20, 52),
    Buffer.from(password.normalize('NFKC')),
  ]).toString('hex');
  const boxKey = pbkdf2Sync(passphrase, box.subarray(0, 16), file.readUInt32BE(12), 32, 'sha512');
  const page = createDecipheriv('aes-256-cbc', boxKey, box.subarray(4016, 4032))
    .setAutoPadding(false)
    .update(box.subarray(16, 4016));
  const [, key] = /SELECT '([\da-f]{64})' AS key/.exec(page.toString('latin1'))!;
  return new Uint8Array(Buffer.from(key, 'hex'));
}

function frameCipher(file: Buffer, password: string) {
  const [header, key] = [file.subarray(0, HEADER_BYTES), archiveKey(file, password)];
  return (position: number) => {
    const nonce = Buffer.alloc(12);
    nonce.writeUInt32BE(position, 8);
    return chacha20poly1305(key, new Uint8Array(nonce), new Uint8Array(header));
  };
}

export function readParts(file: Buffer, password: string) {
  const cipherAt = frameCipher(file, password);
  const parts: Part[] = [];
  for (let start = FIRST_FRAME; start < file.length;) {
    const frameEnd = start + 4 + file.readUInt32BE(start);
    const plain = cipherAt(parts.length).decrypt(
      new Uint8Array(file.subarray(start + 4, frameEnd)),
    );
    const frame = JSON.parse(Buffer.from(plain).toString());
    const end = frameEnd + (frame.kind === 'image' ? frame.length : 0);
    parts.push({ frame, image: file.subarray(frameEnd, end), stored: file.subarray(start, end) });
    start = end;
  }
  return parts;
}

export function openImage({ frame, image }: Part, attachmentKey: string) {
  const id = frame.size === 'thumbnail' ? `${frame.id}.thumb` : frame.id;
  const [key, nonce, associated, sealed] = [
    Buffer.from(attachmentKey, 'hex'),
    image.subarray(8, 20),
    Buffer.concat([image.subarray(0, 8), Buffer.from(id)]),
    image.subarray(20),
  ].map((bytes) => new Uint8Array(bytes));
  return gcm(key, nonce, associated).decrypt(sealed);
}

/** The same backup with other parts, properly encrypted. */
export function rewritten(file: Buffer, password: string, change: (parts: Part[]) => Part[]) {
  const cipherAt = frameCipher(file, password);
  const body = change(readParts(file, password)).flatMap(({ frame, image }, position) => {
    const sealed = cipherAt(position).encrypt(new Uint8Array(Buffer.from(JSON.stringify(frame))));
    const length = Buffer.alloc(4);
    length.writeUInt32BE(sealed.length);
    return [length, sealed, image];
  });
  return Buffer.concat([file.subarray(0, FIRST_FRAME), ...body]);
}

export function rowsIn({ frame }: Part): unknown[][] {
  const cell = ({ values, picks }: { values: unknown[]; picks?: number[] }, row: number) =>
    values[picks ? picks[row] : values.length === 1 ? 0 : row];
  return Array.from({ length: frame.count }, (_, row) =>
    frame.columns.map((column: never) => cell(column, row)),
  );
}
