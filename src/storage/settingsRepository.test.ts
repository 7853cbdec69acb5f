import { createMemorySettingsStorage } from '../../dev/fakes/memorySettingsStorage';
import { DEFAULT_SETTINGS } from '../domain/settings/settings';
import { readSettings, writeSettings } from './settingsRepository';

describe('readSettings', () => {
  it('returns what was written', async () => {
    const storage = createMemorySettingsStorage();
    const settings = { ...DEFAULT_SETTINGS, units: 'imperial', reminderHour: 19 };

    await writeSettings(storage, settings);

    expect(await readSettings(storage)).toEqual(settings);
  });

  it('resets only the invalid field', async () => {
    const storage = createMemorySettingsStorage('{"reminderHour":24,"theme":"light"}');

    expect(await readSettings(storage)).toMatchObject({ reminderHour: 8, theme: 'light' });
  });

  it.each([null, '', '{"units":', '[]', 'null'])('returns the defaults for %p', async (text) => {
    expect(await readSettings(createMemorySettingsStorage(text))).toEqual(DEFAULT_SETTINGS);
  });
});
