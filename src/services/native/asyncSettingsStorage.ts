import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SettingsStorage } from '../settingsStorage';

const SETTINGS_KEY = 'settings';

export const asyncSettingsStorage: SettingsStorage = {
  readText: () => AsyncStorage.getItem(SETTINGS_KEY),
  writeText: (text) => AsyncStorage.setItem(SETTINGS_KEY, text),
};
