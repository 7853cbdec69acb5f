import calibration from '../../../../assets/data/climateCalibration.json';
import { getHemisphere } from '../../../domain/dates/season';
import type { ClimateSource } from '../../climateSource';
import type { Gazetteer } from '../gazetteer';
import { readRegionalClimate } from './climateTable';
import { computeDailyNormals } from './dailyNormals';
import { buildModeledHistory } from './modeledHistory';
import { generateWeatherNoise } from './weatherNoise';

/** Models the years from the bundled table; they are not observations. `loadTable` is first called by a lookup. */
export function createBundledClimateSource(
  loadTable: () => Promise<string>,
  gazetteer: Pick<Gazetteer, 'findSiteFeatures'>,
): ClimateSource {
  return {
    async getClimateHistory(lat, lon, yearCount) {
      const coordinates = { lat, lon };
      const [table, siteFeatures] = await Promise.all([loadTable(), gazetteer.findSiteFeatures(coordinates)]);
      const site = { ...coordinates, ...siteFeatures };
      const normals = computeDailyNormals(
        site,
        readRegionalClimate(table, site),
        calibration.springCorrections,
      );
      const noise = generateWeatherNoise(calibration.noise, yearCount);
      return { isOk: true, value: buildModeledHistory(getHemisphere(lat), normals, noise) };
    },
  };
}
