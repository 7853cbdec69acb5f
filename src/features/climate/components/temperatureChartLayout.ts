import { monthsInYear } from 'date-fns/constants';
import type { MonthDay } from '../../../domain/dates/isoDate';
import type { Hemisphere } from '../../../domain/dates/season';
import { FROST_YEAR_DAY_COUNT, toDayOffset } from '../../../domain/frost/frostYear';
import type { GardenClimate } from '../../../domain/frost/gardenClimate';

export const PLOT_HEIGHT = 170;
/** Space above and below the lines for their figures. */
const PLOT_PADDING = 28;
/** Keeps an even tropical year flat instead of stretching it to the full height. */
const MIN_SCALE_RANGE_C = 14;

/** The axis runs from midwinter to midwinter, so summer is in the middle in both hemispheres. */
const AXIS_START: Record<Hemisphere, { monthIndex: number; monthDay: MonthDay }> = {
  north: { monthIndex: 0, monthDay: '01-01' },
  south: { monthIndex: 6, monthDay: '07-01' },
};

export interface MonthPoint {
  monthIndex: number;
  meanC: number;
  nightC: number;
  x: number;
  meanY: number;
  nightY: number;
}

export interface Band {
  x: number;
  width: number;
}

export function computeMonthPoints(climate: GardenClimate, width: number): MonthPoint[] {
  const maxC = Math.max(...climate.monthlyMeanC);
  const minC = Math.min(...climate.monthlyMeanMinC);
  const pixelsPerC = (PLOT_HEIGHT - 2 * PLOT_PADDING) / Math.max(maxC - minC, MIN_SCALE_RANGE_C);
  const toY = (celsius: number) => PLOT_HEIGHT / 2 - (celsius - (maxC + minC) / 2) * pixelsPerC;
  const firstMonthIndex = AXIS_START[climate.hemisphere].monthIndex;

  return Array.from({ length: monthsInYear }, (_, columnIndex) => {
    const monthIndex = (firstMonthIndex + columnIndex) % monthsInYear;
    const meanC = climate.monthlyMeanC[monthIndex];
    const nightC = climate.monthlyMeanMinC[monthIndex];
    return {
      monthIndex,
      meanC,
      nightC,
      x: ((columnIndex + 0.5) * width) / monthsInYear,
      meanY: toY(meanC),
      nightY: toY(nightC),
    };
  });
}

function getFrostPeriod({ frostPattern, frostDates, frostPeriod }: GardenClimate) {
  return frostPattern === 'regular' && frostDates
    ? { start: frostDates.autumnMedian, end: frostDates.springMedian }
    : frostPeriod;
}

/** Returns the winter that opens the axis and the one that closes it. Both may extend past the plot. */
export function computeFrostBands(climate: GardenClimate, width: number): Band[] {
  const period = getFrostPeriod(climate);
  if (period === null) {
    return [];
  }
  const dayWidth = width / FROST_YEAR_DAY_COUNT;
  const toX = (monthDay: MonthDay) => toDayOffset(climate.hemisphere, monthDay) * dayWidth;
  const x = toX(period.start) - toX(AXIS_START[climate.hemisphere].monthDay);
  const bandWidth = Math.max(toX(period.end) - toX(period.start), 0) + dayWidth;
  return [x, x + width].map((startX) => ({ x: startX, width: bandWidth }));
}
