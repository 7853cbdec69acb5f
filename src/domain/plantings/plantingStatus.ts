import type { IsoDate } from '../dates/isoDate';
import type { CropLifecycle } from '../records/crop';
import type { Planting, Task } from '../records/planting';
import { getHarvestEndDate } from './taskStatus';

interface CurrentPlantingInput {
  planting: Planting;
  tasks: readonly Task[];
  lifecycle: CropLifecycle;
  currentSeason: number;
  today: IsoDate;
}

/** True until the planting is finished, or until both its season and its harvest are over. */
export function isCurrentPlanting(input: CurrentPlantingInput): boolean {
  const { planting, tasks, lifecycle, currentSeason, today } = input;
  if (planting.finishedDate !== null) {
    return false;
  }
  if (lifecycle === 'perennial' || planting.season >= currentSeason) {
    return true;
  }
  const harvestEndDate = getHarvestEndDate(planting, tasks);
  return harvestEndDate !== null && harvestEndDate >= today;
}
