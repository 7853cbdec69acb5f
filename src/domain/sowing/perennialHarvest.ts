import type { EpochDay } from '../dates/isoDate';
import type { DayRange } from './dayRange';
import { countDaysAfterAnchor } from './overwinteredPeriods';
import type { SeasonCalendar } from './seasonCalendar';
import type { SowingTraits } from './sowingWindow';

/** Null where the crop can be picked on any day. */
function listHarvestRanges(calendar: SeasonCalendar, traits: SowingTraits): DayRange[] | null {
  const { ripeningDays, harvestWindowDays } = traits;
  if (ripeningDays === undefined) {
    return calendar.basis === 'frost' ? calendar.frostFreeRanges : null;
  }
  return calendar.winterAnchorDays.map((anchorDay) => {
    const startDay = anchorDay + countDaysAfterAnchor(calendar, ripeningDays);
    return { startDay, endDay: startDay + harvestWindowDays };
  });
}

/** Returns the first day of a harvest season that is at least `dtm` days after `outdoorDay`. */
export function computePerennialHarvestDay(
  calendar: SeasonCalendar,
  traits: SowingTraits,
  outdoorDay: EpochDay,
): EpochDay {
  const maturityDay = outdoorDay + traits.dtm;
  const harvestRange = listHarvestRanges(calendar, traits)?.find(({ endDay }) => endDay >= maturityDay);
  return Math.max(maturityDay, harvestRange?.startDay ?? maturityDay);
}
