import { getSeasonOfDate, type Hemisphere } from '../dates/season';
import type { Crop } from '../records/crop';
import type { Planting } from '../records/planting';

export const ROTATION_SEASON_COUNT = 3;

export interface RotationEntry {
  bedId: string;
  /** Null when the family is unknown; such an entry conflicts with nothing. */
  family: string | null;
  season: number;
}

export interface RotationHistoryEntry extends RotationEntry {
  plantingId: string;
  cropId: string;
}

function normalizeFamily(family: string | null): string {
  return family?.trim().toLowerCase() ?? '';
}

/** Returns the entries of the same family in the same bed during the three seasons before the candidate's. */
export function findRotationConflicts<Entry extends RotationEntry>(
  candidate: RotationEntry,
  history: readonly Entry[],
): Entry[] {
  const family = normalizeFamily(candidate.family);
  if (family === '') {
    return [];
  }
  return history.filter(
    (entry) =>
      entry.bedId === candidate.bedId &&
      entry.season < candidate.season &&
      entry.season >= candidate.season - ROTATION_SEASON_COUNT &&
      normalizeFamily(entry.family) === family,
  );
}

/** Returns one entry a planting; a perennial has one for every season until it is finished. */
export function buildRotationHistory(
  plantings: readonly Planting[],
  cropsById: ReadonlyMap<string, Crop>,
  hemisphere: Hemisphere,
  currentSeason: number,
): RotationHistoryEntry[] {
  const history: RotationHistoryEntry[] = [];
  for (const { id, bedId, cropId, season: firstSeason, finishedDate } of plantings) {
    const crop = cropsById.get(cropId);
    let lastSeason = firstSeason;
    if (crop?.lifecycle === 'perennial') {
      const endSeason = finishedDate === null ? currentSeason : getSeasonOfDate(hemisphere, finishedDate);
      lastSeason = Math.max(firstSeason, endSeason);
    }
    for (let season = firstSeason; season <= lastSeason; season++) {
      history.push({ plantingId: id, bedId, cropId, family: crop?.family ?? null, season });
    }
  }
  return history;
}
