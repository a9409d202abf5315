import { device } from './deviceState';

function entries(name: string) {
  if (device.secureStoreBroken) throw new Error('The keystore is not available.');
  if (!/^[\w.-]+$/.test(name)) throw new Error('Invalid key provided to SecureStore.');
  return device.secureStore;
}

export async function getItemAsync(name: string) {
  return entries(name).get(name) ?? null;
}

export async function setItemAsync(name: string, value: string) {
  entries(name).set(name, value);
}
