import type { ClimateHistory } from '../domain/frost/climateHistory';
import type { ServiceResult } from './serviceResult';

export interface ClimateSource {
  getClimateHistory(lat: number, lon: number, yearCount: number): Promise<ServiceResult<ClimateHistory>>;
}
