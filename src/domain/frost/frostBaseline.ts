import type { MonthDay } from '../dates/isoDate';
import { getHemisphere, type Hemisphere } from '../dates/season';
import type { ClimateSummary, FrostKind, FrostPattern, Garden } from '../records/garden';
import { MAX_REGULAR_SEASON_DAYS } from './estimateClimate';
import { SAFE_DIRECTION, type FrostRange } from './frostRange';
import { countSeasonDays, toDayOffset } from './frostYear';

/** The usual distance from a median date to its safe date. */
export const DEFAULT_SAFE_GAP_DAYS = 14;

/** The frost dates before any log: the gardener's own where entered, otherwise the estimate. */
export interface FrostBaseline {
  hemisphere: Hemisphere;
  frostPattern: FrostPattern;
  ranges: Record<FrostKind, FrostRange | null>;
}

function buildOwnRange(
  hemisphere: Hemisphere,
  kind: FrostKind,
  ownMedian: MonthDay | null,
): FrostRange | null {
  if (ownMedian === null) {
    return null;
  }
  const median = toDayOffset(hemisphere, ownMedian);
  return { median, safe: median + DEFAULT_SAFE_GAP_DAYS * SAFE_DIRECTION[kind] };
}

function buildEstimatedRange(
  hemisphere: Hemisphere,
  median: MonthDay | null,
  safe: MonthDay | null,
): FrostRange | null {
  if (median === null || safe === null) {
    return null;
  }
  return { median: toDayOffset(hemisphere, median), safe: toDayOffset(hemisphere, safe) };
}

export function buildFrostBaseline(garden: Garden, summary: ClimateSummary): FrostBaseline {
  const hemisphere = getHemisphere(garden.lat);
  const ownSpring = buildOwnRange(hemisphere, 'spring', garden.ownSpringMedian);
  const ownAutumn = buildOwnRange(hemisphere, 'autumn', garden.ownAutumnMedian);

  // A full pair of own dates overrules the estimated pattern, for example in a frost pocket.
  if (ownSpring && ownAutumn) {
    const isRegular = countSeasonDays(ownSpring.median, ownAutumn.median) <= MAX_REGULAR_SEASON_DAYS;
    return {
      hemisphere,
      frostPattern: isRegular ? 'regular' : 'rare',
      ranges: { spring: ownSpring, autumn: ownAutumn },
    };
  }
  return {
    hemisphere,
    frostPattern: summary.frostPattern,
    ranges: {
      spring: ownSpring ?? buildEstimatedRange(hemisphere, summary.lastSpringMedian, summary.lastSpringSafe),
      autumn:
        ownAutumn ?? buildEstimatedRange(hemisphere, summary.firstAutumnMedian, summary.firstAutumnSafe),
    },
  };
}
