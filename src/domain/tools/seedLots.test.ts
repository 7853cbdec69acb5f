import fc from 'fast-check';
import { computeGerminationRate, countSeedsToSow, gradeGerminationRate } from './seedLots';

it('divides germinated by sown', () => {
  expect(computeGerminationRate({ sown: 40, germinated: 30 })).toBe(0.75);
});

it('grades from 75% as good and from 50% as fair', () => {
  expect([0.75, 0.74, 0.5, 0.49].map(gradeGerminationRate)).toEqual(['good', 'fair', 'fair', 'poor']);
});

it('gives no seed count when nothing germinated', () => {
  expect(countSeedsToSow({ sown: 10, germinated: 0 }, 12)).toBeNull();
});

it('gives the fewest seeds whose expected seedlings reach plantCount', () => {
  const countArbitrary = fc.integer({ min: 1, max: 10_000 });
  fc.assert(
    fc.property(countArbitrary, fc.nat(10_000), countArbitrary, (germinated, failedCount, plantCount) => {
      const sown = germinated + failedCount;
      const seedCount = countSeedsToSow({ sown, germinated }, plantCount)!;

      expect(seedCount * germinated).toBeGreaterThanOrEqual(plantCount * sown);
      expect((seedCount - 1) * germinated).toBeLessThan(plantCount * sown);
    }),
  );
});
