export const CLIMATE_YEAR_COUNT = 30;
/** A heat day has a maximum above this temperature. */
export const HEAT_DAY_C = 30;

export interface ClimateHistory {
  /** One array of 365 daily minima per frost year, from 1 July in the north and 1 January in the south. */
  dailyMinC: ArrayLike<number>[];
  /** Days above 30 C. The monthly arrays start with January in both hemispheres. */
  monthlyHeatDays: number[];
  monthlyMeanC: number[];
}
