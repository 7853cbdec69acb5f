import { countDaysBetween, type IsoDate } from '../../domain/dates/isoDate';
import type { Crop } from '../../domain/records/crop';
import { getOutdoorMethod, isGrownFromSeed, type SowingMethod } from '../../domain/sowing/sowingOpportunity';
import { getSowingTraits } from '../../domain/sowing/sowingTraits';
import type { SowingWindow } from '../../domain/sowing/sowingWindow';
import { i18n } from '../../i18n/i18n';
import { formatDay } from '../../shared/format/dateText';
import { TASK_ACCENTS } from '../../shared/theme/accents';
import type { AccentName } from '../../shared/theme/colors';

export const METHOD_ACCENTS: Record<SowingMethod, AccentName> = {
  startIndoors: TASK_ACCENTS.startIndoors,
  sowOutside: TASK_ACCENTS.directSow,
  plantOut: TASK_ACCENTS.transplant,
};

export interface WindowDate {
  label: string;
  date: IsoDate;
  accent: AccentName;
}

function listDateIfSet(label: string, date: IsoDate | null, accent: AccentName): WindowDate[] {
  return date === null ? [] : [{ label, date, accent }];
}

/** The indoor start if there is one, the outdoor date and the last safe sow. */
export function listKeyDates(crop: Crop, window: SowingWindow): WindowDate[] {
  const method = getOutdoorMethod(getSowingTraits(crop));
  const lastLabel = i18n.t(isGrownFromSeed(crop) ? 'sowing:dates.lastSafeSow' : 'sowing:dates.lastPlanting');
  return [
    ...listDateIfSet(
      i18n.t('sowing:methods.startIndoors'),
      window.indoorStartDate,
      METHOD_ACCENTS.startIndoors,
    ),
    ...listDateIfSet(i18n.t(`sowing:methods.${method}`), window.outdoorDate, METHOD_ACCENTS[method]),
    ...listDateIfSet(lastLabel, window.lastSafeSowDate, TASK_ACCENTS.lastSow),
  ];
}

/** In date order. A perennial has no harvest date, because its first crop depends on the age of the plant. */
export function listAllDates(crop: Crop, window: SowingWindow): WindowDate[] {
  const harvestDate = crop.lifecycle === 'perennial' ? null : window.harvestStartDate;
  return [
    ...listKeyDates(crop, window),
    ...listDateIfSet(
      i18n.t('sowing:dates.lastIndoorStart'),
      window.lastIndoorStartDate,
      METHOD_ACCENTS.startIndoors,
    ),
    ...listDateIfSet(i18n.t('sowing:dates.harvestStart'), harvestDate, TASK_ACCENTS.harvestStart),
  ].sort((first, second) => countDaysBetween(second.date, first.date));
}

export function formatSpokenDates(dates: readonly WindowDate[]): string {
  return dates
    .map(({ label, date }) => i18n.t('sowing:dates.spoken', { label, date: formatDay(date) }))
    .join(', ');
}
