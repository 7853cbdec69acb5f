import { getLaterDate, type IsoDate } from '../dates/isoDate';
import type { DateRange } from '../dates/season';
import { countRangeDays, toEpochDay } from './dayRange';
import type { SowingTraits, SowingWindow } from './sowingWindow';
import type { SeasonWindow } from './upcomingWindow';

const COMMON_YEAR_DAYS = 365;

/** `plantOut` means plants, crowns or bulbs: bought, or raised earlier. */
export type SowingMethod = 'startIndoors' | 'sowOutside' | 'plantOut';

/** The dates on which a crop can be started by one method. */
export interface SowingOpportunity extends DateRange {
  method: SowingMethod;
  /** The climate allows it on any day, and the dates only mark the season. */
  isAllYear: boolean;
}

export function getOutdoorMethod({ lifecycle, weeksIndoors }: SowingTraits): SowingMethod {
  return lifecycle === 'annual' && weeksIndoors === 0 ? 'sowOutside' : 'plantOut';
}

export function isOpenAllYear({ outdoorDate, lastSafeSowDate }: SowingWindow): boolean {
  return (
    countRangeDays({ startDay: toEpochDay(outdoorDate), endDay: toEpochDay(lastSafeSowDate) }) >=
    COMMON_YEAR_DAYS
  );
}

function listWindowOpportunities(traits: SowingTraits, { window }: SeasonWindow): SowingOpportunity[] {
  const { indoorStartDate, lastIndoorStartDate, outdoorDate, lastSafeSowDate } = window;
  const isAllYear = isOpenAllYear(window);
  const outdoor = {
    method: getOutdoorMethod(traits),
    isAllYear,
    startDate: outdoorDate,
    endDate: lastSafeSowDate,
  };
  return indoorStartDate && lastIndoorStartDate
    ? [
        { method: 'startIndoors', isAllYear, startDate: indoorStartDate, endDate: lastIndoorStartDate },
        outdoor,
      ]
    : [outdoor];
}

/** A window's indoor start comes before its outdoor dates. */
export function listOpportunities(
  traits: SowingTraits,
  windows: readonly SeasonWindow[],
): SowingOpportunity[] {
  return windows.flatMap((window) => listWindowOpportunities(traits, window));
}

/** Returns the opportunity that can be taken soonest from `today`; of two that are open, the first. */
export function findNextOpportunity(
  opportunities: readonly SowingOpportunity[],
  today: IsoDate,
): SowingOpportunity | null {
  let next: SowingOpportunity | null = null;
  for (const opportunity of opportunities) {
    const isSooner =
      !next || getLaterDate(opportunity.startDate, today) < getLaterDate(next.startDate, today);
    if (opportunity.endDate >= today && isSooner) {
      next = opportunity;
    }
  }
  return next;
}
