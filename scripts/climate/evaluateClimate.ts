import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import Papa from 'papaparse';
import { getHemisphere } from '../../src/domain/dates/season';
import { CLIMATE_YEAR_COUNT } from '../../src/domain/frost/climateHistory';
import { estimateClimate } from '../../src/domain/frost/estimateClimate';
import { createBundledClimateSource } from '../../src/services/bundled/climate/bundledClimateSource';
import { createGazetteer } from '../../src/services/bundled/gazetteer';
import { readGazetteerTable } from '../gazetteer/tableFile';
import { runCommand } from '../support/runCommand';
import { compareDailySeries } from './dailySeriesCheck';
import { findMissedThresholds, getReportGroups, printErrorTable } from './errorReport';
import type { StationResult } from './stationErrors';
import { readStations, type Station } from './stations';
import { readClimateTable } from './tableFile';

const USAGE = 'Usage: npm run evaluate:climate -- STATIONS_CSV [--output FILE] [--daily DIRECTORY]';

async function estimateStations(stations: Station[]): Promise<StationResult[]> {
  const pendingTable = readClimateTable();
  const source = createBundledClimateSource(() => pendingTable, createGazetteer(readGazetteerTable));
  const results: StationResult[] = [];
  for (const station of stations) {
    const history = await source.getClimateHistory(station.lat, station.lon, CLIMATE_YEAR_COUNT);
    if (!history.isOk) {
      throw new Error(
        `getClimateHistory failed for station ${station.id} with errorCode ${history.errorCode}`,
      );
    }
    results.push({ station, estimate: estimateClimate(getHemisphere(station.lat), history.value) });
  }
  return results;
}

function writeEstimates(outputPath: string, results: StationResult[]): void {
  const rows = results.map(({ station, estimate }) => ({
    id: station.id,
    spring_median: estimate.lastSpringMedian,
    spring_safe: estimate.lastSpringSafe,
    autumn_median: estimate.firstAutumnMedian,
    autumn_safe: estimate.firstAutumnSafe,
    winter_min_c: estimate.winterMinC,
    heat_days: estimate.heatDays,
  }));
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, `${Papa.unparse(rows, { newline: '\n' })}\n`);
}

/** Returns one message per series on which the two calculations differ. */
function checkDailySeries(directory: string): string[] {
  const comparisons = compareDailySeries(directory);
  console.log('\nObserved daily series. Dates: spring median, spring safe, autumn median, autumn safe');
  console.table(comparisons);
  return comparisons
    .filter(({ estimator, reference }) => estimator !== reference)
    .map(
      ({ fileName, estimator, reference }) =>
        `${fileName}: estimator gives ${estimator}, expected ${reference}`,
    );
}

/** Resolves with true when every threshold is met. */
async function evaluateClimate(): Promise<boolean> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { output: { type: 'string' }, daily: { type: 'string' } },
  });
  const [stationsPath] = positionals;
  if (stationsPath === undefined) {
    throw new Error(USAGE);
  }
  const results = await estimateStations(readStations(stationsPath));
  if (values.output !== undefined) {
    writeEstimates(values.output, results);
  }
  const groups = getReportGroups(results);
  groups.forEach((group) => printErrorTable(...group));
  const failures = [
    ...groups.flatMap((group) => findMissedThresholds(...group)),
    ...(values.daily === undefined ? [] : checkDailySeries(values.daily)),
  ];
  failures.forEach((failure) => console.error(failure));
  return failures.length === 0;
}

void runCommand(evaluateClimate);
