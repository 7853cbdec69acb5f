import { bedSchema, obstacleSchema, type BedShape, type ObstacleShape } from '../records/bed';
import type { Garden } from '../records/garden';
import { MAX_BED_COUNT, MAX_OBSTACLES_PER_BED } from '../records/limits';
import { createRecordId } from '../records/recordId';
import type { RecordChanges, Records } from '../records/records';
import { computeMonthlyEffectiveHours } from '../sun/effectiveHours';

/** What the gardener describes. The light is computed on save. */
export interface BedDraft extends BedShape {
  id: string;
  name: string;
  obstacles: readonly ObstacleShape[];
}

export function canAddBed(bedCount: number): boolean {
  return bedCount < MAX_BED_COUNT;
}

/** Inserts or replaces the bed with `draft.id`, and replaces all of its obstacles. */
export function buildBedSave(records: Records, garden: Garden, draft: BedDraft, now: Date): RecordChanges {
  const { obstacles, ...bedFields } = draft;
  const isNewBed = records.beds.every((bed) => bed.id !== draft.id);
  if (isNewBed && !canAddBed(records.beds.length)) {
    throw new RangeError(`records.beds already holds the maximum of ${MAX_BED_COUNT} beds`);
  }
  if (obstacles.length > MAX_OBSTACLES_PER_BED) {
    throw new RangeError(
      `draft.obstacles must hold at most ${MAX_OBSTACLES_PER_BED} obstacles, received ${obstacles.length}`,
    );
  }

  const bed = bedSchema.parse({
    ...bedFields,
    gardenId: garden.id,
    monthlyEffHours: computeMonthlyEffectiveHours(garden, draft, obstacles),
    updatedAt: now.toISOString(),
  });
  return {
    saved: {
      beds: [bed],
      obstacles: obstacles.map((shape) =>
        obstacleSchema.parse({ ...shape, id: createRecordId(), bedId: bed.id }),
      ),
    },
    deleted: { obstacles: records.obstacles.filter((obstacle) => obstacle.bedId === bed.id) },
  };
}
