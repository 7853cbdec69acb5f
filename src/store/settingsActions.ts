import type { Settings } from '../domain/settings/settings';
import { writeSettings } from '../storage/settingsRepository';
import type { AppContext } from './appContext';

/** Pass a function when the new values depend on the current ones. */
export function updateSettings(
  { store, services, enqueueWrite }: AppContext,
  update: Partial<Settings> | ((settings: Settings) => Partial<Settings>),
): Promise<void> {
  return enqueueWrite(async () => {
    const current = store.getState().settings;
    const settings = { ...current, ...(typeof update === 'function' ? update(current) : update) };
    await writeSettings(services.settingsStorage, settings);
    store.setState({ settings });
  });
}
