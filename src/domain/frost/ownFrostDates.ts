import type { Hemisphere } from '../dates/season';
import type { ClimateSummary, Garden } from '../records/garden';
import { toDayOffset } from './frostYear';

export type OwnFrostDates = Pick<Garden, 'ownSpringMedian' | 'ownAutumnMedian'>;

export type OwnFrostDatesErrorCode = 'pairRequired' | 'springBeforeAutumn';

/** A single own date is paired with the estimate's other one, which only regular frost has. */
export function findOwnFrostDatesError(
  hemisphere: Hemisphere,
  summary: ClimateSummary,
  { ownSpringMedian, ownAutumnMedian }: OwnFrostDates,
): OwnFrostDatesErrorCode | null {
  if (ownSpringMedian === null && ownAutumnMedian === null) {
    return null;
  }
  const isRegular = summary.frostPattern === 'regular';
  const springMedian = ownSpringMedian ?? (isRegular ? summary.lastSpringMedian : null);
  const autumnMedian = ownAutumnMedian ?? (isRegular ? summary.firstAutumnMedian : null);
  if (springMedian === null || autumnMedian === null) {
    return 'pairRequired';
  }
  return toDayOffset(hemisphere, springMedian) < toDayOffset(hemisphere, autumnMedian)
    ? 'springBeforeAutumn'
    : null;
}
