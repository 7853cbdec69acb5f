import type { Coordinates } from '../../domain/records/garden';
import type { Place, PlaceSearch } from '../placeSearch';
import { searchTable } from './gazetteerSearch';
import { computeSiteFeatures, type SiteFeatures } from './gazetteerSiteFeatures';
import { openGazetteerTable, type GazetteerTable } from './gazetteerTable';

export interface Gazetteer {
  /** Resolves with the best matches first. */
  searchTowns(text: string): Promise<Place[]>;
  findSiteFeatures(coordinates: Coordinates): Promise<SiteFeatures>;
}

/** `loadTable` is first called by the first lookup, and again only after it has failed. */
export function createGazetteer(loadTable: () => Promise<string>): Gazetteer {
  let pendingTable: Promise<GazetteerTable> | null = null;

  function getTable(): Promise<GazetteerTable> {
    pendingTable ??= loadTable()
      .then(openGazetteerTable)
      .catch((error: unknown) => {
        pendingTable = null;
        throw error;
      });
    return pendingTable;
  }

  return {
    searchTowns: async (text) => searchTable(await getTable(), text),
    findSiteFeatures: async (coordinates) => computeSiteFeatures(await getTable(), coordinates),
  };
}

export function createBundledPlaceSearch(gazetteer: Gazetteer): PlaceSearch {
  return { searchPlaces: async (text) => ({ isOk: true, value: await gazetteer.searchTowns(text) }) };
}
