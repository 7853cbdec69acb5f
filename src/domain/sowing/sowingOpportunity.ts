import { addDays, getLaterDate, type IsoDate } from '../dates/isoDate';
import type { DateRange } from '../dates/season';
import { countRangeDays, toDayRange } from './dayRange';
import { computeIndoorStartDate } from './sowingDates';
import type { SowingSchedule, SowingTraits, SowingWindow } from './sowingWindow';
import type { SeasonWindow } from './upcomingWindow';

const COMMON_YEAR_DAYS = 365;

/** `plantOut` means plants, crowns or bulbs: bought, or raised earlier. */
export type SowingMethod = 'startIndoors' | 'sowOutside' | 'plantOut';

/** The dates on which a crop can be started by one method. */
export interface SowingOpportunity extends DateRange {
  method: SowingMethod;
  /** The climate allows it on any day, and the dates only mark the season. */
  isAllYear: boolean;
  /** The index of its window among those of one season. */
  windowIndex: number;
}

/** False for a crop that starts as cloves, sets, tubers, crowns or plants. */
export function isGrownFromSeed({ germDays }: Pick<SowingTraits, 'germDays'>): boolean {
  return germDays > 0;
}

export function getOutdoorMethod(traits: SowingTraits): SowingMethod {
  return isGrownFromSeed(traits) && traits.weeksIndoors === 0 ? 'sowOutside' : 'plantOut';
}

type OutdoorDates = Pick<SowingWindow, 'outdoorDate' | 'lastSafeSowDate'>;

export function isOpenAllYear({ outdoorDate, lastSafeSowDate }: OutdoorDates): boolean {
  return countRangeDays(toDayRange(outdoorDate, lastSafeSowDate)) >= COMMON_YEAR_DAYS;
}

function listWindowOpportunities(
  traits: SowingTraits,
  window: OutdoorDates,
  windowIndex: number,
): SowingOpportunity[] {
  const { outdoorDate, lastSafeSowDate } = window;
  const indoorStartDate = computeIndoorStartDate(traits, outdoorDate);
  const lastIndoorStartDate = computeIndoorStartDate(traits, lastSafeSowDate);
  const isAllYear = isOpenAllYear(window);
  const outdoor = {
    method: getOutdoorMethod(traits),
    isAllYear,
    windowIndex,
    startDate: outdoorDate,
    endDate: lastSafeSowDate,
  };
  return indoorStartDate && lastIndoorStartDate
    ? [
        { ...outdoor, method: 'startIndoors', startDate: indoorStartDate, endDate: lastIndoorStartDate },
        outdoor,
      ]
    : [outdoor];
}

/** A window's indoor start comes before its outdoor dates. */
export function listOpportunities(
  traits: SowingTraits,
  windows: readonly SeasonWindow[],
): SowingOpportunity[] {
  const opportunities = windows.flatMap(({ window, schedule }) =>
    listWindowOpportunities(traits, window, schedule.windows.indexOf(window)),
  );
  // All-year windows adjoin, so the next one's indoor start also precedes this one's outdoor dates.
  return opportunities.at(0)?.isAllYear
    ? opportunities.sort(
        (first, second) => Number(second.method === 'startIndoors') - Number(first.method === 'startIndoors'),
      )
    : opportunities;
}

/** The outdoor dates run to the last one that leaves a day of harvest. */
export function listPartialHarvestOpportunities(
  traits: SowingTraits,
  { partialHarvest }: SowingSchedule,
): SowingOpportunity[] {
  if (!partialHarvest) {
    return [];
  }
  const { outdoorDate, dayCount } = partialHarvest;
  const lastSafeSowDate = addDays(outdoorDate, dayCount - 1);
  return listWindowOpportunities(traits, { outdoorDate, lastSafeSowDate }, 0);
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
