import { computeCrossProduct, type BedScene } from '../../../domain/sun/bedScene';
import { castShadow, getShadowCorners } from '../../../domain/sun/shadow';
import type { SunVector } from '../../../domain/sun/solarPosition';
import { PLAN_EXTENT, projectPoint } from './planGeometry';
import { buildPolygonPath, EMPTY_PATH } from './svgPath';

/** Returns every shadow as one path. All wind the same way, so overlaps neither darken nor cancel. */
export function buildShadowPath(scene: BedScene, sun: SunVector, scale: number): string {
  'worklet';
  let path = EMPTY_PATH;
  if (sun.up <= 0) return path;
  for (const panel of scene.panels) {
    const shadow = castShadow(panel, sun);
    const corners = getShadowCorners(shadow, PLAN_EXTENT / scale).map((corner) =>
      projectPoint(corner, scale),
    );
    path += buildPolygonPath(
      computeCrossProduct(shadow.halfSpan, shadow.reach) < 0 ? corners.reverse() : corners,
    );
  }
  return path;
}
