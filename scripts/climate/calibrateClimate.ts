import { writeFileSync } from 'node:fs';
import { sum } from 'simple-statistics';
import { getHemisphere } from '../../src/domain/dates/season';
import { CLIMATE_YEAR_COUNT } from '../../src/domain/frost/climateHistory';
import { estimateClimate } from '../../src/domain/frost/estimateClimate';
import { FROST_KINDS } from '../../src/domain/records/garden';
import { readRegionalClimate, type RegionalClimate } from '../../src/services/bundled/climate/climateTable';
import { computeDailyNormals, type SpringCorrection } from '../../src/services/bundled/climate/dailyNormals';
import { buildModeledHistory } from '../../src/services/bundled/climate/modeledHistory';
import {
  computeRegionWeight,
  type Region,
  type Site,
} from '../../src/services/bundled/climate/modelFeatures';
import { generateWeatherNoise, type NoiseParameters } from '../../src/services/bundled/climate/weatherNoise';
import { createGazetteer } from '../../src/services/bundled/gazetteer';
import { readGazetteerTable } from '../gazetteer/tableFile';
import { runCommand } from '../support/runCommand';
import { computeDateAccuracy, hasRegularFrost, type StationResult } from './stationErrors';
import { isCalibrationStation, readStations, type Station } from './stations';
import { readClimateTable } from './tableFile';

const USAGE = 'Usage: npx tsx scripts/climate/calibrateClimate.ts STATIONS_CSV';
const OUTPUT_PATH = 'assets/data/climateCalibration.json';

const SEEDS = Array.from({ length: 40 }, (_, index) => index + 1);
const AUTOCORRELATIONS = [0.8, 0.9];
const YEAR_DEVIATIONS_C = [0.8, 1.2, 1.6];
/** Below the evaluation's limit, to leave a margin for stations that the calibration has not seen. */
const MAX_UNSAFE_PERCENT = 14;

const LOG_DEVIATION_OFFSETS = Array.from({ length: 21 }, (_, index) => index / 20);
const CORRECTED_REGIONS: (Region & { name: string })[] = [
  { name: 'Britain and Ireland', lat: 55, lon: -4.5, radiusKm: 700 },
  { name: 'Australia', lat: -30, lon: 135, radiusKm: 2400 },
];
const MIN_REGION_WEIGHT = 0.5;

interface Sample {
  station: Station;
  site: Site;
  regional: RegionalClimate;
}

/** Returns the estimates for `samples` as a function of the noise. */
function createEstimator(samples: Sample[], corrections: SpringCorrection[]) {
  const modeledSamples = samples.map(({ station, site, regional }) => ({
    station,
    hemisphere: getHemisphere(site.lat),
    normals: computeDailyNormals(site, regional, corrections),
  }));
  return (parameters: NoiseParameters): StationResult[] => {
    const noise = generateWeatherNoise(parameters, CLIMATE_YEAR_COUNT);
    return modeledSamples.map(({ station, hemisphere, normals }) => ({
      station,
      estimate: estimateClimate(hemisphere, buildModeledHistory(hemisphere, normals, noise)),
    }));
  };
}

/** The mean error of the median dates, or Infinity when the safe dates are unsafe too often. */
function computeLoss(results: StationResult[]): number {
  const accuracies = FROST_KINDS.map((kind) => computeDateAccuracy(results, kind));
  return sum(
    accuracies.map((accuracy) =>
      accuracy?.safeDate && accuracy.safeDate.unsafePercent <= MAX_UNSAFE_PERCENT
        ? accuracy.meanErrorDays
        : Infinity,
    ),
  );
}

function fitNoise(samples: Sample[]): NoiseParameters {
  const estimateSamples = createEstimator(samples, []);
  const [best] = SEEDS.flatMap((seed) =>
    AUTOCORRELATIONS.flatMap((autocorrelation) =>
      YEAR_DEVIATIONS_C.map((yearDeviationC) => ({ seed, autocorrelation, yearDeviationC })),
    ),
  )
    .map((noise) => ({ noise, loss: computeLoss(estimateSamples(noise)) }))
    .filter(({ loss }) => Number.isFinite(loss))
    .sort((first, second) => first.loss - second.loss);
  if (!best) {
    throw new Error(`No noise parameters keep unsafePercent at or below ${MAX_UNSAFE_PERCENT}`);
  }
  return best.noise;
}

/** Returns the smallest correction that puts the bias of both spring dates on the safe side. */
function fitSpringCorrection(samples: Sample[], region: Region, noise: NoiseParameters): SpringCorrection {
  const regionSamples = samples.filter(({ site }) => computeRegionWeight(site, region) >= MIN_REGION_WEIGHT);
  const correction = LOG_DEVIATION_OFFSETS.map((logDeviationOffset) => ({
    ...region,
    logDeviationOffset,
  })).find((candidate) => {
    const accuracy = computeDateAccuracy(createEstimator(regionSamples, [candidate])(noise), 'spring');
    return !!accuracy?.safeDate && accuracy.biasDays >= 0 && accuracy.safeDate.biasDays >= 0;
  });
  if (!correction) {
    throw new Error(`No logDeviationOffset removes the bias around lat ${region.lat}, lon ${region.lon}`);
  }
  return correction;
}

async function loadSamples(stationsPath: string): Promise<Sample[]> {
  const table = await readClimateTable();
  const gazetteer = createGazetteer(readGazetteerTable);
  const stations = readStations(stationsPath).filter(isCalibrationStation).filter(hasRegularFrost);
  return Promise.all(
    stations.map(async (station) => ({
      station,
      site: { lat: station.lat, lon: station.lon, ...(await gazetteer.findSiteFeatures(station)) },
      regional: readRegionalClimate(table, station),
    })),
  );
}

async function calibrateClimate(stationsPath: string | undefined): Promise<void> {
  if (stationsPath === undefined) {
    throw new Error(USAGE);
  }
  const samples = await loadSamples(stationsPath);
  const noise = fitNoise(samples);
  const springCorrections = CORRECTED_REGIONS.map((region) => fitSpringCorrection(samples, region, noise));
  writeFileSync(OUTPUT_PATH, `${JSON.stringify({ noise, springCorrections }, null, 2)}\n`);
  console.log(`Fitted ${samples.length} stations and wrote ${OUTPUT_PATH}`);
}

void runCommand(() => calibrateClimate(process.argv[2]));
