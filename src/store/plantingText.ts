import type { Task } from '../domain/records/planting';
import { i18n } from '../i18n/i18n';
import type { PlantingDetails } from './plantingSelectors';

type NamedPlanting = Pick<PlantingDetails, 'planting' | 'crop'>;

/** Returns "Tomato ‘Sungold’", or "Tomato" without a variety. */
export function formatPlantingName({ planting, crop }: NamedPlanting): string {
  return planting.variety === null
    ? crop.name
    : i18n.t('tasks:plantingName', { crop: crop.name, variety: planting.variety });
}

/** Returns "Transplant: Tomato ‘Sungold’". */
export function formatTaskTitle(task: Pick<Task, 'kind'>, details: NamedPlanting): string {
  return i18n.t('tasks:title', {
    kind: i18n.t(`tasks:kinds.${task.kind}`),
    planting: formatPlantingName(details),
  });
}
