import { CROP_CATALOG } from '../crops/cropCatalog';
import { indexById } from '../records/collections';
import { compareLearnedDtms, computeMedianDifferenceDays } from './dtmComparison';

// The catalogue's tomato takes 80 days.
const comparisons = compareLearnedDtms(
  [
    { cropId: 'tomato', variety: 'Black Krim', dtm: 120, sampleCount: 1 },
    { cropId: 'tomato', variety: 'Sungold', dtm: 72, sampleCount: 3 },
    { cropId: 'tomato', variety: null, dtm: 83, sampleCount: 2 },
  ],
  indexById(CROP_CATALOG),
);

it('subtracts the catalogue value, and orders by sample count', () => {
  expect(comparisons.map((comparison) => comparison.differenceDays)).toEqual([-8, 3, 40]);
});

it('takes the median difference, which one outlier does not move', () => {
  expect(computeMedianDifferenceDays(comparisons)).toBe(3);
});
