import { buildHarvest, buildPlanting, buildTask } from '../../../test/recordBuilders';
import { CROP_CATALOG } from '../crops/cropCatalog';
import { addDays } from '../dates/isoDate';
import { indexById } from '../records/collections';
import { computeActualDtms, computeLearnedDtms, findLearnedDtm } from './learnedDtm';

const OUTDOOR_DATE = '2026-05-01';

function computeFromSamples(samples: [variety: string | null, dayCount: number][], cropId = 'tomato') {
  const records = {
    plantings: samples.map(([variety], index) => buildPlanting({ id: `${index}`, cropId, variety })),
    tasks: samples.map((_, index) => buildTask({ plantingId: `${index}`, actualDate: OUTDOOR_DATE })),
    harvests: samples.map(([, dayCount], index) =>
      buildHarvest({ plantingId: `${index}`, date: addDays(OUTDOOR_DATE, dayCount) }),
    ),
  };
  return computeLearnedDtms(records, indexById(CROP_CATALOG));
}

describe('computeLearnedDtms', () => {
  it('takes the median of each variety, whatever its case and accents', () => {
    const learnedDtms = computeFromSamples([
      ['coeur de boeuf', 70],
      ['CŒUR DE BŒUF', 120],
      ['Cœur de bœuf', 74],
      [null, 60],
    ]);

    expect(learnedDtms).toEqual([
      { cropId: 'tomato', variety: 'Cœur de bœuf', dtm: 74, sampleCount: 3 },
      { cropId: 'tomato', variety: null, dtm: 60, sampleCount: 1 },
    ]);
  });

  it.each([-5, 0, 366])('drops a sample of %i days', (dayCount) => {
    expect(computeFromSamples([[null, dayCount]])).toEqual([]);
  });

  it('leaves out overwintered crops', () => {
    expect(computeFromSamples([[null, 260]], 'garlic')).toEqual([]);
  });
});

describe('computeActualDtms', () => {
  it('counts to the earliest of the harvests and the done harvest task', () => {
    const tasks = [
      buildTask({ actualDate: OUTDOOR_DATE }),
      buildTask({ kind: 'harvestStart', actualDate: '2026-07-10' }),
    ];

    expect(
      computeActualDtms({ tasks, harvests: [buildHarvest({ date: '2026-07-20' })] }).get('planting'),
    ).toBe(70);
  });

  it('has no value without an actual outdoor date', () => {
    expect(computeActualDtms({ tasks: [buildTask()], harvests: [buildHarvest()] }).size).toBe(0);
  });
});

describe('findLearnedDtm', () => {
  it("does not offer another variety's days", () => {
    const learnedDtms = computeFromSamples([['Sungold', 62]]);

    expect(findLearnedDtm(learnedDtms, 'tomato', ' sungold ')?.dtm).toBe(62);
    expect(findLearnedDtm(learnedDtms, 'tomato', 'Marmande')).toBeNull();
  });
});
