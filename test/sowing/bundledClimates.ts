import climateTable from '../../assets/data/climateTable.json';
import gazetteerTable from '../../assets/data/gazetteer.json';
import { getHemisphere } from '../../src/domain/dates/season';
import { CLIMATE_YEAR_COUNT } from '../../src/domain/frost/climateHistory';
import { estimateClimate } from '../../src/domain/frost/estimateClimate';
import { resolveGardenClimate } from '../../src/domain/frost/resolveGardenClimate';
import { createBundledClimateSource } from '../../src/services/bundled/climate/bundledClimateSource';
import { createGazetteer } from '../../src/services/bundled/gazetteer';
import { buildClimateSummary, buildGarden } from '../recordBuilders';

export const TOWNS = {
  Auckland: { lat: -36.85, lon: 174.76 },
  Canberra: { lat: -35.3, lon: 149.1 },
  Dallas: { lat: 32.78, lon: -96.8 },
  Delhi: { lat: 28.61, lon: 77.21 },
  Edinburgh: { lat: 55.95, lon: -3.19 },
  Houston: { lat: 29.76, lon: -95.37 },
  Leeds: { lat: 53.8, lon: -1.55 },
  Madrid: { lat: 40.42, lon: -3.7 },
  Melbourne: { lat: -37.81, lon: 144.96 },
  Miami: { lat: 25.76, lon: -80.19 },
  Minneapolis: { lat: 44.98, lon: -93.27 },
  Phoenix: { lat: 33.45, lon: -112.07 },
  Plymouth: { lat: 50.37, lon: -4.14 },
  'San Francisco': { lat: 37.77, lon: -122.42 },
  Seattle: { lat: 47.61, lon: -122.33 },
  Singapore: { lat: 1.29, lon: 103.85 },
  Sydney: { lat: -33.87, lon: 151.21 },
  Tromsø: { lat: 69.65, lon: 18.96 },
};

export type TownName = keyof typeof TOWNS;

const climateSource = createBundledClimateSource(
  async () => climateTable,
  createGazetteer(async () => gazetteerTable),
);

/** Returns the climate that a new garden in the town gets from the bundled tables. */
export async function loadTownClimate(townName: TownName) {
  const { lat, lon } = TOWNS[townName];
  const result = await climateSource.getClimateHistory(lat, lon, CLIMATE_YEAR_COUNT);
  const climateSummaries = result.isOk
    ? [buildClimateSummary(estimateClimate(getHemisphere(lat), result.value))]
    : [];
  const climate = resolveGardenClimate({
    gardens: [buildGarden({ lat, lon })],
    climateSummaries,
    frostLogs: [],
  });
  if (!climate) {
    throw new Error(`The bundled climate source returned no history for ${townName}`);
  }
  return climate;
}
