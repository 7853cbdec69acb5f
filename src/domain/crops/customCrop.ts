import type { Crop } from '../records/crop';
import type { Records } from '../records/records';
import { foldText } from '../text/foldText';
import { findFamily } from './cropFamilies';
import { MIN_EFF_HOURS } from './lightNeed';

export type CropNames = Pick<Crop, 'name' | 'scientificName'>;

/** Without an `id`, a new crop. */
export type CropDraft = Omit<Crop, 'id'> & { id?: string };

/** Starts as a tender annual: treating a hardy crop as tender costs days, and the reverse costs the crop. */
export function createCropDraft({ name, scientificName }: CropNames): CropDraft {
  return {
    name,
    scientificName,
    family: scientificName === null ? null : findFamily(scientificName),
    category: 'vegetable',
    lifecycle: 'annual',
    temperatureClass: 'warm',
    frostTender: true,
    defaultDtm: 70,
    germDays: 10,
    weeksIndoors: 0,
    harvestWindowDays: 21,
    minEffHours: MIN_EFF_HOURS.good,
  };
}

/** A name of symbols alone folds to nothing, so it is compared as typed. */
function normalizeName(name: string): string {
  return foldText(name) || name;
}

/** Returns another crop with the name of `draft`, ignoring case and accents. */
export function findDuplicateCrop(
  crops: readonly Crop[],
  draft: Pick<CropDraft, 'id' | 'name'>,
): Crop | undefined {
  const name = normalizeName(draft.name);
  return crops.find((crop) => crop.id !== draft.id && normalizeName(crop.name) === name);
}

export function isCropInUse({ plantings, seedLots, journalEntries }: Records, cropId: string): boolean {
  return [plantings, seedLots, journalEntries].some((table) =>
    table.some((record) => record.cropId === cropId),
  );
}
