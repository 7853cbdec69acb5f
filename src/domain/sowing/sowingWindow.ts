import type { IsoDate } from '../dates/isoDate';
import type { Crop } from '../records/crop';

/** The values that decide a window: a crop's defaults, or a planting's edited ones. */
export interface SowingTraits extends Pick<Crop, 'lifecycle' | 'temperatureClass' | 'frostTender'> {
  dtm: number;
  germDays: number;
  weeksIndoors: number;
  harvestWindowDays: number;
  /** Hot months do not interrupt the crop's window. */
  isHeatTolerant?: boolean;
  /** For a perennial with a fixed harvest season: the days from the end of winter to its start. */
  ripeningDays?: number;
}

export interface SowingWindow {
  /** The first day to sow or plant outside. */
  outdoorDate: IsoDate;
  /** The last day to sow or plant outside with the whole harvest window ahead. */
  lastSafeSowDate: IsoDate;
  /** The indoor starts that match the two outdoor dates; null when `weeksIndoors` is 0. */
  indoorStartDate: IsoDate | null;
  lastIndoorStartDate: IsoDate | null;
  /** The first harvest of a planting that goes outside on `outdoorDate`. */
  harvestStartDate: IsoDate;
  /** The last day of harvest that the climate allows for this window. */
  harvestLimitDate: IsoDate;
  /** No month met the crop's needs, and the window is the best available. */
  isMarginal: boolean;
  /** A tender crop's only cool months have frost. */
  needsFrostCover?: boolean;
}

export type NoWindowReason = 'seasonTooShort' | 'frostEveryMonth' | 'tooCold' | 'tooWarm';

export interface SowingSchedule {
  basis: 'frost' | 'temperature';
  /** In date order. Empty exactly when `noWindowReason` is set. */
  windows: SowingWindow[];
  noWindowReason: NoWindowReason | null;
  /** When only the harvest window fails to fit: the first outdoor date and the days of harvest it leaves. */
  partialHarvest: { outdoorDate: IsoDate; dayCount: number; harvestLimitDate: IsoDate } | null;
  /** For a tender crop, when nights typically reach 10 C, if that is after the first outdoor date. */
  warmNightsDate: IsoDate | null;
}
