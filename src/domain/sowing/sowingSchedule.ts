import { formatEpochDay, toEpochDay, type IsoDate } from '../dates/isoDate';
import type { GardenClimate } from '../frost/gardenClimate';
import { computeFrostPeriods, getFirstOutdoorDay, getSeasonEndDay } from './frostPeriods';
import type { OutdoorPeriod, OutdoorPeriods } from './outdoorPeriod';
import { computeOverwinteredPeriods } from './overwinteredPeriods';
import { getSeasonCalendar, type SeasonCalendar } from './seasonCalendar';
import { computeHarvestStartDate, computeIndoorStartDate, countPossibleHarvestDays } from './sowingDates';
import type { SowingSchedule, SowingTraits, SowingWindow } from './sowingWindow';
import { computeTemperaturePeriods } from './temperaturePeriods';

function computePeriods(
  climate: GardenClimate,
  calendar: SeasonCalendar,
  traits: SowingTraits,
): OutdoorPeriods {
  if (climate.frostPattern === 'yearRound' && traits.frostTender) {
    return 'frostEveryMonth';
  }
  if (traits.lifecycle === 'overwintered') {
    return computeOverwinteredPeriods(climate, calendar);
  }
  return calendar.basis === 'frost'
    ? computeFrostPeriods(calendar, traits)
    : computeTemperaturePeriods(calendar, traits);
}

function buildWindow(climate: GardenClimate, traits: SowingTraits, period: OutdoorPeriod): SowingWindow {
  const outdoorDate = formatEpochDay(period.startDay);
  const lastSafeSowDate = formatEpochDay(period.endDay);
  const harvestLimitDay =
    period.harvestLimitDay ??
    toEpochDay(computeHarvestStartDate(climate, traits, lastSafeSowDate)) + traits.harvestWindowDays;
  return {
    outdoorDate,
    lastSafeSowDate,
    indoorStartDate: computeIndoorStartDate(traits, outdoorDate),
    lastIndoorStartDate: computeIndoorStartDate(traits, lastSafeSowDate),
    harvestStartDate: computeHarvestStartDate(climate, traits, outdoorDate),
    harvestLimitDate: formatEpochDay(harvestLimitDay),
    isMarginal: period.isMarginal,
    needsFrostCover: period.needsFrostCover,
  };
}

function computePartialHarvest(
  calendar: SeasonCalendar,
  traits: SowingTraits,
): SowingSchedule['partialHarvest'] {
  const { basis, frostDays } = calendar;
  if (basis !== 'frost' || !frostDays || traits.lifecycle !== 'annual') {
    return null;
  }
  const outdoorDate = formatEpochDay(getFirstOutdoorDay(frostDays, traits));
  const harvestLimitDate = formatEpochDay(getSeasonEndDay(calendar, frostDays, traits));
  const dayCount = countPossibleHarvestDays(traits, outdoorDate, harvestLimitDate);
  return dayCount > 0 ? { outdoorDate, dayCount, harvestLimitDate } : null;
}

function findWarmNightsDate(calendar: SeasonCalendar, traits: SowingTraits): IsoDate | null {
  const { basis, frostDays, warmNightsDay } = calendar;
  const isRelevant = basis === 'frost' && traits.frostTender && traits.temperatureClass === 'warm';
  return isRelevant && frostDays && warmNightsDay !== null && warmNightsDay > frostDays.springSafe
    ? formatEpochDay(warmNightsDay)
    : null;
}

/** Returns the windows whose outdoor date opens in `season`. A window may end in the next season. */
export function computeSowingSchedule(
  climate: GardenClimate,
  traits: SowingTraits,
  season: number,
): SowingSchedule {
  const calendar = getSeasonCalendar(climate, season);
  const periods = computePeriods(climate, calendar, traits);
  const hasWindows = typeof periods !== 'string';
  const partialHarvest = periods === 'seasonTooShort' ? computePartialHarvest(calendar, traits) : null;
  return {
    basis: calendar.basis,
    windows: hasWindows ? periods.map((period) => buildWindow(climate, traits, period)) : [],
    noWindowReason: hasWindows ? null : periods,
    partialHarvest,
    warmNightsDate: hasWindows || partialHarvest ? findWarmNightsDate(calendar, traits) : null,
  };
}
