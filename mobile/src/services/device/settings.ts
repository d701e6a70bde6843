import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Settings } from './types';

export const settings: Settings = {
  async read(key) {
    return JSON.parse((await AsyncStorage.getItem(key)) ?? 'null');
  },
  write: (key, value) => AsyncStorage.setItem(key, JSON.stringify(value)),
};
