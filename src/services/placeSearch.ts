import type { Coordinates } from '../domain/records/garden';
import type { ServiceResult } from './serviceResult';

export interface Place extends Coordinates {
  name: string;
  /** State, province or equivalent; null where the country has none. */
  region: string | null;
  country: string;
}

export interface PlaceSearch {
  /** Resolves with the best matches first. */
  searchPlaces(text: string): Promise<ServiceResult<Place[]>>;
}
