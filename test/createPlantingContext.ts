import { createPlantingDraft, type PlantingDraft } from '../src/domain/plantings/plantingDraft';
import type { TaskKind } from '../src/domain/records/planting';
import type { AppContext } from '../src/store/appContext';
import { selectCropsById } from '../src/store/cropSelectors';
import { createPlantings } from '../src/store/plantingActions';
import { createTestContext, type TestOptions } from './createTestContext';
import { buildBed } from './recordBuilders';

export function buildDraft(context: AppContext, cropId: string, overrides: Partial<PlantingDraft> = {}) {
  return {
    ...createPlantingDraft(selectCropsById(context.store.getState()).get(cropId)!, 'bed'),
    ...overrides,
  };
}

/** Returns a context with one tomato: indoors on 16 March, out on 4 May, first harvest on 23 July 2027. */
export async function createPlantingContext(options: TestOptions = {}) {
  const context = await createTestContext({
    ...options,
    records: { beds: [buildBed()], ...options.records },
  });
  const { changes } = await createPlantings(context, [buildDraft(context, 'tomato')]);
  const plantingId = changes.saved!.plantings![0]!.id;
  const getRecords = () => context.store.getState().records;
  return {
    context,
    plantingId,
    getRecords,
    getTask: (kind: TaskKind) =>
      getRecords().tasks.find((task) => task.plantingId === plantingId && task.kind === kind)!,
    setToday: (today: string) => context.store.setState({ today }),
  };
}
