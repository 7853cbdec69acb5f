import { useState } from 'react';
import type { ObstacleShape } from '../../../domain/records/bed';
import {
  computePlanScale,
  getFrontDownRotationDeg,
  getPolarPoint,
  PLAN_RADIUS,
  type PlanPoint,
} from '../../../shared/light/plan/planGeometry';
import { sizes } from '../../../shared/theme/metrics';
import type { BedLayoutForm } from '../hooks/useBedLayout';
import { toObstaclePosition } from '../planDrag';
import { ObstacleHandle } from './ObstacleHandle';
import { PLAN_HEIGHT, PlanFrame } from './PlanFrame';

/** The plan zooms out this far for an obstacle, even if that leaves a small bed as a dot. */
const REACH_M = 15;

/** Returns the factor, at least 1, by which `point` lies beyond the area where a whole handle fits. */
function getOverflowRatio({ x, y }: PlanPoint, planWidth: number): number {
  return Math.max(
    1,
    (2 * Math.abs(x)) / (planWidth - sizes.touchTarget),
    (2 * Math.abs(y)) / (PLAN_HEIGHT - sizes.touchTarget),
  );
}

export function DraggablePlan({ bedForm }: { bedForm: BedLayoutForm }) {
  const { layout, unit, units, selectedIndex } = bedForm;
  // Zooming during a drag would move the obstacle out from under the finger.
  const [dragScale, setDragScale] = useState<number | null>(null);
  const scale = dragScale ?? computePlanScale(layout, layout.obstacles, REACH_M);
  const dpPerMeter = (scale * PLAN_HEIGHT) / (2 * PLAN_RADIUS);
  const getPoint = ({ bearingDeg, distanceM }: ObstacleShape) =>
    getPolarPoint(bearingDeg + getFrontDownRotationDeg(layout), distanceM * dpPerMeter);

  const renderHandles = (width: number) =>
    layout.obstacles.map((obstacle, index) => (
      <ObstacleHandle
        key={index}
        testID={`obstacle-handle-${index}`}
        type={obstacle.type}
        point={getPoint(obstacle)}
        overflowRatio={getOverflowRatio(getPoint(obstacle), width)}
        isSelected={index === selectedIndex}
        onGrab={() => {
          bedForm.selectObstacle(index);
          setDragScale(scale);
        }}
        onDrag={(point) => bedForm.moveObstacle(index, toObstaclePosition(point, layout, dpPerMeter, unit))}
        onRelease={() => setDragScale(null)}
      />
    ));

  return <PlanFrame layout={layout} units={units} scale={scale} renderOverlay={renderHandles} />;
}
