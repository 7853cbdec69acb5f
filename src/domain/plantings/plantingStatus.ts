import type { CropLifecycle } from '../records/crop';
import type { Planting } from '../records/planting';

/** How many seasons after its own a planting stays in its bed unless it is finished. */
const EXTRA_SEASON_COUNT: Record<CropLifecycle, number> = { annual: 0, overwintered: 1, perennial: Infinity };

/** True when the planting is planned or in the ground in `currentSeason`. */
export function isCurrentPlanting(planting: Planting, lifecycle: CropLifecycle, currentSeason: number): boolean {
  return planting.finishedDate === null && currentSeason <= planting.season + EXTRA_SEASON_COUNT[lifecycle];
}
