import type { Garden } from '../records/garden';
import type { SolarDay } from './solarDay';
import { MS_PER_MINUTE } from './solarPosition';

const DEGREES_PER_TIME_ZONE = 15;
const MS_PER_HOUR = 60 * MS_PER_MINUTE;

/** Returns `HH:mm` on the garden's own clock, whatever the time zone of the phone. */
export type GardenClock = (day: SolarDay, minutesFromNoon: number) => string;

function createTimeFormat(timeZone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-GB', { timeZone, hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });
}

/** The first `Intl.DateTimeFormat` of a launch loads the locale data, which takes about a frame. */
export function preloadTimeFormat(): void {
  createTimeFormat('UTC');
}

function createInstantFormatter({ tz, lon }: Pick<Garden, 'tz' | 'lon'>): (instantMs: number) => string {
  try {
    const timeFormat = createTimeFormat(tz);
    return (instantMs) => timeFormat.format(instantMs);
  } catch {
    // An old phone rejects a newer zone name, such as Europe/Kyiv. Use the nominal zone of the longitude.
    const offsetMs = Math.round(lon / DEGREES_PER_TIME_ZONE) * MS_PER_HOUR;
    const timeFormat = createTimeFormat('UTC');
    return (instantMs) => timeFormat.format(instantMs + offsetMs);
  }
}

/** Constructing an `Intl.DateTimeFormat` is slow on Hermes, so callers keep the clock. */
export function createGardenClock(garden: Pick<Garden, 'tz' | 'lon'>): GardenClock {
  const formatInstant = createInstantFormatter(garden);
  return (day, minutesFromNoon) =>
    formatInstant(Math.round(day.noonMs / MS_PER_MINUTE + minutesFromNoon) * MS_PER_MINUTE);
}
