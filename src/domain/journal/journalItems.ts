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
    if (date === null) {
      continue;
    }
    const isRepeated =
      record.kind === 'harvestStart' &&
      record.notes === '' &&
      harvestsByPlantingId.get(record.plantingId)?.some((harvest) => harvest.date === date);
    if (!isRepeated) {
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

export function hasJournalItems({ journalEntries, frostLogs, harvests, tasks }: JournalRecords): boolean {
  return (
    journalEntries.length + frostLogs.length + harvests.length > 0 ||
    tasks.some((task) => task.actualDate !== null)
  );
}

/** A frost concerns the whole garden, so it has neither a bed nor a crop. */
function getItemSubject(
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
): readonly JournalItem[] {
  const words = foldText(searchText).split(' ').filter(Boolean);
  const predicates = words.map((word) => (item: JournalItem) => getSearchText(item).includes(word));
  if (cropId !== null) {
    predicates.unshift((item) => getItemSubject(item, plantingsById)?.cropId === cropId);
  }
  if (bedId !== null) {
    predicates.unshift((item) => getItemSubject(item, plantingsById)?.bedId === bedId);
  }
  return predicates.reduce((matches, predicate) => matches.filter(predicate), items);
}

/** The latest day first. An object lists integer keys in ascending order, which is faster than a sort. */
export function groupItemsByDay(items: readonly JournalItem[]): JournalDay[] {
  const daysByDateNumber: Record<number, JournalDay> = {};
  groupBy(items, (item) => item.date).forEach((dayItems, date) => {
    daysByDateNumber[Number(date.replaceAll('-', ''))] = { date, items: dayItems };
  });
  return Object.values(daysByDateNumber).reverse();
}
