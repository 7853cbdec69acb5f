import { getHemisphere } from '../domain/dates/season';
import { CLIMATE_YEAR_COUNT } from '../domain/frost/climateHistory';
import { estimateClimate } from '../domain/frost/estimateClimate';
import { replanTasks } from '../domain/plantings/replanTasks';
import type { ClimateSummary, Garden } from '../domain/records/garden';
import { applyDiffs, diffRecords } from '../domain/records/recordDiff';
import type { RecordChanges } from '../domain/records/records';
import { awaitServiceResult, type ServiceResult } from '../services/serviceResult';
import type { AppContext, AppState } from './appContext';
import { commitChanges, type Commit } from './commitChanges';
import { selectGarden } from './gardenSelectors';

export interface ClimateCommit extends Commit {
  movedTaskCount: number;
}

/** Commits a change that can move the frost dates, and the tasks that follow them, in one transaction. */
export async function commitClimateChanges(
  context: AppContext,
  buildChanges: (state: AppState) => RecordChanges,
): Promise<ClimateCommit> {
  const commit = await commitChanges(context, async (state) => {
    const changes = buildChanges(state);
    // `replanTasks` scans the whole task table, so it runs after the touch's event-loop task.
    await context.services.clock.yieldToEventLoop();
    const nextRecords = applyDiffs(state.records, diffRecords(state.records, changes));
    return { ...changes, saved: { ...changes.saved, tasks: replanTasks(nextRecords, state.today) } };
  });
  return { ...commit, movedTaskCount: commit.changes.saved?.tasks?.length ?? 0 };
}

/** Stores nothing. The summary keeps the id of the stored one, so that saving it replaces that one. */
export async function requestClimateSummary(
  { services, store }: AppContext,
  garden: Pick<Garden, 'id' | 'lat' | 'lon'>,
): Promise<ServiceResult<ClimateSummary>> {
  const result = await awaitServiceResult(
    services.climateSource.getClimateHistory(garden.lat, garden.lon, CLIMATE_YEAR_COUNT),
  );
  if (!result.isOk) {
    return result;
  }
  // The bundled source computes its history in JavaScript, so the estimate takes a task of its own.
  await services.clock.yieldToEventLoop();
  const id = store.getState().records.climateSummaries[0]?.id ?? garden.id;
  const estimate = estimateClimate(getHemisphere(garden.lat), result.value);
  return { isOk: true, value: { id, gardenId: garden.id, ...estimate } };
}

/** Resolves with an error result, storing nothing, when the source fails. Rejects when the write fails. */
export async function fetchClimate(context: AppContext): Promise<ServiceResult<ClimateCommit>> {
  const { id, lat, lon } = selectGarden(context.store.getState());
  const result = await requestClimateSummary(context, { id, lat, lon });
  if (!result.isOk) {
    return result;
  }
  const commit = await commitClimateChanges(context, (state) => {
    const garden = selectGarden(state);
    // The garden may have been moved or restored from a backup while the source was working.
    if (garden.id !== id || garden.lat !== lat || garden.lon !== lon) {
      return {};
    }
    const climateFetchedAt = context.services.clock.getNow().toISOString();
    return { saved: { gardens: [{ ...garden, climateFetchedAt }], climateSummaries: [result.value] } };
  });
  return { isOk: true, value: commit };
}
