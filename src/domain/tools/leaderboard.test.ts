import fc from 'fast-check';
import { sum } from 'simple-statistics';
import { buildHarvest, buildPlanting, buildTask } from '../../../test/recordBuilders';
import { addDays } from '../dates/isoDate';
import { HARVEST_UNITS, type HarvestUnit } from '../records/planting';
import { buildLeaderboards } from './leaderboard';

const OUTDOOR_DATE = '2026-05-04';

interface Sample {
  variety: string | null;
  quantities: number[];
  unit?: HarvestUnit;
  cropId?: string;
  dtm?: number;
}

function rankSamples(samples: Sample[]) {
  return buildLeaderboards({
    plantings: samples.map(({ variety, cropId = 'tomato' }, index) =>
      buildPlanting({ id: `${index}`, variety, cropId }),
    ),
    tasks: samples.map(({ dtm }, index) =>
      buildTask({ plantingId: `${index}`, actualDate: dtm ? OUTDOOR_DATE : null }),
    ),
    harvests: samples.flatMap(({ quantities, unit = 'kg', dtm = 80 }, index) =>
      quantities.map((quantity) =>
        buildHarvest({ plantingId: `${index}`, quantity, unit, date: addDays(OUTDOOR_DATE, dtm) }),
      ),
    ),
  });
}

it('ranks by yield per planting, not by total yield', () => {
  const [{ results }] = rankSamples([
    { variety: 'sungold ', quantities: [3] },
    { variety: 'Sungold', quantities: [1, 2] },
    { variety: 'Black Krim', quantities: [4] },
  ]);

  expect(results).toMatchObject([
    { variety: 'Black Krim', yieldPerPlanting: 4, plantingCount: 1 },
    { variety: 'Sungold', yieldPerPlanting: 3, plantingCount: 2 },
  ]);
});

it('breaks a tie by days, with unknown days last', () => {
  const [{ results }] = rankSamples([
    { variety: 'Undated', quantities: [0.1, 0.2] },
    { variety: 'Late', quantities: [0.1, 0.2], dtm: 90 },
    { variety: 'Early', quantities: [0.3], dtm: 70 },
  ]);

  expect(results.map((result) => result.variety)).toEqual(['Early', 'Late', 'Undated']);
});

it('leaves out a planting without a harvest', () => {
  expect(rankSamples([{ variety: 'Sungold', quantities: [] }])).toEqual([]);
});

it('never mixes crops or units, and accounts for every harvest', () => {
  const sampleArbitrary = fc.record({
    variety: fc.constantFrom('Sungold', 'Roma', null),
    quantities: fc.array(fc.integer({ min: 1, max: 50 }), { minLength: 1 }),
    unit: fc.constantFrom(...HARVEST_UNITS),
    cropId: fc.constantFrom('tomato', 'pea'),
  });
  fc.assert(
    fc.property(fc.array(sampleArbitrary), (samples) => {
      const leaderboards = rankSamples(samples);

      expect(sum(leaderboards.flatMap(({ results }) => results.map((result) => result.plantingCount)))).toBe(
        samples.length,
      );
      for (const { cropId, unit, results } of leaderboards) {
        const matches = samples.filter((sample) => sample.cropId === cropId && sample.unit === unit);
        const total = sum(results.map((result) => result.yieldPerPlanting * result.plantingCount));
        expect(total).toBeCloseTo(sum(matches.flatMap((sample) => sample.quantities)), 1);
      }
    }),
  );
});
