import fc from 'fast-check';
import { buildBed } from '../../../../test/recordBuilders';
import { coordinatesArbitrary } from '../../../../test/sunArbitraries';
import { buildBedScene } from '../../../domain/sun/bedScene';
import { toEpochDay } from '../../../domain/dates/isoDate';
import { computeSolarDay } from '../../../domain/sun/solarDay';
import { buildDayArcPaths, buildSolsticeBandPaths } from './skyPaths';

const openScene = buildBedScene(buildBed(), []);

describe('sky paths', () => {
  it('crosses north without a jump in the southern winter', () => {
    const day = computeSolarDay({ lat: -33.87, lon: 151.21 }, toEpochDay('2027-06-15'));

    const points = buildDayArcPaths(openScene, day)
      .wholeArc.slice(1)
      .split('L')
      .map((pair) => pair.split(' ').map(Number));

    const stepLengths = points
      .slice(1)
      .map(([x, y], index) => Math.hypot(x - points[index][0], y - points[index][1]));
    expect(Math.max(...stepLengths)).toBeLessThan(3);
    expect(points.every(([, y]) => y < 0)).toBe(true);
  });

  it('draws the whole arc of an open bed as sunlit', () => {
    const day = computeSolarDay({ lat: 51.5, lon: 0 }, toEpochDay('2027-06-15'));

    const { wholeArc, sunlitArc } = buildDayArcPaths(openScene, day);

    expect(sunlitArc).toContain(wholeArc);
  });

  it('holds only finite numbers at any latitude and date', () => {
    fc.assert(
      fc.property(coordinatesArbitrary, fc.nat(365), (coordinates, dayIndex) => {
        const day = computeSolarDay(coordinates, toEpochDay('2027-01-01') + dayIndex);
        const paths = { ...buildDayArcPaths(openScene, day), ...buildSolsticeBandPaths(coordinates.lat) };
        expect(Object.values(paths).join('')).toMatch(/^[MLZ\d. -]+$/);
      }),
    );
  });
});
