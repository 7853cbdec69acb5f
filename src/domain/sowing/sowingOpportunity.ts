import { getLaterDate, type IsoDate } from '../dates/isoDate';
import type { DateRange } from '../dates/season';
import type { SeasonWindow } from './upcomingWindow';
import type { SowingTraits } from './sowingWindow';

/** `plantOut` means plants, crowns or bulbs: bought, or raised earlier. */
export type SowingMethod = 'startIndoors' | 'sowOutside' | 'plantOut';

/** The dates on which a crop can be started by one method. */
export interface SowingOpportunity extends DateRange {
  method: SowingMethod;
  season: number;
}

export function getOutdoorMethod({ lifecycle, weeksIndoors }: SowingTraits): SowingMethod {
  return lifecycle === 'annual' && weeksIndoors === 0 ? 'sowOutside' : 'plantOut';
}

function listOpportunities(traits: SowingTraits, { season, window }: SeasonWindow): SowingOpportunity[] {
  const { indoorStartDate, lastIndoorStartDate, outdoorDate, lastSafeSowDate } = window;
  const outdoor = {
    method: getOutdoorMethod(traits),
    season,
    startDate: outdoorDate,
    endDate: lastSafeSowDate,
  };
  return indoorStartDate && lastIndoorStartDate
    ? [{ method: 'startIndoors', season, startDate: indoorStartDate, endDate: lastIndoorStartDate }, outdoor]
    : [outdoor];
}

/** Returns the way to start the crop soonest from `today`. Of two open ways, seed comes before plants. */
export function findNextOpportunity(
  traits: SowingTraits,
  windows: readonly SeasonWindow[],
  today: IsoDate,
): SowingOpportunity | null {
  let next: SowingOpportunity | null = null;
  for (const opportunity of windows.flatMap((window) => listOpportunities(traits, window))) {
    const isSooner =
      !next || getLaterDate(opportunity.startDate, today) < getLaterDate(next.startDate, today);
    if (opportunity.endDate >= today && isSooner) {
      next = opportunity;
    }
  }
  return next;
}
