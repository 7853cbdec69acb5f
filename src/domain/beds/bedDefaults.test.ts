import { buildBed, buildObstacle } from '../../../test/recordBuilders';
import { getDefaultBedShape, getDefaultObstacle } from './bedDefaults';
import { getSideBearing, moveToSide } from './bedSides';

const longBed = buildBed({ facingDeg: 180, widthM: 10, lengthM: 2 });

describe('bed defaults', () => {
  it('faces a new bed toward the equator', () => {
    expect(getDefaultBedShape('north', 'metric')).toEqual({ facingDeg: 180, widthM: 2.4, lengthM: 1.2 });
    expect(getDefaultBedShape('south', 'metric').facingDeg).toBe(0);
  });

  it('puts the first obstacle behind the bed', () => {
    expect(getDefaultObstacle('fence', longBed, [], 'metric')).toMatchObject({ bearingDeg: 0, distanceM: 2 });
  });

  it('puts the next obstacle on a free side, clear of the bed', () => {
    const obstacle = getDefaultObstacle('fence', longBed, [buildObstacle({ bearingDeg: 0 })], 'metric');

    expect(obstacle).toMatchObject({ bearingDeg: 270, distanceM: 6 });
  });
});

describe('bed sides', () => {
  it('has west on the left of a south-facing bed', () => {
    expect(getSideBearing(longBed, 'left')).toBe(270);
  });

  it('keeps the gap to the edge when an obstacle changes side', () => {
    const fence = buildObstacle({ bearingDeg: 0, distanceM: 1.5 });

    expect(moveToSide(longBed, fence, 'right')).toMatchObject({ bearingDeg: 90, distanceM: 5.5 });
  });
});
