/** A reader and a writer of docs/backup-format.md, on @noble alone. They share no code with the app. */
import { gcm } from '@noble/ciphers/aes.js';
import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';

export const HEADER_BYTES = 52;

export interface Part {
  frame: ReturnType<typeof JSON.parse>;
  /** The sealed image that follows an image frame. */
  image: Buffer;
  /** Both, as they lie in the file. */
  stored: Buffer;
}

function keyFrom(header: Buffer, password: string) {
  const secret = new Uint8Array(Buffer.from(password.normalize('NFKC')));
  const salt = new Uint8Array(header.subarray(20));
  return pbkdf2(sha256, secret, salt, { c: header.readUInt32BE(12), dkLen: 32 });
}

/** A test may bring the key itself, since 600,000 rounds are slow under Jest. */
function frameCipher(header: Buffer, secret: string | Uint8Array) {
  const key = typeof secret === 'string' ? keyFrom(header, secret) : secret;
  return (position: number) => {
    const nonce = Buffer.alloc(12);
    nonce.writeUInt32BE(position, 8);
    return gcm(key, new Uint8Array(nonce), new Uint8Array(header));
  };
}

export function readParts(file: Buffer, secret: string | Uint8Array) {
  const cipherAt = frameCipher(file.subarray(0, HEADER_BYTES), secret);
  const parts: Part[] = [];
  for (let start = HEADER_BYTES; start < file.length;) {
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
  const header = file.subarray(0, HEADER_BYTES);
  const cipherAt = frameCipher(header, password);
  const body = change(readParts(file, password)).flatMap(({ frame, image }, position) => {
    const sealed = cipherAt(position).encrypt(new Uint8Array(Buffer.from(JSON.stringify(frame))));
    const length = Buffer.alloc(4);
    length.writeUInt32BE(sealed.length);
    return [length, sealed, image];
  });
  return Buffer.concat([header, ...body]);
}
