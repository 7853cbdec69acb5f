const FULL_CIRCLE_DEG = 360;

export function toRadians(angleDeg: number): number {
  'worklet';
  return (angleDeg * Math.PI) / 180;
}

export function toDegrees(angleRad: number): number {
  'worklet';
  return (angleRad * 180) / Math.PI;
}

/** Returns the equivalent angle from 0 up to, but not including, 360. */
export function normalizeBearing(angleDeg: number): number {
  'worklet';
  return ((angleDeg % FULL_CIRCLE_DEG) + FULL_CIRCLE_DEG) % FULL_CIRCLE_DEG;
}

/** Returns the equivalent angle from -180 up to, but not including, 180. */
export function toSignedAngle(angleDeg: number): number {
  'worklet';
  return normalizeBearing(angleDeg + FULL_CIRCLE_DEG / 2) - FULL_CIRCLE_DEG / 2;
}
