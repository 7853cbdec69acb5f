import { median, quantile } from 'simple-statistics';
import type { FrostKind } from '../records/garden';

/** The two dates of one kind of frost, as day offsets in the frost year. */
export interface FrostRange {
  median: number;
  safe: number;
}

/** The sign of a step toward safety: later in spring, earlier in autumn. */
export const SAFE_DIRECTION: Record<FrostKind, 1 | -1> = { spring: 1, autumn: -1 };

const SAFE_QUANTILE: Record<FrostKind, number> = { spring: 0.9, autumn: 0.1 };

/** `dayOffsets` holds one last (spring) or first (autumn) frost per year. */
export function computeFrostRange(kind: FrostKind, dayOffsets: number[]): FrostRange {
  return {
    median: Math.round(median(dayOffsets)),
    safe: Math.round(quantile(dayOffsets, SAFE_QUANTILE[kind])),
  };
}

/** The result is negative when `dayOffset` is on the unsafe side of `referenceOffset`. */
export function countDaysTowardSafety(kind: FrostKind, referenceOffset: number, dayOffset: number): number {
  return (dayOffset - referenceOffset) * SAFE_DIRECTION[kind];
}
