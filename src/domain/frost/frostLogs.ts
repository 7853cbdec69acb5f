import { getMonthDay, type IsoDate } from '../dates/isoDate';
import type { Hemisphere } from '../dates/season';
import { groupBy } from '../records/collections';
import { FROST_KINDS, type FrostKind, type FrostLog } from '../records/garden';
import type { FrostBaseline } from './frostBaseline';
import { countDaysTowardSafety } from './frostRange';
import { getDateInFrostYear, getFrostYear, LAST_DAY_OFFSET, toDayOffset, toMonthDay } from './frostYear';

/** A log further than this on the unsafe side of the median needs the gardener's confirmation. */
const MAX_UNCONFIRMED_UNSAFE_DAYS = 30;
/** A spring log this soon after midsummer belongs to the frost year that just ended; mirrored in autumn. */
const MIDSUMMER_OVERLAP_DAYS = 45;
/** Mid-January in the north and mid-July in the south. */
const MIDWINTER_OFFSET = 197;

/**
 * - `counted`: its season's date.
 * - `unconfirmed`: would be its season's date, once the gardener confirms it.
 * - `superseded`: its season has a later spring frost or an earlier autumn frost.
 * - `recordOnly`: the garden's dates refer to hard frost, which a log does not measure.
 */
export type FrostLogStatus = 'counted' | 'unconfirmed' | 'superseded' | 'recordOnly';

type FrostObservation = Pick<FrostLog, 'date' | 'kind' | 'loggedDate'>;

interface FrostPosition {
  frostYear: number;
  dayOffset: number;
}

export interface AssessedFrostLog extends FrostPosition {
  log: FrostLog;
  status: FrostLogStatus;
}

function getFrostPosition(hemisphere: Hemisphere, { date, kind }: FrostObservation): FrostPosition {
  const frostYear = getFrostYear(hemisphere, date);
  const dayOffset = toDayOffset(hemisphere, getMonthDay(date));
  if (kind === 'spring' && dayOffset < MIDSUMMER_OVERLAP_DAYS) {
    return { frostYear: frostYear - 1, dayOffset: LAST_DAY_OFFSET };
  }
  if (kind === 'autumn' && dayOffset > LAST_DAY_OFFSET - MIDSUMMER_OVERLAP_DAYS) {
    return { frostYear: frostYear + 1, dayOffset: 0 };
  }
  return { frostYear, dayOffset };
}

/** Returns the kind whose median date is nearer to `date`. */
export function getDefaultFrostKind({ hemisphere, ranges }: FrostBaseline, date: IsoDate): FrostKind {
  const { spring, autumn } = ranges;
  const midpointOffset = spring && autumn ? (spring.median + autumn.median) / 2 : MIDWINTER_OFFSET;
  return toDayOffset(hemisphere, getMonthDay(date)) < midpointOffset ? 'autumn' : 'spring';
}

/** True when the frost may be an ordinary winter frost rather than its season's last or first. */
export function isConfirmationRequired(baseline: FrostBaseline, observation: FrostObservation): boolean {
  const { hemisphere, frostPattern, ranges } = baseline;
  const range = ranges[observation.kind];
  if (range === null || frostPattern === 'yearRound') {
    return false;
  }
  const { frostYear, dayOffset } = getFrostPosition(hemisphere, observation);
  const unsafeDays = -countDaysTowardSafety(observation.kind, range.median, dayOffset);
  // The test uses `loggedDate`, not today, so that a log never starts to count by itself.
  const isSpringUnfinished =
    observation.kind === 'spring' &&
    observation.loggedDate <= getDateInFrostYear(hemisphere, frostYear, toMonthDay(hemisphere, range.safe));
  return unsafeDays > (isSpringUnfinished ? 0 : MAX_UNCONFIRMED_UNSAFE_DAYS);
}

function getLogStatus(baseline: FrostBaseline, log: FrostLog, isSeasonDate: boolean): FrostLogStatus {
  if (baseline.frostPattern === 'yearRound') {
    return 'recordOnly';
  }
  if (!isSeasonDate) {
    return 'superseded';
  }
  return log.isConfirmed || !isConfirmationRequired(baseline, log) ? 'counted' : 'unconfirmed';
}

function assessLogsOfKind(baseline: FrostBaseline, kind: FrostKind, logs: FrostLog[]): AssessedFrostLog[] {
  const safestFirst = logs
    .map((log) => ({ log, ...getFrostPosition(baseline.hemisphere, log) }))
    .sort((first, second) => countDaysTowardSafety(kind, first.dayOffset, second.dayOffset));
  return [...groupBy(safestFirst, (entry) => entry.frostYear).values()].flatMap((seasonEntries) =>
    seasonEntries.map((entry, index) => ({
      ...entry,
      status: getLogStatus(baseline, entry.log, index === 0),
    })),
  );
}

/** Returns every log with its status, newest first. */
export function assessFrostLogs(baseline: FrostBaseline, logs: readonly FrostLog[]): AssessedFrostLog[] {
  return FROST_KINDS.flatMap((kind) =>
    assessLogsOfKind(
      baseline,
      kind,
      logs.filter((log) => log.kind === kind),
    ),
  ).sort(
    (first, second) => Number(first.log.date < second.log.date) - Number(first.log.date > second.log.date),
  );
}
