import { mean, median, sum } from 'simple-statistics';
import type { Hemisphere } from '../dates/season';
import type { ClimateSummary, FrostPattern } from '../records/garden';
import { roundToDecimals } from '../units/measures';
import type { ClimateHistory } from './climateHistory';
import { computeFrostRange, type FrostRange } from './frostRange';
import {
  countSeasonDays,
  FROST_YEAR_DAY_COUNT,
  getMonthSpans,
  LAST_DAY_OFFSET,
  toMonthDay,
  type MonthSpan,
} from './frostYear';

const FROST_C = 0;
/** Where any month can bring frost, hardy crops are dated from this temperature. */
export const HARD_FROST_C = -4;
/** Frost is rare when the season between the median dates is longer than this. */
export const MAX_REGULAR_SEASON_DAYS = 300;

const MIN_REGULAR_FROST_YEAR_SHARE = 24 / 30;
const MIN_YEAR_ROUND_FROST_YEAR_SHARE = 6 / 30;

export type ClimateEstimate = Omit<ClimateSummary, 'id' | 'gardenId'>;

type DailyMinima = ArrayLike<number>;

interface FrostSpan {
  firstOffset: number;
  lastOffset: number;
}

interface MonthMinima {
  lowestC: number;
  meanC: number;
}

interface FrostSeason {
  spring: FrostRange;
  autumn: FrostRange;
  dayCount: number;
}

/** A year without frost ranks as the latest autumn and the earliest spring. */
const FROST_FREE_SPAN: FrostSpan = { firstOffset: FROST_YEAR_DAY_COUNT, lastOffset: -1 };

function isFrostAt(dailyMinC: DailyMinima, dayOffset: number, thresholdC: number): boolean {
  return (dailyMinC[dayOffset] ?? Infinity) <= thresholdC;
}

function findFrostSpan(dailyMinC: DailyMinima, thresholdC: number): FrostSpan {
  let firstOffset = 0;
  while (firstOffset < FROST_YEAR_DAY_COUNT && !isFrostAt(dailyMinC, firstOffset, thresholdC)) {
    firstOffset++;
  }
  if (firstOffset === FROST_YEAR_DAY_COUNT) {
    return FROST_FREE_SPAN;
  }
  let lastOffset = LAST_DAY_OFFSET;
  while (!isFrostAt(dailyMinC, lastOffset, thresholdC)) {
    lastOffset--;
  }
  return { firstOffset, lastOffset };
}

function summarizeMonth(dailyMinC: DailyMinima, { startOffset, endOffset }: MonthSpan): MonthMinima {
  let lowestC = Infinity;
  let totalC = 0;
  for (let dayOffset = startOffset; dayOffset < endOffset; dayOffset++) {
    const minC = dailyMinC[dayOffset] ?? NaN;
    totalC += minC;
    if (minC < lowestC) {
      lowestC = minC;
    }
  }
  return { lowestC, meanC: totalC / (endOffset - startOffset) };
}

function computeShare<Item>(items: Item[], isCounted: (item: Item) => boolean): number {
  return items.filter(isCounted).length / items.length;
}

function hasFrost(span: FrostSpan): boolean {
  return span !== FROST_FREE_SPAN;
}

/** Returns null when frost is too rare to date. */
function computeFrostSeason(spans: FrostSpan[]): FrostSeason | null {
  if (computeShare(spans, hasFrost) < MIN_REGULAR_FROST_YEAR_SHARE) {
    return null;
  }
  const spring = computeFrostRange(
    'spring',
    spans.map((span) => span.lastOffset),
  );
  const autumn = computeFrostRange(
    'autumn',
    spans.map((span) => span.firstOffset),
  );
  const dayCount = countSeasonDays(spring.median, autumn.median);
  return dayCount > MAX_REGULAR_SEASON_DAYS ? null : { spring, autumn, dayCount };
}

function getFrostPattern(isYearRound: boolean, season: FrostSeason | null): FrostPattern {
  if (isYearRound) {
    return 'yearRound';
  }
  return season ? 'regular' : 'rare';
}

function roundToTenth(value: number): number {
  return roundToDecimals(value, 1);
}

export function estimateClimate(hemisphere: Hemisphere, history: ClimateHistory): ClimateEstimate {
  const years = history.dailyMinC;
  const months = getMonthSpans(hemisphere).map((span) => years.map((year) => summarizeMonth(year, span)));
  const annualLowestC = years.map((_, yearIndex) =>
    Math.min(...months.map((monthByYear) => monthByYear[yearIndex]?.lowestC ?? Infinity)),
  );
  const isYearRound = months.every(
    (monthByYear) =>
      computeShare(monthByYear, (month) => month.lowestC <= FROST_C) >= MIN_YEAR_ROUND_FROST_YEAR_SHARE,
  );

  const spans = years.map((year) => findFrostSpan(year, FROST_C));
  const season = computeFrostSeason(
    isYearRound ? years.map((year) => findFrostSpan(year, HARD_FROST_C)) : spans,
  );
  const hasAnyFrost = spans.some(hasFrost);
  const earliestOffset = Math.min(...spans.map((span) => span.firstOffset));
  const latestOffset = Math.max(...spans.map((span) => span.lastOffset));

  return {
    frostPattern: getFrostPattern(isYearRound, season),
    winterMinC: roundToTenth(median(annualLowestC)),
    heatDays: Math.round(sum(history.monthlyHeatDays)),
    lastSpringMedian: season && toMonthDay(hemisphere, season.spring.median),
    lastSpringSafe: season && toMonthDay(hemisphere, season.spring.safe),
    firstAutumnMedian: season && toMonthDay(hemisphere, season.autumn.median),
    firstAutumnSafe: season && toMonthDay(hemisphere, season.autumn.safe),
    seasonDays: season && season.dayCount,
    earliestFrost: hasAnyFrost ? toMonthDay(hemisphere, earliestOffset) : null,
    latestFrost: hasAnyFrost ? toMonthDay(hemisphere, latestOffset) : null,
    monthlyMeanC: history.monthlyMeanC.map(roundToTenth),
    monthlyMeanMinC: months.map((monthByYear) => roundToTenth(mean(monthByYear.map((month) => month.meanC)))),
    monthlyHeatDays: history.monthlyHeatDays.map(roundToTenth),
    yearsUsed: years.length,
  };
}
