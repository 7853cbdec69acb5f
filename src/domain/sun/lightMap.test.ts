import { mean } from 'simple-statistics';
import { buildBed, buildObstacle } from '../../../test/recordBuilders';
import { buildBedScene } from './bedScene';
import { computeLightMap, findBedArea } from './lightMap';

const bed = buildBed({ facingDeg: 90 });
const westFence = buildObstacle({ type: 'fence', bearingDeg: 270, distanceM: 1, heightM: 3, widthM: 6 });
const juneHours = computeLightMap({ lat: 51.5, lon: -0.12 }, buildBedScene(bed, [westFence]), 5);

describe('computeLightMap', () => {
  it('averages to the reference hours of the whole bed', () => {
    expect(Math.abs(mean(juneHours) - 6.11)).toBeLessThan(0.15);
  });

  it('is brighter in the row farthest from the fence', () => {
    expect(mean(juneHours.slice(20))).toBeGreaterThan(mean(juneHours.slice(0, 5)));
  });
});

describe('findBedArea', () => {
  it('names a uniformly bright edge by its side', () => {
    const pointHours = Array.from({ length: 25 }, (_, pointIndex) => pointIndex % 5);

    expect(findBedArea(pointHours, 4)).toBe('right');
  });

  it('names a single bright corner', () => {
    const pointHours = Array.from({ length: 25 }, (_, pointIndex) => (pointIndex === 20 ? 8 : 2));

    expect(findBedArea(pointHours, 8)).toBe('frontLeft');
  });
});
