import { addDays, type IsoDate } from '../dates/isoDate';
import type { Bed } from '../records/bed';
import type { Crop } from '../records/crop';
import { assessCropFit, getCropWindows, type SowingContext } from './cropOutlook';
import { toEpochDay } from './dayRange';
import { findNextOpportunity, listOpportunities, type SowingOpportunity } from './sowingOpportunity';
import { getSowingTraits } from './sowingTraits';

const DAYS_AHEAD = 6;

export const SOW_NOW_FILTERS = ['all', 'indoors', 'outside'] as const;
export type SowNowFilter = (typeof SOW_NOW_FILTERS)[number];

export interface SowNowEntry extends SowingOpportunity {
  crop: Crop;
  /** The opportunity ends within the week. */
  isLastChance: boolean;
}

export interface SowNowPlan {
  /** The crops that can be started within the seven days from today, in the order of `crops`. */
  open: SowNowEntry[];
  /** The others, soonest first. */
  upcoming: SowNowEntry[];
}

/** Leaves out a crop that is unsuited to every bed. */
export function buildSowNowPlan(
  context: SowingContext,
  crops: readonly Crop[],
  beds: readonly Bed[],
  today: IsoDate,
  filter: SowNowFilter = 'all',
): SowNowPlan {
  const weekEndDate = addDays(today, DAYS_AHEAD);
  const entries = crops.flatMap((crop): SowNowEntry[] => {
    if (beds.every((bed) => assessCropFit(context, crop, bed).verdict === 'unsuited')) {
      return [];
    }
    const windows = getCropWindows(context.climate, crop, context.season);
    const opportunities = listOpportunities(getSowingTraits(crop), windows).filter(
      ({ method }) => filter === 'all' || (method === 'startIndoors') === (filter === 'indoors'),
    );
    const opportunity = findNextOpportunity(opportunities, today);
    if (!opportunity) {
      return [];
    }
    return [
      { ...opportunity, crop, isLastChance: !opportunity.isAllYear && opportunity.endDate <= weekEndDate },
    ];
  });
  return {
    open: entries.filter((entry) => entry.startDate <= weekEndDate),
    upcoming: entries
      .filter((entry) => entry.startDate > weekEndDate)
      .sort((first, second) => toEpochDay(first.startDate) - toEpochDay(second.startDate)),
  };
}
