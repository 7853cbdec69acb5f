import { writeFileSync } from 'node:fs';
import { mean } from 'simple-statistics';
import { getHemisphere } from '../../src/domain/dates/season';
import { CLIMATE_YEAR_COUNT } from '../../src/domain/frost/climateHistory';
import { estimateClimate } from '../../src/domain/frost/estimateClimate';
import { readRegionalClimate } from '../../src/services/bundled/climate/climateTable';
import { computeDailyNormals, type SpringCorrection } from '../../src/services/bundled/climate/dailyNormals';
import { buildModeledHistory } from '../../src/services/bundled/climate/modeledHistory';
import {
  computeRegionWeight,
  type Region,
  type Site,
} from '../../src/services/bundled/climate/modelFeatures';
import { generateWeatherNoise, type NoiseParameters } from '../../src/services/bundled/climate/weatherNoise';
import { climateTable, gazetteer } from './bundledTables';
import { computeDateErrors, hasRegularFrost, type DateErrors } from './stationErrors';
import { isCalibrationStation, readStations, type Station } from './stations';

const OUTPUT_PATH = 'assets/data/climateCalibration.json';

const SEEDS = Array.from({ length: 40 }, (_, index) => index + 1);
const AUTOCORRELATIONS = [0.8, 0.9];
const YEAR_DEVIATIONS_C = [0.8, 1.2, 1.6];
const SPRING_OFFSETS_C = Array.from({ length: 13 }, (_, index) => (0 - index) / 4);
const CORRECTED_REGIONS: (Region & { name: string })[] = [
  { name: 'Britain and Ireland', lat: 55, lon: -4.5, radiusKm: 700 },
  { name: 'Australia', lat: -30, lon: 135, radiusKm: 2400 },
];
const MIN_REGION_WEIGHT = 0.5;

/** A safe date that is too bold kills plants; one that is too cautious only costs days. */
const UNSAFE_ERROR_WEIGHT = 2;
/** Bounds the pull of a single station, and is the error of a missing date. */
const MAX_ERROR_DAYS = 30;

interface Sample {
  station: Station;
  site: Site;
}

function computeDateLoss(errorDays: number | null, unsafeWeight: number): number {
  const lossDays = errorDays ?? -MAX_ERROR_DAYS;
  return Math.min(Math.abs(lossDays), MAX_ERROR_DAYS) * (lossDays < 0 ? unsafeWeight : 1);
}

/** The median dates are weighted evenly, so that they stay unbiased. */
function computeStationLoss(errors: DateErrors): number {
  return (
    computeDateLoss(errors.springMedian, 1) +
    computeDateLoss(errors.autumnMedian, 1) +
    computeDateLoss(errors.springSafe, UNSAFE_ERROR_WEIGHT) +
    computeDateLoss(errors.autumnSafe, UNSAFE_ERROR_WEIGHT)
  );
}

/** Returns the mean loss over `samples` as a function of the noise. */
function createLossFunction(samples: Sample[], corrections: SpringCorrection[]) {
  const modeledSamples = samples.map(({ station, site }) => ({
    station,
    hemisphere: getHemisphere(site.lat),
    normals: computeDailyNormals(site, readRegionalClimate(climateTable, site), corrections),
  }));
  return (parameters: NoiseParameters): number => {
    const noise = generateWeatherNoise(parameters, CLIMATE_YEAR_COUNT);
    const losses = modeledSamples.map(({ station, hemisphere, normals }) => {
      const estimate = estimateClimate(hemisphere, buildModeledHistory(hemisphere, normals, noise));
      return computeStationLoss(computeDateErrors(station, estimate));
    });
    return mean(losses);
  };
}

function findBestCandidate<Candidate>(
  candidates: Candidate[],
  computeLoss: (candidate: Candidate) => number,
): Candidate {
  return candidates
    .map((candidate) => ({ candidate, loss: computeLoss(candidate) }))
    .reduce((best, next) => (next.loss < best.loss ? next : best)).candidate;
}

function fitNoise(samples: Sample[]): NoiseParameters {
  const candidates = SEEDS.flatMap((seed) =>
    AUTOCORRELATIONS.flatMap((autocorrelation) =>
      YEAR_DEVIATIONS_C.map((yearDeviationC) => ({ seed, autocorrelation, yearDeviationC })),
    ),
  );
  return findBestCandidate(candidates, createLossFunction(samples, []));
}

function fitSpringCorrection(samples: Sample[], region: Region, noise: NoiseParameters): SpringCorrection {
  const regionSamples = samples.filter(({ site }) => computeRegionWeight(site, region) >= MIN_REGION_WEIGHT);
  const candidates = SPRING_OFFSETS_C.map((offsetC) => ({ ...region, offsetC }));
  return findBestCandidate(candidates, (correction) =>
    createLossFunction(regionSamples, [correction])(noise),
  );
}

async function calibrateClimate(stationsPath: string): Promise<void> {
  const stations = readStations(stationsPath).filter(isCalibrationStation).filter(hasRegularFrost);
  const samples = await Promise.all(
    stations.map(async (station) => ({
      station,
      site: { lat: station.lat, lon: station.lon, ...(await gazetteer.findSiteFeatures(station)) },
    })),
  );
  const noise = fitNoise(samples);
  const springCorrections = CORRECTED_REGIONS.map((region) => fitSpringCorrection(samples, region, noise));
  writeFileSync(OUTPUT_PATH, `${JSON.stringify({ noise, springCorrections }, null, 2)}\n`);
  console.log(`Fitted ${samples.length} stations and wrote ${OUTPUT_PATH}`);
}

const [stationsPath] = process.argv.slice(2);
if (stationsPath === undefined) {
  console.error('Usage: npx tsx scripts/climate/calibrateClimate.ts STATIONS_CSV');
  process.exit(2);
}
void calibrateClimate(stationsPath);
