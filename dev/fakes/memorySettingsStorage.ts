import type { SettingsStorage } from '../../src/services/settingsStorage';

export function createMemorySettingsStorage(initialText: string | null = null): SettingsStorage {
  let storedText = initialText;
  return {
    readText: async () => storedText,
    async writeText(text) {
      storedText = text;
    },
  };
}
