import { median } from 'simple-statistics';
import type { Crop } from '../records/crop';
import type { LearnedDtm } from './learnedDtm';

export interface DtmComparison extends LearnedDtm {
  crop: Crop;
  /** `dtm` minus the crop's `defaultDtm`: negative when the garden is faster. */
  differenceDays: number;
}

/** Ordered by sample count, highest first, since those figures are the most reliable. */
export function compareLearnedDtms(
  learnedDtms: readonly LearnedDtm[],
  cropsById: ReadonlyMap<string, Crop>,
): DtmComparison[] {
  return learnedDtms
    .flatMap((learned) => {
      const crop = cropsById.get(learned.cropId);
      return crop ? [{ ...learned, crop, differenceDays: learned.dtm - crop.defaultDtm }] : [];
    })
    .sort((first, second) => second.sampleCount - first.sampleCount);
}

/** `comparisons` must not be empty. */
export function computeMedianDifferenceDays(comparisons: readonly DtmComparison[]): number {
  return Math.round(median(comparisons.map((comparison) => comparison.differenceDays)));
}
