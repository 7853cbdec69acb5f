import fc from 'fast-check';
import { OBSTACLE_TYPES } from '../src/domain/records/bed';
import { toRadians } from '../src/domain/sun/angles';
import { toGroundVector } from '../src/domain/sun/shadow';

/** Evenly distributed, unlike `fc.double`, which favours values near zero. */
function createDecimalArbitrary(min: number, max: number) {
  return fc.noBias(fc.integer({ min: min * 1000, max: max * 1000 })).map((value) => value / 1000);
}

const bearingArbitrary = fc.integer({ min: 0, max: 359 });

export const coordinatesArbitrary = fc.record({
  lat: fc.oneof(createDecimalArbitrary(-90, 90), fc.constantFrom(-90, -66.56, 0, 23.44, 90)),
  lon: createDecimalArbitrary(-180, 180),
});

export const bedShapeArbitrary = fc.record({
  facingDeg: bearingArbitrary,
  widthM: createDecimalArbitrary(0.1, 12),
  lengthM: createDecimalArbitrary(0.1, 12),
});

export const obstacleShapeArbitrary = fc.record({
  type: fc.constantFrom(...OBSTACLE_TYPES),
  bearingDeg: bearingArbitrary,
  distanceM: createDecimalArbitrary(0.1, 12),
  heightM: createDecimalArbitrary(0.1, 15),
  widthM: createDecimalArbitrary(0.1, 25),
});

export const sunVectorArbitrary = fc
  .tuple(createDecimalArbitrary(0, 360), createDecimalArbitrary(0.01, 89))
  .map(([azimuthDeg, elevationDeg]) => ({
    ...toGroundVector(azimuthDeg, Math.cos(toRadians(elevationDeg))),
    up: Math.sin(toRadians(elevationDeg)),
  }));
