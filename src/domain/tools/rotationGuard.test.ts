import { buildPlanting } from '../../../test/recordBuilders';
import { CROP_CATALOG } from '../crops/cropCatalog';
import { indexById } from '../records/collections';
import { buildRotationHistory, findRotationConflicts } from './rotationGuard';

const CANDIDATE = { bedId: 'bed', family: 'Solanaceae', season: 2027 };

describe('findRotationConflicts', () => {
  it("looks at the three seasons before the planting's own", () => {
    const history = [2023, 2024, 2025, 2026, 2027, 2028].map((season) => ({ ...CANDIDATE, season }));

    expect(findRotationConflicts(CANDIDATE, history).map(({ season }) => season)).toEqual([2024, 2025, 2026]);
  });

  it.each([{ bedId: 'other' }, { family: 'Fabaceae' }])('ignores an entry with %p', (difference) => {
    expect(findRotationConflicts(CANDIDATE, [{ ...CANDIDATE, season: 2026, ...difference }])).toEqual([]);
  });

  it('matches a family regardless of case and surrounding spaces', () => {
    const history = [{ bedId: 'bed', family: ' solanaceae', season: 2026 }];

    expect(findRotationConflicts(CANDIDATE, history)).toEqual(history);
  });

  it('does not treat two unknown families as the same', () => {
    const candidate = { ...CANDIDATE, family: null };

    expect(findRotationConflicts(candidate, [{ ...candidate, season: 2026 }])).toEqual([]);
  });
});

describe('buildRotationHistory', () => {
  it.each([
    ['tomato', null, [2024]],
    ['asparagus', null, [2024, 2025, 2026, 2027]],
    ['asparagus', '2025-09-01', [2024, 2025]],
  ])('lists %s from 2024, finished on %s, in %j', (cropId, finishedDate, expectedSeasons) => {
    const plantings = [buildPlanting({ cropId, season: 2024, finishedDate })];

    const history = buildRotationHistory(plantings, indexById(CROP_CATALOG), 'north', 2027);

    expect(history.map(({ season }) => season)).toEqual(expectedSeasons);
  });
});
