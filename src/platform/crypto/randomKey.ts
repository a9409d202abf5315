import { AESEncryptionKey, AESKeySize } from 'expo-crypto';

/** 256 random bits, as hex. */
export async function randomKey(): Promise<string> {
  const key = await AESEncryptionKey.generate(AESKeySize.AES256);
  return key.encoded('hex');
}
