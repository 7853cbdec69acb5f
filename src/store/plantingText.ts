import type { Planting, Task } from '../domain/records/planting';
import { isGrownFromSeed } from '../domain/sowing/sowingOpportunity';
import { i18n } from '../i18n/i18n';
import type { PlantingDetails } from './plantingSelectors';

type NamedPlanting = Pick<PlantingDetails, 'planting' | 'crop'>;

/** Returns "Tomato ‘Sungold’", or "Tomato" without a variety. */
export function formatPlantingName({ planting, crop }: NamedPlanting): string {
  return planting.variety === null
    ? crop.name
    : i18n.t('tasks:plantingName', { crop: crop.name, variety: planting.variety });
}

/** Cloves, tubers and plants are not sown, so their `directSow` and `lastSow` tasks speak of planting. */
function isPlantedNotSown(planting: Planting): boolean {
  return !isGrownFromSeed(planting) || planting.startMethod === 'boughtPlants';
}

/** True for the done task that the journal calls "Planted out". */
export function isPlantOutTask({ kind }: Pick<Task, 'kind'>, planting: Planting): boolean {
  return kind === 'directSow' && isPlantedNotSown(planting);
}

export function formatTaskKind({ kind }: Pick<Task, 'kind'>, planting: Planting): string {
  return isPlantedNotSown(planting) && (kind === 'directSow' || kind === 'lastSow')
    ? i18n.t(`tasks:plantedKinds.${kind}`)
    : i18n.t(`tasks:kinds.${kind}`);
}

/** Returns "Transplant: Tomato ‘Sungold’". */
export function formatTaskTitle(task: Pick<Task, 'kind'>, details: NamedPlanting): string {
  return i18n.t('tasks:title', {
    kind: formatTaskKind(task, details.planting),
    planting: formatPlantingName(details),
  });
}
