import { computeSunlitShare, type BedScene } from './bedScene';
import { HALF_DAY_MINUTES, type SolarDay } from './solarDay';
import { computeSunVector, MINUTES_PER_DAY } from './solarPosition';

/** A bed is "in sun" while at least this share of it is lit. */
export const IN_SUN_MIN_SHARE = 0.5;
const MAX_STEP_MINUTES = 5;

/** Both ends are minutes from solar noon. */
export interface SunlitPeriod {
  startMinutes: number;
  endMinutes: number;
}

export interface DayLight {
  /** The sunlit share in each of the equal steps from sunrise to sunset; empty in polar night. */
  sunlitShares: number[];
  periods: SunlitPeriod[];
}

type DaylightKind = 'regular' | 'polarDay' | 'polarNight';

export function getDaylightKind({ halfDaylightMinutes }: SolarDay): DaylightKind {
  if (halfDaylightMinutes === 0) return 'polarNight';
  return halfDaylightMinutes >= HALF_DAY_MINUTES ? 'polarDay' : 'regular';
}

/** `dayFraction` is 0 at sunrise and 1 at sunset. In polar day and night it spans all 24 hours. */
export function toMinutesFromNoon({ halfDaylightMinutes }: SolarDay, dayFraction: number): number {
  'worklet';
  const halfSpanMinutes = halfDaylightMinutes === 0 ? HALF_DAY_MINUTES : halfDaylightMinutes;
  // At sunrise itself the elevation is zero and rounding error would decide whether the bed is lit.
  const horizonMarginMinutes = 0.01;
  return (2 * dayFraction - 1) * Math.max(0, halfSpanMinutes - horizonMarginMinutes);
}

/** Makes the last period, which ends at solar midnight, the start of the first. */
function joinAcrossMidnight([first, ...others]: SunlitPeriod[]): SunlitPeriod[] {
  const startMinutes = others[others.length - 1].startMinutes - MINUTES_PER_DAY;
  return [{ startMinutes, endMinutes: first.endMinutes }, ...others.slice(0, -1)];
}

export function computeDayLight(scene: BedScene, day: SolarDay): DayLight {
  const stepCount = Math.ceil((2 * day.halfDaylightMinutes) / MAX_STEP_MINUTES);
  const getMinutes = (stepIndex: number) => toMinutesFromNoon(day, stepIndex / stepCount);
  const sunlitShares = Array.from({ length: stepCount }, (_, stepIndex) =>
    computeSunlitShare(scene, computeSunVector(day.path, getMinutes(stepIndex + 0.5))),
  );

  const periods: SunlitPeriod[] = [];
  sunlitShares.forEach((share, stepIndex) => {
    if (share < IN_SUN_MIN_SHARE) return;
    const continuesPeriod = stepIndex > 0 && sunlitShares[stepIndex - 1] >= IN_SUN_MIN_SHARE;
    if (continuesPeriod) {
      periods[periods.length - 1].endMinutes = getMinutes(stepIndex + 1);
    } else {
      periods.push({ startMinutes: getMinutes(stepIndex), endMinutes: getMinutes(stepIndex + 1) });
    }
  });
  const spansMidnight =
    getDaylightKind(day) === 'polarDay' &&
    periods.length > 1 &&
    Math.min(sunlitShares[0], sunlitShares[stepCount - 1]) >= IN_SUN_MIN_SHARE;
  return { sunlitShares, periods: spansMidnight ? joinAcrossMidnight(periods) : periods };
}
