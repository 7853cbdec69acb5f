import { daysInWeek } from 'date-fns/constants';
import {
  addDays,
  countDaysBetween,
  formatEpochDay,
  getEarlierDate,
  subtractDays,
  toEpochDay,
  type IsoDate,
} from '../dates/isoDate';
import { getSeasonOfDate } from '../dates/season';
import type { GardenClimate } from '../frost/gardenClimate';
import { clampValue } from '../units/measures';
import { AUTUMN_SLOWDOWN_DAYS, countLateSowingDays } from './lastSafeSow';
import { computeOverwinteredHarvestDay } from './overwinteredPeriods';
import { computePerennialHarvestDay } from './perennialHarvest';
import { getSeasonCalendar } from './seasonCalendar';
import type { SowingTraits, SowingWindow } from './sowingWindow';

/** Returns the days from an indoor start to the outdoor date: 0 for a crop that goes straight into the bed. */
export function countIndoorDays({ weeksIndoors, germDays }: SowingTraits): number {
  return weeksIndoors === 0 ? 0 : weeksIndoors * daysInWeek + germDays;
}

export function computeIndoorStartDate(traits: SowingTraits, outdoorDate: IsoDate): IsoDate | null {
  return traits.weeksIndoors === 0 ? null : subtractDays(outdoorDate, countIndoorDays(traits));
}

export function computeHarvestStartDate(
  climate: GardenClimate,
  traits: SowingTraits,
  outdoorDate: IsoDate,
): IsoDate {
  if (traits.lifecycle === 'annual') {
    return addDays(outdoorDate, traits.dtm);
  }
  const calendar = getSeasonCalendar(climate, getSeasonOfDate(climate.hemisphere, outdoorDate));
  const computeHarvestDay =
    traits.lifecycle === 'overwintered' ? computeOverwinteredHarvestDay : computePerennialHarvestDay;
  return formatEpochDay(computeHarvestDay(calendar, traits, toEpochDay(outdoorDate)));
}

/**
 * Returns the days of harvest left to an annual that goes outside on `outdoorDate`, from 0 to
 * `harvestWindowDays`. `harvestLimitDate` is that of its window, or of the schedule's `partialHarvest`.
 */
export function countPossibleHarvestDays(
  traits: SowingTraits,
  outdoorDate: IsoDate,
  harvestLimitDate: IsoDate,
): number {
  const dayCount = countDaysBetween(outdoorDate, harvestLimitDate) - traits.dtm - AUTUMN_SLOWDOWN_DAYS;
  return clampValue(dayCount, 0, traits.harvestWindowDays);
}

/** Returns the end of the harvest of a planting that goes outside on the last day of `window`. */
export function computeLastHarvestDate(traits: SowingTraits, window: SowingWindow): IsoDate {
  if (traits.lifecycle !== 'annual') {
    return window.harvestLimitDate;
  }
  const lastHarvestDate = addDays(window.lastSafeSowDate, countLateSowingDays(traits));
  return getEarlierDate(lastHarvestDate, window.harvestLimitDate);
}
