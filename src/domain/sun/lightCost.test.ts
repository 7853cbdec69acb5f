import fc from 'fast-check';
import {
  bedShapeArbitrary,
  coordinatesArbitrary,
  obstacleShapeArbitrary,
} from '../../../test/sunArbitraries';
import { buildBedScene } from './bedScene';
import { computeMonthlyEffectiveHours } from './effectiveHours';
import { computeLightCosts } from './lightCost';

describe('computeLightCosts', () => {
  it('equals the gain from recomputing the bed without each obstacle', () => {
    fc.assert(
      fc.property(
        coordinatesArbitrary,
        bedShapeArbitrary,
        fc.array(obstacleShapeArbitrary, { maxLength: 3 }),
        fc.nat(11),
        (coordinates, bed, obstacles, monthIndex) => {
          const { regainedHours } = computeLightCosts(coordinates, buildBedScene(bed, obstacles), monthIndex);
          const currentHours = computeMonthlyEffectiveHours(coordinates, bed, obstacles)[monthIndex];

          obstacles.forEach((obstacle, index) => {
            const remainingObstacles = obstacles.filter((other) => other !== obstacle);
            const hours = computeMonthlyEffectiveHours(coordinates, bed, remainingObstacles)[monthIndex];
            expect(regainedHours[index]).toBeCloseTo(hours - currentHours, 6);
          });
        },
      ),
      { numRuns: 30 },
    );
  });

  it('attributes the shade of two identical obstacles to their overlap', () => {
    const wall = { type: 'wall', bearingDeg: 180, distanceM: 1, heightM: 4, widthM: 8 } as const;
    const scene = buildBedScene({ facingDeg: 0, widthM: 1, lengthM: 1 }, [wall, wall]);

    const costs = computeLightCosts({ lat: 51.5, lon: 0 }, scene, 5);

    expect(costs.regainedHours).toEqual([0, 0]);
    expect(costs.overlapHours).toBeGreaterThan(3);
  });
});
