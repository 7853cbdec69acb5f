import { FAKE_BILLING_SCENARIOS } from '../fakes/fakeBilling';
import { FAKE_MODES } from '../fakes/fakeMode';
import { FAKE_REPLY_KINDS } from '../fakes/fakePlantIdentifier';

/** Each key is a URL parameter and a control of the developer panel. The first value is the default. */
export const OPTION_VALUES = {
  places: ['bundled', ...FAKE_MODES],
  climate: ['bundled', ...FAKE_MODES],
  identifier: FAKE_MODES,
  reply: FAKE_REPLY_KINDS,
  camera: ['available', 'permissionDenied', 'cameraUnavailable'],
  reminders: FAKE_MODES,
  billing: FAKE_MODES,
  subscription: FAKE_BILLING_SCENARIOS,
  database: ['working', 'openFails', 'writesFail'],
  textScale: ['1', '1.3', '1.6', '2'],
} as const;

export type OptionName = keyof typeof OPTION_VALUES;

export type PreviewOptions = { [Name in OptionName]: (typeof OPTION_VALUES)[Name][number] } & {
  /** `YYYY-MM-DD`, or empty for the real date. */
  today: string;
  /** The URL of a recognition server, or empty for the fake identifier. */
  endpoint: string;
};

export function parsePreviewOptions(parameters: URLSearchParams): PreviewOptions {
  const choices = Object.entries(OPTION_VALUES).map(([name, values]) => [
    name,
    values.find((value) => value === parameters.get(name)) ?? values[0],
  ]);
  return {
    ...Object.fromEntries(choices),
    today: parameters.get('today') ?? '',
    endpoint: parameters.get('endpoint') ?? '',
  };
}
