import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BedShape, ObstacleShape } from '../../domain/records/bed';
import { radii } from '../theme/metrics';
import { computePlanScale } from './plan/planGeometry';
import { StaticPlan } from './plan/StaticPlan';

interface BedPlanThumbnailProps {
  bed: BedShape;
  obstacles: readonly ObstacleShape[];
  size: number;
}

/** Decorative. Its number of views does not grow with the number of obstacles. */
export const BedPlanThumbnail = memo(function BedPlanThumbnail({
  bed,
  obstacles,
  size,
}: BedPlanThumbnailProps) {
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <StaticPlan
        bed={bed}
        obstacles={obstacles}
        scale={computePlanScale(bed, obstacles)}
        width={size}
        height={size}
        isDetailed={false}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { borderRadius: radii.control, overflow: 'hidden', pointerEvents: 'none' },
});
