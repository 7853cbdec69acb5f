import type { AppContext } from '../../src/store/appContext';
import { storeSampleGarden, type SampleLocation } from './storeSampleGarden';
import { storeSampleHistory } from './storeSampleHistory';

const LOCATIONS = {
  leeds: { name: 'Leeds, England', lat: 53.79648, lon: -1.54785, tz: 'Europe/London' },
  minneapolis: { name: 'Minneapolis, Minnesota', lat: 44.97997, lon: -93.26384, tz: 'America/Chicago' },
  melbourne: { name: 'Melbourne, Victoria', lat: -37.814, lon: 144.96332, tz: 'Australia/Melbourne' },
  canberra: { name: 'Canberra, Australia', lat: -35.28346, lon: 149.12807, tz: 'Australia/Sydney' },
  phoenix: { name: 'Phoenix, Arizona', lat: 33.44838, lon: -112.07404, tz: 'America/Phoenix' },
  singapore: { name: 'Singapore', lat: 1.28967, lon: 103.85007, tz: 'Asia/Singapore' },
  tromso: { name: 'Tromsø, Norway', lat: 69.6489, lon: 18.95508, tz: 'Europe/Oslo' },
} satisfies Record<string, SampleLocation>;

/** Each function fills an empty database. */
export const SAMPLE_GARDENS = {
  freshInstall: async () => {},
  async fourSeasons(context) {
    await storeSampleGarden(context, LOCATIONS.leeds);
    await storeSampleHistory(context);
  },
  leeds: (context) => storeSampleGarden(context, LOCATIONS.leeds),
  minneapolis: (context) => storeSampleGarden(context, LOCATIONS.minneapolis),
  melbourne: (context) => storeSampleGarden(context, LOCATIONS.melbourne),
  canberra: (context) => storeSampleGarden(context, LOCATIONS.canberra),
  phoenix: (context) => storeSampleGarden(context, LOCATIONS.phoenix),
  singapore: (context) => storeSampleGarden(context, LOCATIONS.singapore),
  tromso: (context) => storeSampleGarden(context, LOCATIONS.tromso),
} satisfies Record<string, (context: AppContext) => Promise<void>>;

export type SampleName = keyof typeof SAMPLE_GARDENS;

export function isSampleName(text: string): text is SampleName {
  return Object.hasOwn(SAMPLE_GARDENS, text);
}
