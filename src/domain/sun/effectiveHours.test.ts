import fc from 'fast-check';
import referenceBeds from '../../../test/fixtures/sun/bed_light.json';
import { buildBed, buildObstacle } from '../../../test/recordBuilders';
import {
  bedShapeArbitrary,
  coordinatesArbitrary,
  obstacleShapeArbitrary,
} from '../../../test/sunArbitraries';
import type { ObstacleShape } from '../records/bed';
import { computeMonthlyEffectiveHours, computeMonthlyLight, computeOpenSkyHours } from './effectiveHours';
import { classifyLight, getMidsummerMonthIndex } from './lightClass';

const LONDON = { lat: 51.5, lon: -0.12 };
const TOLERANCE_HOURS = 0.15;
const JUNE_INDEX = 5;
const DECEMBER_INDEX = 11;
const obstacleListArbitrary = fc.array(obstacleShapeArbitrary, { maxLength: 4 });

describe('computeMonthlyEffectiveHours', () => {
  it.each(referenceBeds)('is within 0.15 h of the reference for $name', (reference) => {
    const obstacles = reference.obstacles as ObstacleShape[];
    const monthlyHours = computeMonthlyEffectiveHours(reference, reference.bed, obstacles);

    const errors = reference.monthlyEffHours.map((expected, index) =>
      Math.abs(monthlyHours[index] - expected),
    );
    expect(Math.max(...errors)).toBeLessThan(TOLERANCE_HOURS);
  });

  it('gives a bed beside a west fence less June light than an open bed (acceptance check 2)', () => {
    const fence = buildObstacle({ type: 'fence', bearingDeg: 270, distanceM: 1, heightM: 3 });

    const southBedHours = computeMonthlyEffectiveHours(LONDON, buildBed({ facingDeg: 180 }), []);
    const eastBedHours = computeMonthlyEffectiveHours(LONDON, buildBed({ facingDeg: 90 }), [fence]);

    expect(eastBedHours[JUNE_INDEX]).toBeLessThan(southBedHours[JUNE_INDEX]);
  });

  it('leads with about 9.1 hours in December for an open bed in Melbourne, and has 3.0 in June', () => {
    const monthlyHours = computeOpenSkyHours({ lat: -37.81, lon: 144.96 });

    expect(Math.abs(monthlyHours[getMidsummerMonthIndex('south')] - 9.1)).toBeLessThan(TOLERANCE_HOURS);
    expect(Math.abs(monthlyHours[JUNE_INDEX] - 3.0)).toBeLessThan(TOLERANCE_HOURS);
  });

  it('gives 24 plain hours in polar day and none in polar night', () => {
    const { plainHours } = computeMonthlyLight({ lat: 69.65, lon: 18.96 }, buildBed(), []);

    expect(plainHours[JUNE_INDEX]).toBeCloseTo(24);
    expect(plainHours[DECEMBER_INDEX]).toBe(0);
  });

  it('never adds light when an obstacle is added', () => {
    fc.assert(
      fc.property(
        coordinatesArbitrary,
        bedShapeArbitrary,
        obstacleListArbitrary,
        obstacleShapeArbitrary,
        (coordinates, bed, obstacles, addedObstacle) => {
          const before = computeMonthlyEffectiveHours(coordinates, bed, obstacles);
          const after = computeMonthlyEffectiveHours(coordinates, bed, [addedObstacle, ...obstacles]);
          expect(after.every((hours, index) => hours >= 0 && hours <= before[index])).toBe(true);
        },
      ),
    );
  });

  it('does not depend on the facing or size of an open bed', () => {
    fc.assert(
      fc.property(coordinatesArbitrary, bedShapeArbitrary, (coordinates, bed) => {
        expect(computeMonthlyEffectiveHours(coordinates, bed, [])).toEqual(computeOpenSkyHours(coordinates));
      }),
    );
  });
});

describe('classifyLight', () => {
  it.each([
    [6, 'full'],
    [5.96, 'full'],
    [5.9, 'part'],
    [3, 'part'],
    [2.9, 'shade'],
    [0, 'shade'],
  ])('classifies %d hours as %s', (hours, expected) => {
    expect(classifyLight(hours)).toBe(expected);
  });
});
