import { getPolarPoint, type PlanPoint } from './planGeometry';

/** Two decimals keep the path short, and keep exponent notation out of it. */
function formatNumber(value: number): number {
  'worklet';
  return Math.round(value * 100) / 100;
}

function formatPoint({ x, y }: PlanPoint): string {
  'worklet';
  return `${formatNumber(x)} ${formatNumber(y)}`;
}

/** Draws nothing. An animated path is never given an empty string, which a native view may ignore. */
export const EMPTY_PATH = 'M0 0';

export function buildPolylinePath(points: readonly PlanPoint[]): string {
  'worklet';
  return points.length === 0 ? EMPTY_PATH : `M${points.map(formatPoint).join('L')}`;
}

export function buildPolygonPath(points: readonly PlanPoint[]): string {
  'worklet';
  return `${buildPolylinePath(points)}Z`;
}

export function buildCirclePath({ x, y }: PlanPoint, radius: number): string {
  'worklet';
  const left = formatPoint({ x: x - radius, y });
  const arc = `A${formatNumber(radius)} ${formatNumber(radius)} 0 0 0 `;
  return `M${left}${arc}${formatPoint({ x: x + radius, y })}${arc}${left}Z`;
}

/** A disc with a scalloped edge: a plant or a tree's canopy, from above. */
export function buildRosettePath(center: PlanPoint, radius: number, lobeCount: number): string {
  // Neighbouring lobes overlap slightly.
  const lobeRadius = (radius * Math.PI) / (lobeCount + 2);
  const lobes = Array.from({ length: lobeCount }, (_, index) => {
    const offset = getPolarPoint((360 * index) / lobeCount, radius - lobeRadius);
    return buildCirclePath({ x: center.x + offset.x, y: center.y + offset.y }, lobeRadius);
  });
  return buildCirclePath(center, radius - lobeRadius) + lobes.join('');
}
