import fc from 'fast-check';
import { buildBedRotation, listRotationSeasons } from './rotationGrid';
import { findRotationConflicts, type RotationHistoryEntry } from './rotationGuard';

const SEASONS = [2024, 2025, 2026, 2027];

function buildEntry(season: number, overrides: Partial<RotationHistoryEntry> = {}): RotationHistoryEntry {
  return {
    plantingId: `planting-${season}`,
    bedId: 'bed',
    cropId: 'tomato',
    family: 'Solanaceae',
    season,
    ...overrides,
  };
}

it('counts a family’s break from a planting planned for next season', () => {
  const { avoidedFamilies } = buildBedRotation([buildEntry(2027), buildEntry(2028)], SEASONS, 2027);

  expect(avoidedFamilies).toMatchObject([{ family: 'Solanaceae', clearSeason: 2032 }]);
});

it('lists the next season only when it has a planting', () => {
  expect(listRotationSeasons([buildEntry(2027)], 2027)).toEqual(SEASONS);
  expect(listRotationSeasons([buildEntry(2028)], 2027)).toEqual([...SEASONS, 2028]);
});

it('marks a family that returns within three seasons with its latest earlier crop', () => {
  const history = [buildEntry(2024), buildEntry(2025, { cropId: 'potato' }), buildEntry(2027)];

  expect(buildBedRotation(history, SEASONS, 2027).activeConflicts).toMatchObject([
    { season: 2027, conflict: { cropId: 'potato', season: 2025 } },
  ]);
});

it('accepts a family that returns in the fourth season', () => {
  expect(buildBedRotation([buildEntry(2023), buildEntry(2027)], SEASONS, 2027).activeConflicts).toEqual([]);
});

it('shows the sowings of one family in one season as one item without a conflict', () => {
  const history = [buildEntry(2027), buildEntry(2027, { plantingId: 'second' })];

  expect(buildBedRotation(history, SEASONS, 2027).cells[3].items).toMatchObject([{ conflict: null }]);
});

it('does not count a perennial against itself', () => {
  const history = SEASONS.map((season) => buildEntry(season, { plantingId: 'perennial' }));

  expect(buildBedRotation(history, SEASONS, 2027).activeConflicts).toEqual([]);
});

it('neither marks nor avoids a crop without a family', () => {
  const history = [buildEntry(2026, { family: null }), buildEntry(2027, { family: null })];

  expect(buildBedRotation(history, SEASONS, 2027)).toMatchObject({
    activeConflicts: [],
    avoidedFamilies: [],
  });
});

it('avoids exactly the families that conflict next season, each until its clearSeason', () => {
  const families = ['Solanaceae', 'Fabaceae', 'Apiaceae'];
  const entryArbitrary = fc
    .tuple(fc.integer({ min: 2020, max: 2027 }), fc.constantFrom(...families))
    .map(([season, family]) => buildEntry(season, { family }));
  fc.assert(
    fc.property(fc.array(entryArbitrary), fc.constantFrom(...families), (history, family) => {
      const hasConflict = (season: number) =>
        findRotationConflicts({ bedId: 'bed', family, season }, history).length > 0;
      const avoided = buildBedRotation(history, SEASONS, 2027).avoidedFamilies.find(
        (item) => item.family === family,
      );

      expect(avoided !== undefined).toBe(hasConflict(2028));
      if (avoided) {
        expect([hasConflict(avoided.clearSeason - 1), hasConflict(avoided.clearSeason)]).toEqual([
          true,
          false,
        ]);
      }
    }),
  );
});
