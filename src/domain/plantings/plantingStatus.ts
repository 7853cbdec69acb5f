import type { IsoDate } from '../dates/isoDate';
import type { CropLifecycle } from '../records/crop';
import type { Planting, Task } from '../records/planting';
import { toEpochDay } from '../sowing/dayRange';
import { getTaskDate } from './taskStatus';

/** How long a crop with no harvest window, such as leek, is assumed to stand in its bed once mature. */
const STANDING_DAYS = 120;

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
  const harvestTask = tasks.find((task) => task.kind === 'harvestStart');
  const harvestDayCount = planting.harvestWindowDays || STANDING_DAYS;
  return (
    harvestTask !== undefined && toEpochDay(getTaskDate(harvestTask)) + harvestDayCount >= toEpochDay(today)
  );
}
