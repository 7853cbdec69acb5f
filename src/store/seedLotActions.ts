import { seedLotSchema, type SeedLot } from '../domain/records/crop';
import type { Planting } from '../domain/records/planting';
import { createRecordId } from '../domain/records/recordId';
import { areSeedCountsValid } from '../domain/tools/seedLots';
import type { AppContext } from './appContext';
import { commitChanges, type Commit } from './commitChanges';
import { selectSeedLotPlantings } from './seedLotSelectors';

/** Without an `id`, a new seed lot. */
type SeedLotDraft = Omit<SeedLot, 'id'> & { id?: string };

function unlinkSeedLot(planting: Planting): Planting {
  return { ...planting, seedLotId: null };
}

/** A change of crop unlinks the plantings of the previous crop. */
export function saveSeedLot(context: AppContext, draft: SeedLotDraft): Promise<Commit> {
  return commitChanges(context, (state) => {
    const seedLot = seedLotSchema.parse({ ...draft, id: draft.id ?? createRecordId() });
    if (!areSeedCountsValid(seedLot)) {
      throw new RangeError(
        `germinated must be at most sown (${seedLot.sown}), received ${seedLot.germinated}`,
      );
    }
    const plantings = selectSeedLotPlantings(state, seedLot.id)
      .filter((planting) => planting.cropId !== seedLot.cropId)
      .map(unlinkSeedLot);
    return { saved: { seedLots: [seedLot], plantings } };
  });
}

/** The lot's plantings stay, without a seed lot. */
export function deleteSeedLot(context: AppContext, seedLot: SeedLot): Promise<Commit> {
  return commitChanges(context, (state) => ({
    saved: { plantings: selectSeedLotPlantings(state, seedLot.id).map(unlinkSeedLot) },
    deleted: { seedLots: [seedLot] },
  }));
}
