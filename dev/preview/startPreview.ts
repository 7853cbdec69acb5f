import { clear } from 'idb-keyval';
import type { Records } from '../../src/domain/records/records';
import type { Settings } from '../../src/domain/settings/settings';
import { readSettings } from '../../src/storage/settingsRepository';
import { createAppContext } from '../../src/store/appContext';
import { commitChanges } from '../../src/store/commitChanges';
import { loadStoredState } from '../../src/store/loadActions';
import { updateSettings } from '../../src/store/settingsActions';
import { isSampleName, SAMPLE_GARDENS } from '../samples/sampleGardens';
import { parsePreviewOptions, type PreviewOptions } from './previewOptions';
import { createPreviewServices, type PreviewServices } from './previewServices';
import { setTextScale } from './textScale';

export interface PreviewSeed {
  records?: Partial<Records>;
  settings?: Partial<Settings>;
}

/** Used by the developer panel and the end-to-end tests. */
export interface PreviewControls {
  services: PreviewServices;
  setOptions(changes: Partial<PreviewOptions>): void;
}

declare global {
  interface Window {
    preview: PreviewControls;
    /** Stored after the sample garden. A test sets it before the page loads. */
    previewSeed?: PreviewSeed;
  }
}

async function storeSample(services: PreviewServices, sampleName: string): Promise<void> {
  const context = createAppContext(services);
  await loadStoredState(context);
  if (isSampleName(sampleName)) {
    await SAMPLE_GARDENS[sampleName](context);
  }
  await commitChanges(context, () => ({ saved: window.previewSeed?.records }));
  await updateSettings(context, window.previewSeed?.settings ?? {});
}

function applyOptions(
  { billing, database, reminderScheduler }: PreviewServices,
  options: PreviewOptions,
): void {
  billing.mode = options.billing;
  reminderScheduler.mode = options.reminders;
  database.isOpenFailing = options.database === 'openFails';
  database.failingStatementIndex = options.database === 'writesFail' ? 0 : null;
  setTextScale(Number(options.textScale));
}

/** The `sample` parameter replaces the stored data once, and leaves the URL so that a reload keeps the edits. */
export async function startPreview(): Promise<PreviewServices> {
  const url = new URL(location.href);
  const sampleName = url.searchParams.get('sample');
  const requestedOptions = parsePreviewOptions(url.searchParams);
  // A sample is built with working services, whatever modes are requested.
  const options = { ...parsePreviewOptions(new URLSearchParams()), today: requestedOptions.today };

  if (sampleName !== null) {
    await clear();
  }
  const services = await createPreviewServices(options);
  if (sampleName !== null) {
    await storeSample(services, sampleName);
    url.searchParams.delete('sample');
    history.replaceState(null, '', url);
  }

  function setOptions(changes: Partial<PreviewOptions>): void {
    applyOptions(services, Object.assign(options, changes));
    services.billing.scenario = changes.subscription ?? services.billing.scenario;
    if (changes.textScale === undefined) {
      // The app reads the date and the subscription again when it returns to the foreground.
      document.dispatchEvent(new Event('visibilitychange'));
    }
  }

  // The fake store has no memory, so a purchase made in the preview is read back from the settings.
  const { isPro, trialEndsAt } = await readSettings(services.settingsStorage);
  if (isPro && !url.searchParams.has('subscription')) {
    requestedOptions.subscription = trialEndsAt ? 'inTrial' : 'subscribed';
  }
  setOptions(requestedOptions);
  window.preview = { services, setOptions };
  return services;
}
