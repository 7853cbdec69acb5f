import { isPointShaded, type ShadeMask } from '../../../domain/sun/bedScene';
import { EMPTY_PATH } from '../../../shared/light/plan/svgPath';

/** Joins those of `pointPaths`, one for each grid point, that `mask` leaves in sun. */
export function buildSunlitPointsPath(pointPaths: readonly string[], mask: ShadeMask): string {
  'worklet';
  return EMPTY_PATH + pointPaths.filter((_, pointIndex) => !isPointShaded(mask, pointIndex)).join('');
}
