import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Preferences } from './contract';

export const preferences: Preferences = {
  read: (name) => AsyncStorage.getItem(name),
  write: (name, value) => AsyncStorage.setItem(name, value),
};
