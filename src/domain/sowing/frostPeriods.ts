import type { FrostDates } from '../frost/gardenClimate';
import type { EpochDay } from './dayRange';
import { countLateSowingDays } from './lastSafeSow';
import { ESTABLISHMENT_DAYS, type OutdoorPeriods } from './outdoorPeriod';
import type { SowingTraits } from './sowingWindow';

export function getFirstOutdoorDay(frostDays: FrostDates<EpochDay>, traits: SowingTraits): EpochDay {
  return traits.frostTender ? frostDays.springSafe : frostDays.springMedian;
}

/** Applies to annuals and perennials. */
export function computeFrostPeriods(frostDays: FrostDates<EpochDay>, traits: SowingTraits): OutdoorPeriods {
  const isPerennial = traits.lifecycle === 'perennial';
  const startDay = getFirstOutdoorDay(frostDays, traits);
  const endDay = frostDays.autumnMedian - (isPerennial ? ESTABLISHMENT_DAYS : countLateSowingDays(traits));
  if (endDay < startDay) {
    return 'seasonTooShort';
  }
  return [
    { startDay, endDay, harvestLimitDay: isPerennial ? null : frostDays.autumnMedian, isMarginal: false },
  ];
}
