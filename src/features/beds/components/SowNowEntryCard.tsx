import { memo } from 'react';
import type { IsoDate } from '../../../domain/dates/isoDate';
import { rankBedsForCrop, type CropFit, type SowingContext } from '../../../domain/sowing/cropOutlook';
import type { SowNowEntry } from '../../../domain/sowing/sowNow';
import { i18n } from '../../../i18n/i18n';
import { formatShortDay } from '../../../shared/format/dateText';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { AppText } from '../../../shared/ui/AppText';
import { METHOD_ACCENTS } from '../windowDates';
import { CropCard } from './CropCard';

const MAX_NAMED_BED_COUNT = 2;

function formatTiming(entry: SowNowEntry, today: IsoDate): string {
  const method = i18n.t(`sowing:methods.${entry.method}`);
  if (entry.isAllYear) {
    return i18n.t('sowing:sowNow.allYear', { method });
  }
  return entry.startDate > today
    ? i18n.t('sowing:sowNow.from', { method, date: formatShortDay(entry.startDate) })
    : i18n.t('sowing:sowNow.until', { method, date: formatShortDay(entry.endDate) });
}

function formatBedNames(fits: readonly CropFit[], gardenBedCount: number): string {
  if (gardenBedCount > 1 && fits.length === gardenBedCount) {
    return i18n.t('sowing:sowNow.everyBed');
  }
  const names = fits
    .slice(0, MAX_NAMED_BED_COUNT)
    .map((fit) => fit.bed.name)
    .join(', ');
  const count = fits.length - MAX_NAMED_BED_COUNT;
  return count > 0 ? i18n.t('sowing:sowNow.moreBeds', { names, count }) : names;
}

interface SowNowEntryCardProps {
  context: SowingContext;
  entry: SowNowEntry;
}

/** Names the beds with the best verdict, and leads to the first of them. */
export const SowNowEntryCard = memo(function SowNowEntryCard({ context, entry }: SowNowEntryCardProps) {
  const today = useAppState((state) => state.today);
  const beds = useAppState((state) => state.records.beds);
  const fits = rankBedsForCrop(context, entry.crop, beds, entry.windowIndex);
  const bestFit = fits.at(0);
  if (!bestFit) {
    return null;
  }
  const bedNames = formatBedNames(
    fits.filter((fit) => fit.verdict === bestFit.verdict),
    beds.length,
  );
  const bedText =
    bestFit.verdict === 'suited' ? bedNames : i18n.t('sowing:sowNow.marginalBeds', { beds: bedNames });
  const timing = formatTiming(entry, today);
  const accent = METHOD_ACCENTS[entry.method];
  return (
    <CropCard
      fit={bestFit}
      accent={accent}
      spokenSummary={`${timing}, ${bedText}`}
      summary={
        <>
          <AppText variant="label" tone={accent}>
            {timing}
          </AppText>
          <AppText variant="caption" tone="secondary" numberOfLines={2}>
            {bedText}
          </AppText>
        </>
      }
    />
  );
});
