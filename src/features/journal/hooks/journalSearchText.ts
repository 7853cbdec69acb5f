import type { JournalItem } from '../../../domain/journal/journalItems';
import type { Bed } from '../../../domain/records/bed';
import { getOrCompute } from '../../../domain/records/collections';
import type { Crop } from '../../../domain/records/crop';
import type { JournalEntry } from '../../../domain/records/journalEntry';
import { TASK_KINDS, type Planting, type Task } from '../../../domain/records/planting';
import { foldText } from '../../../domain/text/foldText';
import { i18n } from '../../../i18n/i18n';
import { isPlantOutTask } from '../../../store/plantingText';

interface Lookups {
  bedsById: ReadonlyMap<string, Bed>;
  cropsById: ReadonlyMap<string, Crop>;
  plantingsById: ReadonlyMap<string, Planting>;
}

/** Returns a function that gives the folded words of an item's tile. Each distinct text is folded once. */
export function createSearchTextGetter({ bedsById, cropsById, plantingsById }: Lookups) {
  const kindLabels = new Map(TASK_KINDS.map((kind) => [kind, foldText(i18n.t(`journal:doneKinds.${kind}`))]));
  const plantedOutLabel = foldText(i18n.t('journal:plantedOut'));
  const harvestLabel = foldText(i18n.t('journal:harvested'));
  const foldedTexts = new Map<string, string>();
  const plantingTexts = new Map<string, string>();
  const itemTexts = new Map<JournalItem, string>();

  const foldOnce = (text?: string | null) => (text ? getOrCompute(foldedTexts, text, foldText) : '');

  function buildSubjectText({ bedId, cropId }: Pick<JournalEntry, 'bedId' | 'cropId'>): string {
    return `${foldOnce(bedsById.get(bedId ?? '')?.name)} ${foldOnce(cropsById.get(cropId ?? '')?.name)}`;
  }

  function buildPlantingText(plantingId: string): string {
    const planting = plantingsById.get(plantingId);
    return planting ? `${foldOnce(planting.variety)} ${buildSubjectText(planting)}` : '';
  }

  const getPlantingText = (plantingId: string) => getOrCompute(plantingTexts, plantingId, buildPlantingText);

  function getTaskLabel(task: Task) {
    const planting = plantingsById.get(task.plantingId);
    return planting && isPlantOutTask(task, planting) ? plantedOutLabel : kindLabels.get(task.kind);
  }

  function buildSearchText({ type, record }: JournalItem): string {
    switch (type) {
      case 'note':
        return `${foldOnce(record.text)} ${buildSubjectText(record)}`;
      case 'frost':
        return foldOnce(i18n.t(`journal:frost.${record.kind}`));
      case 'harvest':
        return `${harvestLabel} ${getPlantingText(record.plantingId)}`;
      case 'task':
        return `${getTaskLabel(record)} ${foldOnce(record.notes)} ${getPlantingText(record.plantingId)}`;
    }
  }

  return (item: JournalItem) => getOrCompute(itemTexts, item, buildSearchText);
}
