/**
 * A sealed file is a header, a 12-byte nonce, the AES-256-GCM ciphertext and a 16-byte tag. The
 * header is "MWR", the version and the plain length (32 bits, big-endian). The header and the
 * file's id are the associated data, so neither can be changed nor two files swapped.
 */
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

const MAGIC_AND_VERSION = [0x4d, 0x57, 0x52, 1];
const HEADER_BYTES = MAGIC_AND_VERSION.length + 4;
const OVERHEAD_BYTES = HEADER_BYTES + 12 + 16;

function joined(first: Uint8Array, second: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(first.length + second.length);
  bytes.set(first);
  bytes.set(second, first.length);
  return bytes;
}

function headerFor(plainLength: number): Uint8Array {
  const header = new Uint8Array(HEADER_BYTES);
  header.set(MAGIC_AND_VERSION);
  new DataView(header.buffer).setUint32(MAGIC_AND_VERSION.length, plainLength);
  return header;
}

function associatedData(header: Uint8Array, id: string): Uint8Array {
  return joined(header, new TextEncoder().encode(id));
}

export async function seal(key: string, id: string, plain: Uint8Array): Promise<Uint8Array> {
  const header = headerFor(plain.length);
  // The native module reads a view's whole buffer, so it is given copies, here and below.
  const sealed = await aesEncryptAsync(
    new Uint8Array(plain),
    await AESEncryptionKey.import(key, 'hex'),
    { additionalData: associatedData(header, id) },
  );
  return joined(header, await sealed.combined());
}

/** Some Android phones append zeros to what they decrypt, so `decrypt` must trim to `length`. */
async function opened<Plain>(
  key: string,
  id: string,
  sealed: Uint8Array,
  decrypt: (
    data: AESSealedData,
    secret: AESEncryptionKey,
    additionalData: Uint8Array,
    length: number,
  ) => Promise<Plain>,
): Promise<Plain | null> {
  const secret = await AESEncryptionKey.import(key, 'hex');
  const length = sealed.length - OVERHEAD_BYTES;
  const header = headerFor(length);
  if (length < 0 || header.some((byte, index) => byte !== sealed[index])) return null;
  const data = AESSealedData.fromCombined(new Uint8Array(sealed.subarray(HEADER_BYTES)));
  return decrypt(data, secret, associatedData(header, id), length).catch(() => null);
}

/** Null when the file is damaged, or was sealed under another key or id. */
export function unseal(key: string, id: string, sealed: Uint8Array): Promise<Uint8Array | null> {
  return opened(key, id, sealed, async (data, secret, additionalData, length) =>
    (await aesDecryptAsync(data, secret, { additionalData })).slice(0, length),
  );
}

/** Like `unseal`, for showing an image from memory. The base64 is written natively. */
export function unsealToDataUri(
  key: string,
  id: string,
  sealed: Uint8Array,
  mime: string,
): Promise<string | null> {
  return opened(key, id, sealed, async (data, secret, additionalData, length) => {
    const padded = await aesDecryptAsync(data, secret, { additionalData, output: 'base64' });
    const digits = padded.slice(0, Math.ceil((length * 4) / 3));
    return `data:${mime};base64,${digits.padEnd(Math.ceil(length / 3) * 4, '=')}`;
  });
}
