import type { Obstacle } from '../domain/records/bed';
import type { AppState } from './appContext';
import { selectObstaclesByBedId } from './gardenSelectors';

const NO_OBSTACLES: readonly Obstacle[] = [];

export function selectBedObstacles(state: AppState, bedId: string): readonly Obstacle[] {
  return selectObstaclesByBedId(state).get(bedId) ?? NO_OBSTACLES;
}
