import type { Hemisphere } from '../dates/season';
import type { ClimateSummary, Garden } from '../records/garden';
import { toDayOffset } from './frostYear';

export type OwnFrostDates = Pick<Garden, 'ownSpringMedian' | 'ownAutumnMedian'>;

type OwnFrostDatesErrorCode = 'pairRequired' | 'springBeforeAutumn';

export function hasOwnFrostDates({ ownSpringMedian, ownAutumnMedian }: OwnFrostDates): boolean {
  return ownSpringMedian !== null || ownAutumnMedian !== null;
}

/** A single own date is paired with the estimate's other one, which only regular frost has. */
export function findOwnFrostDatesError(
  hemisphere: Hemisphere,
  summary: ClimateSummary,
  ownDates: OwnFrostDates,
): OwnFrostDatesErrorCode | null {
  if (!hasOwnFrostDates(ownDates)) {
    return null;
  }
  const isRegular = summary.frostPattern === 'regular';
  const springMedian = ownDates.ownSpringMedian ?? (isRegular ? summary.lastSpringMedian : null);
  const autumnMedian = ownDates.ownAutumnMedian ?? (isRegular ? summary.firstAutumnMedian : null);
  if (springMedian === null || autumnMedian === null) {
    return 'pairRequired';
  }
  return toDayOffset(hemisphere, springMedian) < toDayOffset(hemisphere, autumnMedian)
    ? 'springBeforeAutumn'
    : null;
}
