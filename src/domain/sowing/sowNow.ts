import { addDays, toEpochDay, type IsoDate } from '../dates/isoDate';
import type { Bed } from '../records/bed';
import { getOrCompute } from '../records/collections';
import type { Crop } from '../records/crop';
import type { SuitabilityVerdict } from './bedSuitability';
import { assessCropFit, getCropRequirements, getCropWindows, type SowingContext } from './cropOutlook';
import {
  findNextOpportunity,
  listOpportunities,
  listPartialHarvestOpportunities,
  type SowingOpportunity,
} from './sowingOpportunity';
import { getSowingTraits } from './sowingTraits';

const DAYS_AHEAD = 6;

export const SOW_NOW_FILTERS = ['all', 'indoors', 'outside'] as const;
export type SowNowFilter = (typeof SOW_NOW_FILTERS)[number];

export interface SowNowEntry extends SowingOpportunity {
  crop: Crop;
  /** The opportunity ends within the week. */
  isLastChance: boolean;
  /** No bed suits the crop in this window, but at least one is marginal. */
  isMarginal: boolean;
}

export interface SowNowPlan {
  /** The crops that can be started within the seven days from today: seasonal, all-year, then marginal. */
  open: SowNowEntry[];
  /** The others, soonest first. */
  upcoming: SowNowEntry[];
}

function listCropOpportunities({ climate, season }: SowingContext, crop: Crop): SowingOpportunity[] {
  const traits = getSowingTraits(crop);
  const windows = getCropWindows(climate, crop, season);
  if (windows.length > 0) {
    return listOpportunities(traits, windows);
  }
  return [season, season + 1].flatMap((listedSeason) =>
    listPartialHarvestOpportunities(traits, getCropRequirements(climate, crop, listedSeason).schedule),
  );
}

/** Keeps the order of `entries` within each part. */
function orderOpenEntries(entries: readonly SowNowEntry[]): SowNowEntry[] {
  const suitedEntries = entries.filter((entry) => !entry.isMarginal);
  return [
    ...suitedEntries.filter((entry) => !entry.isAllYear),
    ...suitedEntries.filter((entry) => entry.isAllYear),
    ...entries.filter((entry) => entry.isMarginal),
  ];
}

function findBestVerdict(
  context: SowingContext,
  crop: Crop,
  beds: readonly Bed[],
  windowIndex: number,
): SuitabilityVerdict {
  const hasVerdict = (verdict: SuitabilityVerdict) =>
    beds.some((bed) => assessCropFit(context, crop, bed, windowIndex).verdict === verdict);
  if (hasVerdict('suited')) {
    return 'suited';
  }
  return hasVerdict('marginal') ? 'marginal' : 'unsuited';
}

/** Leaves out a window in which the crop is unsuited to every bed. */
export function buildSowNowPlan(
  context: SowingContext,
  crops: readonly Crop[],
  beds: readonly Bed[],
  today: IsoDate,
  filter: SowNowFilter = 'all',
): SowNowPlan {
  const weekEndDate = addDays(today, DAYS_AHEAD);
  const entries = crops.flatMap((crop): SowNowEntry[] => {
    const verdicts = new Map<number, SuitabilityVerdict>();
    const getVerdict = ({ windowIndex }: SowingOpportunity) =>
      getOrCompute(verdicts, windowIndex, () => findBestVerdict(context, crop, beds, windowIndex));
    const opportunities = listCropOpportunities(context, crop)
      .filter(({ method }) => filter === 'all' || (method === 'startIndoors') === (filter === 'indoors'))
      .filter((opportunity) => getVerdict(opportunity) !== 'unsuited');
    const opportunity = findNextOpportunity(opportunities, today);
    if (!opportunity) {
      return [];
    }
    const isLastChance = !opportunity.isAllYear && opportunity.endDate <= weekEndDate;
    return [{ ...opportunity, crop, isLastChance, isMarginal: getVerdict(opportunity) === 'marginal' }];
  });
  return {
    open: orderOpenEntries(entries.filter((entry) => entry.startDate <= weekEndDate)),
    upcoming: entries
      .filter((entry) => entry.startDate > weekEndDate)
      .sort((first, second) => toEpochDay(first.startDate) - toEpochDay(second.startDate)),
  };
}
