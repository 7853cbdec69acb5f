import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../domain/settings/settings';
import type { SettingsStorage } from '../services/settingsStorage';

const SETTINGS_FORMAT_VERSION = 1;

function parseSettings(text: string): Settings {
  try {
    return settingsSchema.parse(JSON.parse(text));
  } catch {
    // The text is not a JSON object, so no field can be recovered.
    return DEFAULT_SETTINGS;
  }
}

/** Rejects when the storage cannot be read, so that a read failure never resets the settings. */
export async function readSettings(storage: SettingsStorage): Promise<Settings> {
  const text = await storage.readText();
  return text === null ? DEFAULT_SETTINGS : parseSettings(text);
}

export function writeSettings(storage: SettingsStorage, settings: Settings): Promise<void> {
  return storage.writeText(JSON.stringify({ formatVersion: SETTINGS_FORMAT_VERSION, ...settings }));
}
