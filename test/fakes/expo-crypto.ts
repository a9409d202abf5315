/** expo-crypto on node:crypto. Sealed data is a 12-byte nonce, the ciphertext and a 16-byte tag. */
import { Buffer } from 'node:buffer';
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import { device } from './deviceState';

export { randomUUID } from 'node:crypto';

type BytesOrBase64 = Uint8Array | string;

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

function bufferOf(input: BytesOrBase64 = '') {
  return typeof input === 'string' ? Buffer.from(input, 'base64') : Buffer.from(input);
}

function formatted(bytes: Buffer, format?: string) {
  return format === 'base64' ? bytes.toString('base64') : new Uint8Array(bytes);
}

export async function getRandomBytesAsync(count: number) {
  return new Uint8Array(randomBytes(count));
}

export const AESKeySize = { AES128: 128, AES192: 192, AES256: 256 };

export class AESEncryptionKey {
  private constructor(readonly secret: Buffer) {}

  static async generate(size = AESKeySize.AES256) {
    return new AESEncryptionKey(randomBytes(size / 8));
  }

  static async import(input: Uint8Array | string, encoding?: 'hex' | 'base64') {
    const secret = typeof input === 'string' ? Buffer.from(input, encoding) : Buffer.from(input);
    if (secret.length !== 32) throw new Error(`Invalid key size: ${secret.length} bytes.`);
    return new AESEncryptionKey(secret);
  }

  async encoded(encoding: 'hex' | 'base64') {
    return this.secret.toString(encoding);
  }
}

export class AESSealedData {
  private constructor(readonly content: Buffer) {}

  static fromCombined(combined: Uint8Array) {
    if (combined.length < NONCE_BYTES + TAG_BYTES) throw new Error('Sealed data is too short.');
    return new AESSealedData(Buffer.from(combined));
  }

  async combined(format?: 'bytes' | 'base64') {
    return formatted(this.content, format);
  }
}

export async function aesEncryptAsync(
  plain: BytesOrBase64,
  key: AESEncryptionKey,
  options: { additionalData?: BytesOrBase64 } = {},
) {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv('aes-256-gcm', key.secret, nonce);
  cipher.setAAD(bufferOf(options.additionalData));
  const parts = [nonce, cipher.update(bufferOf(plain)), cipher.final(), cipher.getAuthTag()];
  return AESSealedData.fromCombined(Buffer.concat(parts));
}

export async function aesDecryptAsync(
  { content }: AESSealedData,
  key: AESEncryptionKey,
  options: { additionalData?: BytesOrBase64; output?: 'bytes' | 'base64' } = {},
) {
  const decipher = createDecipheriv('aes-256-gcm', key.secret, content.subarray(0, NONCE_BYTES));
  decipher.setAAD(bufferOf(options.additionalData));
  decipher.setAuthTag(content.subarray(-TAG_BYTES));
  const plain = decipher.update(content.subarray(NONCE_BYTES, -TAG_BYTES));
  const padding = Buffer.alloc(device.padsDecryptedData ? TAG_BYTES : 0);
  return formatted(Buffer.concat([plain, decipher.final(), padding]), options.output);
}
