import type { SeedLot } from '../records/crop';
import type { NumberRange } from '../records/limits';

export const PLANT_COUNT_RANGE: NumberRange = { min: 1, max: 10_000 };

/** The lowest rate of each grade. */
const MIN_RATES = { good: 0.75, fair: 0.5 };

export type GerminationGrade = 'good' | 'fair' | 'poor';

type SeedCounts = Pick<SeedLot, 'sown' | 'germinated'>;

export function areSeedCountsValid({ sown, germinated }: SeedCounts): boolean {
  return germinated <= sown;
}

/** From 0 to 1. */
export function computeGerminationRate({ sown, germinated }: SeedCounts): number {
  return germinated / sown;
}

export function gradeGerminationRate(rate: number): GerminationGrade {
  if (rate >= MIN_RATES.good) {
    return 'good';
  }
  return rate >= MIN_RATES.fair ? 'fair' : 'poor';
}

/** Returns the fewest seeds whose expected seedlings reach `plantCount`; null when `germinated` is 0. */
export function countSeedsToSow({ sown, germinated }: SeedCounts, plantCount: number): number | null {
  // Multiplying first keeps an exact result exact, where dividing by the rate can round it up.
  return germinated === 0 ? null : Math.ceil((plantCount * sown) / germinated);
}
