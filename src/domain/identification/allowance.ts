import { addDays, getMonthBounds, getYearMonth, type IsoDate } from '../dates/isoDate';
import type { Settings } from '../settings/settings';

export const FREE_IDENTIFICATIONS_PER_MONTH = 10;

type IdentificationUsage = Pick<Settings, 'idMonth' | 'idCount'>;
type AllowanceSettings = IdentificationUsage & Pick<Settings, 'isPro'>;

function getUsedCount({ idMonth, idCount }: IdentificationUsage, today: IsoDate): number {
  return idMonth === getYearMonth(today) ? idCount : 0;
}

/** Returns null on the paid tier, which has no limit. */
export function getRemainingCount(settings: AllowanceSettings, today: IsoDate): number | null {
  return settings.isPro ? null : Math.max(0, FREE_IDENTIFICATIONS_PER_MONTH - getUsedCount(settings, today));
}

/** Paid identifications are not counted, so a gardener whose subscription ends keeps the free ones. */
export function countIdentification(settings: AllowanceSettings, today: IsoDate): IdentificationUsage {
  return { idMonth: getYearMonth(today), idCount: getUsedCount(settings, today) + (settings.isPro ? 0 : 1) };
}

export function getAllowanceResetDate(today: IsoDate): IsoDate {
  return addDays(getMonthBounds(today).endDate, 1);
}
