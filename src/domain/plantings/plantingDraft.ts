import type { IsoDate } from '../dates/isoDate';
import type { Crop } from '../records/crop';
import type { Planting } from '../records/planting';

export interface PastStart {
  stage: 'indoor' | 'outdoor';
  date: IsoDate;
}

/** What the gardener chooses. `planPlanting` turns it into a planting with its tasks. */
export interface PlantingDraft extends Omit<Planting, 'id' | 'season' | 'finishedDate'> {
  /** Null chooses the first season that still has a window. A `pastStart` decides the season itself. */
  season: number | null;
  /** Set when a new planting has already been sown or planted. */
  pastStart: PastStart | null;
}

export function createPlantingDraft(crop: Crop, bedId: string): PlantingDraft {
  return {
    bedId,
    cropId: crop.id,
    variety: null,
    dtm: crop.defaultDtm,
    germDays: crop.germDays,
    weeksIndoors: crop.weeksIndoors,
    harvestWindowDays: crop.harvestWindowDays,
    frostTender: crop.frostTender,
    seedLotId: null,
    season: null,
    startMethod: 'seed',
    earliestOutdoorDate: null,
    notes: '',
    pastStart: null,
  };
}

export function createEditDraft({ id, finishedDate, ...fields }: Planting): PlantingDraft {
  return { ...fields, pastStart: null };
}

/** Copies the crop, variety, bed and timings into a later season; dates and notes are not copied. */
export function createRepeatDraft(planting: Planting, currentSeason: number): PlantingDraft {
  const season = planting.season >= currentSeason ? planting.season + 1 : null;
  return { ...createEditDraft(planting), season, earliestOutdoorDate: null, notes: '' };
}
