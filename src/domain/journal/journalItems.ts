import type { IsoDate } from '../dates/isoDate';
import { groupBy } from '../records/collections';
import type { FrostLog } from '../records/garden';
import type { JournalEntry } from '../records/journalEntry';
import type { Harvest, Planting, Task } from '../records/planting';
import type { Records } from '../records/records';
import { foldText } from '../text/foldText';

export const MAX_PHOTOS_PER_ENTRY = 12;

export type JournalItem = { date: IsoDate } & (
  | { type: 'note'; record: JournalEntry }
  | { type: 'frost'; record: FrostLog }
  | { type: 'harvest'; record: Harvest }
  | { type: 'task'; record: Task }
);

export interface JournalDay {
  date: IsoDate;
  items: JournalItem[];
}

export interface JournalFilter {
  bedId: string | null;
  cropId: string | null;
  searchText: string;
}

type JournalRecords = Pick<Records, 'journalEntries' | 'frostLogs' | 'harvests' | 'tasks'>;

/** Leaves out a first-harvest task that only repeats a harvest of the same day. */
function listTaskItems({ tasks, harvests }: JournalRecords): JournalItem[] {
  const harvestsByPlantingId = groupBy(harvests, (harvest) => harvest.plantingId);
  const items: JournalItem[] = [];
  for (const record of tasks) {
    const date = record.actualDate;
    const isRepeated =
      record.kind === 'harvestStart' &&
      record.notes === '' &&
      harvestsByPlantingId.get(record.plantingId)?.some((harvest) => harvest.date === date);
    if (date !== null && !isRepeated) {
      items.push({ type: 'task', date, record });
    }
  }
  return items;
}

/** Everything that happened, in the order in which one day shows it: the latest note first, tasks last. */
export function listJournalItems(records: JournalRecords): JournalItem[] {
  return [
    ...records.journalEntries
      .map((record): JournalItem => ({ type: 'note', date: record.date, record }))
      .reverse(),
    ...records.frostLogs.map((record): JournalItem => ({ type: 'frost', date: record.date, record })),
    ...records.harvests.map((record): JournalItem => ({ type: 'harvest', date: record.date, record })),
    ...listTaskItems(records),
  ];
}

/** A frost concerns the whole garden, so it has neither a bed nor a crop. */
export function getItemSubject(
  item: JournalItem,
  plantingsById: ReadonlyMap<string, Planting>,
): Pick<JournalEntry, 'bedId' | 'cropId'> | undefined {
  if (item.type === 'frost') {
    return undefined;
  }
  return item.type === 'note' ? item.record : plantingsById.get(item.record.plantingId);
}

/** `getSearchText` returns an item's text after `foldText`. Every word of the search must occur in it. */
export function filterJournalItems(
  items: readonly JournalItem[],
  { bedId, cropId, searchText }: JournalFilter,
  plantingsById: ReadonlyMap<string, Planting>,
  getSearchText: (item: JournalItem) => string,
): JournalItem[] {
  const words = foldText(searchText).split(' ').filter(Boolean);
  return items.filter(
    (item) =>
      (bedId === null || getItemSubject(item, plantingsById)?.bedId === bedId) &&
      (cropId === null || getItemSubject(item, plantingsById)?.cropId === cropId) &&
      words.every((word) => getSearchText(item).includes(word)),
  );
}

/** The latest day first. Sorting the distinct dates is much cheaper than sorting the items. */
export function groupItemsByDay(items: readonly JournalItem[]): JournalDay[] {
  const days = [...groupBy(items, (item) => item.date)].map(([date, dayItems]) => ({
    date,
    items: dayItems,
  }));
  return days.sort((first, second) => (first.date < second.date ? 1 : -1));
}
