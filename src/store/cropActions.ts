import { isCropInUse, type CropDraft } from '../domain/crops/customCrop';
import { replanTasks } from '../domain/plantings/replanTasks';
import { cropSchema, type Crop } from '../domain/records/crop';
import { createRecordId } from '../domain/records/recordId';
import type { AppContext } from './appContext';
import { commitChanges, type Commit } from './commitChanges';

interface SavedCrop {
  crop: Crop;
  movedTaskCount: number;
}

/** A planting keeps its own figures, but takes its lifecycle from the crop, so its undone tasks are replanned. */
export async function saveCustomCrop(context: AppContext, draft: CropDraft): Promise<SavedCrop> {
  const crop = cropSchema.parse({ ...draft, id: draft.id ?? createRecordId() });
  const { changes } = await commitChanges(context, ({ records, today }) => {
    const customCrops = [crop];
    const plantings = records.plantings.filter((planting) => planting.cropId === crop.id);
    return { saved: { customCrops, tasks: replanTasks({ ...records, customCrops, plantings }, today) } };
  });
  return { crop, movedTaskCount: changes.saved?.tasks?.length ?? 0 };
}

export function deleteCustomCrop(context: AppContext, crop: Crop): Promise<Commit> {
  return commitChanges(context, ({ records }) => {
    if (isCropInUse(records, crop.id)) {
      throw new Error(`Crop ${crop.id} is referenced by a planting, seed lot or journal entry`);
    }
    return { deleted: { customCrops: [crop] } };
  });
}
