import { groupBy } from '../records/collections';
import {
  findRotationConflicts,
  ROTATION_SEASON_COUNT,
  type RotationEntry,
  type RotationHistoryEntry,
} from './rotationGuard';

/** One family in one bed and season. A crop without a family is an item of its own. */
export interface RotationItem extends Pick<RotationHistoryEntry, 'plantingId' | 'cropId' | 'season'> {
  /** The latest earlier entry that this item follows too soon. */
  conflict: RotationHistoryEntry | null;
}

export interface AvoidedFamily {
  family: string;
  /** The crop of this family that the bed held last. */
  cropId: string;
  /** The first season in which the family has no conflict in the bed. */
  clearSeason: number;
}

export interface BedRotation {
  /** One cell a season, in the order of `seasons`. */
  cells: { season: number; items: RotationItem[] }[];
  /** The items of the current and later seasons that have a conflict. */
  activeConflicts: RotationItem[];
  /** For the season after the current one, latest `clearSeason` first. */
  avoidedFamilies: AvoidedFamily[];
}

/** Returns the current season and the three before it, then the next season if `history` has entries for it. */
export function listRotationSeasons(
  history: readonly RotationHistoryEntry[],
  currentSeason: number,
): number[] {
  const firstSeason = currentSeason - ROTATION_SEASON_COUNT;
  const lastSeason = history.some(({ season }) => season > currentSeason) ? currentSeason + 1 : currentSeason;
  return Array.from({ length: lastSeason - firstSeason + 1 }, (_, offset) => firstSeason + offset);
}

function getFamilyKey({ family, cropId }: RotationHistoryEntry): string {
  return family === null ? `crop/${cropId}` : family.trim().toLowerCase();
}

/** Returns the latest entry of `history` that `candidate` follows too soon. */
export function findLatestConflict(
  candidate: RotationEntry,
  history: readonly RotationHistoryEntry[],
): RotationHistoryEntry | null {
  return (
    findRotationConflicts(candidate, history).sort((first, second) => second.season - first.season)[0] ?? null
  );
}

/** A perennial that stays in its bed is not a new planting, so it has no conflict. */
function buildItem(
  entries: readonly RotationHistoryEntry[],
  familyHistory: readonly RotationHistoryEntry[],
): RotationItem {
  const newEntry = entries.find(({ plantingId, season }) =>
    familyHistory.every((entry) => entry.plantingId !== plantingId || entry.season >= season),
  );
  const { plantingId, cropId, season } = newEntry ?? entries[0];
  return {
    plantingId,
    cropId,
    season,
    conflict: newEntry ? findLatestConflict(newEntry, familyHistory) : null,
  };
}

function findAvoidedFamily(familyHistory: RotationHistoryEntry[], season: number): AvoidedFamily | null {
  const { bedId, family } = familyHistory[0];
  const entry = findLatestConflict({ bedId, family, season }, familyHistory);
  // A planting that is already planned for `season` restarts the break.
  const lastSeason = Math.max(...familyHistory.map((other) => other.season));
  return entry?.family
    ? { family: entry.family, cropId: entry.cropId, clearSeason: lastSeason + ROTATION_SEASON_COUNT + 1 }
    : null;
}

/** `bedHistory` holds the entries of one bed. */
export function buildBedRotation(
  bedHistory: readonly RotationHistoryEntry[],
  seasons: readonly number[],
  currentSeason: number,
): BedRotation {
  // Older entries are neither shown nor in conflict with one that is.
  const recentHistory = bedHistory.filter(({ season }) => season >= seasons[0] - ROTATION_SEASON_COUNT);
  const familyHistories = [...groupBy(recentHistory, getFamilyKey).values()];
  const cells = seasons.map((season) => ({
    season,
    items: familyHistories.flatMap((familyHistory) => {
      const entries = familyHistory.filter((entry) => entry.season === season);
      return entries.length > 0 ? buildItem(entries, familyHistory) : [];
    }),
  }));
  return {
    cells,
    activeConflicts: cells
      .flatMap((cell) => cell.items)
      .filter((item) => item.conflict !== null && item.season >= currentSeason),
    avoidedFamilies: familyHistories
      .flatMap((familyHistory) => findAvoidedFamily(familyHistory, currentSeason + 1) ?? [])
      .sort((first, second) => second.clearSeason - first.clearSeason),
  };
}
