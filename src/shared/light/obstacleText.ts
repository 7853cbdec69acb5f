import type { ObstacleShape, ObstacleType } from '../../domain/records/bed';
import { i18n } from '../../i18n/i18n';
import { formatCompassPoint } from '../format/measureText';
import type { IconName } from '../ui/Icon';

export const OBSTACLE_ICONS: Record<ObstacleType, IconName> = {
  fence: 'fence',
  wall: 'wall',
  tree: 'tree',
  building: 'home',
};

/** "Fence to the west" */
export function formatObstacle({ type, bearingDeg }: ObstacleShape): string {
  return i18n.t('light:obstacleWithDirection', {
    type: i18n.t(`light:obstacles.${type}`),
    direction: formatCompassPoint(bearingDeg),
  });
}
