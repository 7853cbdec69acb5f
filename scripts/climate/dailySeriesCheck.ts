import { readdirSync } from 'node:fs';
import path from 'node:path';
import { millisecondsInDay } from 'date-fns/constants';
import { mean, median, quantile } from 'simple-statistics';
import { z } from 'zod';
import type { Hemisphere } from '../../src/domain/dates/season';
import { estimateClimate } from '../../src/domain/frost/estimateClimate';
import { groupBy } from '../../src/domain/records/collections';
import { allowBlank, numberColumn, readCsvRows } from '../support/csvRows';

// The reference calculation below works on calendar dates and shares no code with src/domain/frost.

const DAYS_PER_YEAR = 365;
/** A winter is used when at least 90% of its nights have a reading. */
const MIN_READING_COUNT = 329;
const MIN_FROST_WINTER_SHARE = 0.8;

const seriesRowSchema = z.object({
  date: z.iso.date('Expected YYYY-MM-DD'),
  tmin_c: allowBlank(numberColumn),
});

interface Reading {
  date: string;
  minC: number;
}

function readSeries(csvPath: string): Reading[] {
  return readCsvRows(csvPath, seriesRowSchema).flatMap(({ date, tmin_c: minC }) =>
    minC === null || date.endsWith('02-29') ? [] : [{ date, minC }],
  );
}

/** The files carry no coordinates, so the colder of January and July decides. */
function inferHemisphere(readings: Reading[]): Hemisphere {
  const getMeanC = (month: string) =>
    mean(readings.filter(({ date }) => date.slice(5, 7) === month).map(({ minC }) => minC));
  return getMeanC('01') < getMeanC('07') ? 'north' : 'south';
}

/** Moves `date` into the winter of 2001 (south) or 2001-02 (north), so that all winters share one time axis. */
function toCommonTimeMs(hemisphere: Hemisphere, date: string): number {
  const year = hemisphere === 'north' && date.slice(5) < '07-01' ? 2002 : 2001;
  return Date.parse(`${year}-${date.slice(5)}`);
}

function splitWinters(hemisphere: Hemisphere, readings: Reading[]): Reading[][] {
  const getWinterYear = ({ date }: Reading) =>
    Number(date.slice(0, 4)) - new Date(toCommonTimeMs(hemisphere, date)).getUTCFullYear();
  return [...groupBy(readings, getWinterYear).values()].filter(
    (winter) => winter.length >= MIN_READING_COUNT,
  );
}

function computeReferenceDates(hemisphere: Hemisphere, winters: Reading[][]): string {
  const frostTimesMs = winters.map((winter) =>
    winter.filter(({ minC }) => minC <= 0).map(({ date }) => toCommonTimeMs(hemisphere, date)),
  );
  if (frostTimesMs.filter((timesMs) => timesMs.length > 0).length < MIN_FROST_WINTER_SHARE * winters.length) {
    return 'rare';
  }
  const lastTimesMs = frostTimesMs.map((timesMs) => timesMs.at(-1) ?? Date.UTC(2000, 0));
  const firstTimesMs = frostTimesMs.map((timesMs) => timesMs.at(0) ?? Date.UTC(2003, 0));
  return [median(lastTimesMs), quantile(lastTimesMs, 0.9), median(firstTimesMs), quantile(firstTimesMs, 0.1)]
    .map((timeMs) =>
      new Date(Math.round(timeMs / millisecondsInDay) * millisecondsInDay).toISOString().slice(5, 10),
    )
    .join(' ');
}

function computeEstimatorDates(hemisphere: Hemisphere, winters: Reading[][]): string {
  const startTimeMs = toCommonTimeMs(hemisphere, hemisphere === 'north' ? '2001-07-01' : '2001-01-01');
  const dailyMinC = winters.map((winter) => {
    const minima = new Float64Array(DAYS_PER_YEAR).fill(NaN);
    for (const { date, minC } of winter) {
      minima[(toCommonTimeMs(hemisphere, date) - startTimeMs) / millisecondsInDay] = minC;
    }
    return minima;
  });
  const estimate = estimateClimate(hemisphere, { dailyMinC, monthlyHeatDays: [], monthlyMeanC: [] });
  return estimate.frostPattern === 'regular'
    ? [
        estimate.lastSpringMedian,
        estimate.lastSpringSafe,
        estimate.firstAutumnMedian,
        estimate.firstAutumnSafe,
      ].join(' ')
    : estimate.frostPattern;
}

/** Compares the estimator with the reference for each `date,tmin_c` file in `directory`. */
export function compareDailySeries(directory: string) {
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.csv'));
  if (fileNames.length === 0) {
    throw new Error(`${directory} contains no .csv file`);
  }
  return fileNames.map((fileName) => {
    const readings = readSeries(path.join(directory, fileName));
    const hemisphere = inferHemisphere(readings);
    const winters = splitWinters(hemisphere, readings);
    return {
      fileName,
      winterCount: winters.length,
      estimator: computeEstimatorDates(hemisphere, winters),
      reference: computeReferenceDates(hemisphere, winters),
    };
  });
}
