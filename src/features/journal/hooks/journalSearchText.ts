import { getItemSubject, type JournalItem } from '../../../domain/journal/journalItems';
import type { Bed } from '../../../domain/records/bed';
import { getOrCompute } from '../../../domain/records/collections';
import type { Crop } from '../../../domain/records/crop';
import { TASK_KINDS, type Planting } from '../../../domain/records/planting';
import { foldText } from '../../../domain/text/foldText';
import { i18n } from '../../../i18n/i18n';

interface Lookups {
  bedsById: ReadonlyMap<string, Bed>;
  cropsById: ReadonlyMap<string, Crop>;
  plantingsById: ReadonlyMap<string, Planting>;
}

/** Returns a function that gives the folded words of an item's tile. Each distinct text is folded once. */
export function createSearchTextGetter({ bedsById, cropsById, plantingsById }: Lookups) {
  const kindLabels = new Map(TASK_KINDS.map((kind) => [kind, i18n.t(`journal:doneKinds.${kind}`)]));
  const harvestLabel = i18n.t('journal:harvested');
  const foldedTexts = new Map<string, string>();
  const itemTexts = new Map<JournalItem, string>();

  function listOwnTexts({ type, record }: JournalItem) {
    switch (type) {
      case 'note':
        return [record.text];
      case 'frost':
        return [i18n.t(`journal:frost.${record.kind}`)];
      case 'harvest':
        return [harvestLabel, plantingsById.get(record.plantingId)?.variety];
      case 'task':
        return [kindLabels.get(record.kind), record.notes, plantingsById.get(record.plantingId)?.variety];
    }
  }

  function buildSearchText(item: JournalItem): string {
    const subject = getItemSubject(item, plantingsById);
    const names = [bedsById.get(subject?.bedId ?? '')?.name, cropsById.get(subject?.cropId ?? '')?.name];
    return [...listOwnTexts(item), ...names]
      .map((text) => getOrCompute(foldedTexts, text ?? '', foldText))
      .join(' ');
  }

  return (item: JournalItem) => getOrCompute(itemTexts, item, buildSearchText);
}
