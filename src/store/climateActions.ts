import { getHemisphere } from '../domain/dates/season';
import { CLIMATE_YEAR_COUNT } from '../domain/frost/climateHistory';
import { estimateClimate } from '../domain/frost/estimateClimate';
import type { ClimateSummary, Garden } from '../domain/records/garden';
import { awaitServiceResult, type ServiceResult } from '../services/serviceResult';
import type { AppContext } from './appContext';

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
  const id = store.getState().records.climateSummaries[0]?.id ?? garden.id;
  const estimate = estimateClimate(getHemisphere(garden.lat), result.value);
  return { isOk: true, value: { id, gardenId: garden.id, ...estimate } };
}
