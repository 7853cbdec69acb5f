import { toRadians } from '../../../domain/sun/angles';
import { computeSunlitShare, type BedScene } from '../../../domain/sun/bedScene';
import { IN_SUN_MIN_SHARE } from '../../../domain/sun/dayLight';
import { computeHalfDaylightMinutes, HALF_DAY_MINUTES, type SolarDay } from '../../../domain/sun/solarDay';
import {
  buildSunPath,
  computeSunVector,
  type SunPath,
  type SunVector,
} from '../../../domain/sun/solarPosition';
import { AXIAL_TILT_DEG } from '../../../domain/sun/sunSamples';
import { getPolarPoint, PLAN_RADIUS, type PlanPoint } from '../../../shared/light/plan/planGeometry';
import { buildPolygonPath, buildPolylinePath, EMPTY_PATH } from '../../../shared/light/plan/svgPath';

const ARC_SEGMENT_COUNT = 96;
const DECLINATION_STEP_COUNT = 24;
const MINUTES_PER_HOUR = 60;
const RAY_STEP_DEG = 30;

/** Where a ray starts and ends, in radii of the sun's disc. */
const RAY_RADIUS_RATIOS = [1.3, 1.7];

/** The sky dome from above: the horizon is the rim of the plan. A sun below it stays on the rim. */
export function projectSun({ east, north, up }: SunVector): PlanPoint {
  'worklet';
  const radius = up >= 0 ? PLAN_RADIUS : PLAN_RADIUS / Math.max(Math.hypot(east, north), Number.EPSILON);
  return { x: east * radius, y: -north * radius };
}

export function buildSunRaysPath(sun: SunVector, sunRadius: number): string {
  'worklet';
  let path = EMPTY_PATH;
  if (sun.up <= 0) return path;
  const center = projectSun(sun);
  for (let angleDeg = 0; angleDeg < 360; angleDeg += RAY_STEP_DEG) {
    const offsets = RAY_RADIUS_RATIOS.map((ratio) => getPolarPoint(angleDeg, ratio * sunRadius));
    path += buildPolylinePath(offsets.map(({ x, y }) => ({ x: center.x + x, y: center.y + y })));
  }
  return path;
}

/** Returns the sun at equal steps from sunrise to sunset. */
function sampleArc(path: SunPath): SunVector[] {
  'worklet';
  const halfDaylightMinutes = computeHalfDaylightMinutes(path);
  const suns: SunVector[] = [];
  for (let index = 0; index <= ARC_SEGMENT_COUNT; index++) {
    suns.push(computeSunVector(path, halfDaylightMinutes * ((2 * index) / ARC_SEGMENT_COUNT - 1)));
  }
  return suns;
}

interface DayArcPaths {
  wholeArc: string;
  /** The stretches of the arc during which the bed is in sun. */
  sunlitArc: string;
}

export function buildDayArcPaths(scene: BedScene, day: SolarDay): DayArcPaths {
  'worklet';
  if (day.halfDaylightMinutes === 0) return { wholeArc: EMPTY_PATH, sunlitArc: EMPTY_PATH };
  const points = sampleArc(day.path).map(projectSun);
  let sunlitArc = EMPTY_PATH;
  let startIndex = 0;
  for (let index = 0; index <= ARC_SEGMENT_COUNT; index++) {
    const minutes = day.halfDaylightMinutes * ((2 * index + 1) / ARC_SEGMENT_COUNT - 1);
    const isSegmentSunlit =
      index < ARC_SEGMENT_COUNT &&
      computeSunlitShare(scene, computeSunVector(day.path, minutes)) >= IN_SUN_MIN_SHARE;
    if (isSegmentSunlit) continue;
    if (index > startIndex) sunlitArc += buildPolylinePath(points.slice(startIndex, index + 1));
    startIndex = index + 1;
  }
  return { wholeArc: buildPolylinePath(points), sunlitArc };
}

/** Returns the region that the sun crosses in a year, and a line through it for each solar hour. */
export function buildSolsticeBandPaths(lat: number): { band: string; hourLines: string } {
  const paths = Array.from({ length: DECLINATION_STEP_COUNT + 1 }, (_, index) =>
    buildSunPath(lat, toRadians(AXIAL_TILT_DEG * ((2 * index) / DECLINATION_STEP_COUNT - 1))),
  );
  const outline = [
    ...sampleArc(paths[0]),
    ...paths.map((path) => computeSunVector(path, computeHalfDaylightMinutes(path))),
    ...sampleArc(paths[DECLINATION_STEP_COUNT]).reverse(),
    ...paths.map((path) => computeSunVector(path, -computeHalfDaylightMinutes(path))).reverse(),
  ];

  let hourLines = '';
  for (let minutes = -HALF_DAY_MINUTES; minutes < HALF_DAY_MINUTES; minutes += MINUTES_PER_HOUR) {
    const suns = paths.map((path) => computeSunVector(path, minutes)).filter((sun) => sun.up >= 0);
    hourLines += buildPolylinePath(suns.map(projectSun));
  }
  return { band: buildPolygonPath(outline.map(projectSun)), hourLines };
}
