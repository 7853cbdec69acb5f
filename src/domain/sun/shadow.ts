import type { ObstacleShape } from '../records/bed';
import { toRadians } from './angles';
import type { SunVector } from './solarPosition';

/** A position relative to the centre of the bed, or a displacement, in metres. */
export interface GroundVector {
  east: number;
  north: number;
}

/** An obstacle as a vertical rectangle. */
export interface Panel {
  center: GroundVector;
  /** From `center` to one end, square to the obstacle's bearing. */
  halfSpan: GroundVector;
  halfWidthM: number;
  heightM: number;
  /** A tree turns to face the sun, so that it shades alike from every side. */
  facesSun: boolean;
}

/** The parallelogram `origin + u * halfSpan + v * reach`, for u from -1 to 1 and v from 0 to 1. */
export interface Shadow {
  origin: GroundVector;
  halfSpan: GroundVector;
  reach: GroundVector;
}

export function toGroundVector(bearingDeg: number, distanceM: number): GroundVector {
  'worklet';
  const bearingRad = toRadians(bearingDeg);
  return { east: distanceM * Math.sin(bearingRad), north: distanceM * Math.cos(bearingRad) };
}

export function buildPanel({ type, bearingDeg, distanceM, heightM, widthM }: ObstacleShape): Panel {
  return {
    center: toGroundVector(bearingDeg, distanceM),
    halfSpan: toGroundVector(bearingDeg + 90, widthM / 2),
    halfWidthM: widthM / 2,
    heightM,
    facesSun: type === 'tree',
  };
}

function computeSunFacingSpan(halfWidthM: number, sun: SunVector): GroundVector {
  'worklet';
  const horizontalLength = Math.sqrt(sun.east * sun.east + sun.north * sun.north);
  const scale = horizontalLength === 0 ? 0 : halfWidthM / horizontalLength;
  return { east: sun.north * scale, north: -sun.east * scale };
}

/** The source of both the light figures and the drawn shadows. Requires `sun.up > 0`. */
export function castShadow(panel: Panel, sun: SunVector): Shadow {
  'worklet';
  const rayLengthM = panel.heightM / sun.up;
  return {
    origin: panel.center,
    halfSpan: panel.facesSun ? computeSunFacingSpan(panel.halfWidthM, sun) : panel.halfSpan,
    reach: { east: -sun.east * rayLengthM, north: -sun.north * rayLengthM },
  };
}

/**
 * Returns the four corners of `shadow`, the obstacle's ends first. A shadow is unbounded at sunrise, so it
 * is shortened to the part that can lie within `viewRadiusM` of the centre of the bed.
 */
export function getShadowCorners({ origin, halfSpan, reach }: Shadow, viewRadiusM: number): GroundVector[] {
  'worklet';
  const maxLengthM =
    Math.hypot(origin.east, origin.north) + Math.hypot(halfSpan.east, halfSpan.north) + viewRadiusM;
  const scale = Math.min(1, maxLengthM / Math.hypot(reach.east, reach.north));
  const start = { east: origin.east - halfSpan.east, north: origin.north - halfSpan.north };
  const end = { east: origin.east + halfSpan.east, north: origin.north + halfSpan.north };
  return [
    start,
    end,
    { east: end.east + reach.east * scale, north: end.north + reach.north * scale },
    { east: start.east + reach.east * scale, north: start.north + reach.north * scale },
  ];
}
