import { PLAN_RADIUS } from '../../../shared/light/plan/planGeometry';

/** The dial is the plan with a ring of sky around it, in plan units. */
export const DIAL_RADIUS = 1.2 * PLAN_RADIUS;
export const DIAL_VIEW_BOX = `${-DIAL_RADIUS} ${-DIAL_RADIUS} ${2 * DIAL_RADIUS} ${2 * DIAL_RADIUS}`;

/** Converts plan units to dp, on a dial `dialSize` dp wide. */
export function toDialLength(planLength: number, dialSize: number): number {
  return (planLength * dialSize) / (2 * DIAL_RADIUS);
}
