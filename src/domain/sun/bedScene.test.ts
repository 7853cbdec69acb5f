import fc from 'fast-check';
import { buildBed, buildObstacle } from '../../../test/recordBuilders';
import { bedShapeArbitrary, obstacleShapeArbitrary, sunVectorArbitrary } from '../../../test/sunArbitraries';
import { toEpochDay } from '../dates/isoDate';
import {
  buildBedScene,
  computeShadeMask,
  computeSunlitShare,
  getGridPoints,
  isPointShaded,
} from './bedScene';
import { castShadow, getShadowCorners, type GroundVector } from './shadow';
import { computeSolarDay } from './solarDay';
import { computeSunVector } from './solarPosition';

/** The even-odd rule, which shares no code with the model. */
function isInsidePolygon(point: GroundVector, corners: GroundVector[]): boolean {
  const crossedEdges = corners.filter((start, index) => {
    const end = corners[(index + 1) % corners.length];
    const edgeFraction = (point.north - start.north) / (end.north - start.north);
    const spansPoint = start.north > point.north !== end.north > point.north;
    return spansPoint && point.east < start.east + edgeFraction * (end.east - start.east);
  });
  return crossedEdges.length % 2 === 1;
}

function computeNoonSun(lat: number, date: string) {
  return computeSunVector(computeSolarDay({ lat, lon: 0 }, toEpochDay(date)).path, 0);
}

describe('bed scene', () => {
  it('leaves no sun at December noon behind a 10 m tree 2 m to the south (acceptance check 3)', () => {
    const tree = buildObstacle({ type: 'tree', bearingDeg: 180, distanceM: 2, heightM: 10, widthM: 6 });

    expect(computeSunlitShare(buildBedScene(buildBed(), [tree]), computeNoonSun(51.5, '2027-12-15'))).toBe(0);
  });

  it('casts noon shadows southward in the southern winter', () => {
    const [panel] = buildBedScene(buildBed(), [buildObstacle({ bearingDeg: 0 })]).panels;

    const { reach } = castShadow(panel, computeNoonSun(-33.87, '2027-06-15'));

    expect(reach.north).toBeLessThan(0);
    expect(reach.east).toBeCloseTo(0);
  });

  it('casts no shadow with the sun at the zenith', () => {
    const scene = buildBedScene(buildBed(), [buildObstacle({ type: 'tree' }), buildObstacle()]);

    expect(computeSunlitShare(scene, { east: 0, north: 0, up: 1 })).toBe(1);
  });

  it('numbers the grid from the back left of the bed', () => {
    const [firstPoint] = getGridPoints(buildBedScene({ facingDeg: 180, widthM: 10, lengthM: 5 }, []));

    expect(firstPoint.east).toBeCloseTo(-4);
    expect(firstPoint.north).toBeCloseTo(2);
  });

  it('calls a point shaded exactly when it lies in a drawn shadow', () => {
    const obstacleListArbitrary = fc.array(obstacleShapeArbitrary, { minLength: 1, maxLength: 3 });
    fc.assert(
      fc.property(bedShapeArbitrary, obstacleListArbitrary, sunVectorArbitrary, (bed, obstacles, sun) => {
        const scene = buildBedScene(bed, obstacles);
        const viewRadiusM = Math.hypot(bed.widthM, bed.lengthM) / 2;
        const polygons = scene.panels.map((panel) => getShadowCorners(castShadow(panel, sun), viewRadiusM));
        const mask = computeShadeMask(scene, sun);

        const points = getGridPoints(scene);
        expect(points.map((_, index) => isPointShaded(mask, index))).toEqual(
          points.map((point) => polygons.some((corners) => isInsidePolygon(point, corners))),
        );
      }),
      { numRuns: 1000 },
    );
  });
});
