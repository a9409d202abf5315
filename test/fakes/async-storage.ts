import { device } from './deviceState';

const asyncStorage = {
  async getItem(name: string) {
    return device.preferences.get(name) ?? null;
  },

  async setItem(name: string, value: string) {
    if (device.diskFull) throw new Error('database or disk is full');
    device.preferences.set(name, value);
  },
};

export default asyncStorage;
