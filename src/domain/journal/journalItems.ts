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

/** A first-harvest task without a note adds nothing to a harvest of the same day. */
function repeatsHarvest(task: Task, dayItems: readonly JournalItem[]): boolean {
  return (
    task.kind === 'harvestStart' &&
    task.notes === '' &&
    dayItems.some((item) => item.type === 'harvest' && item.record.plantingId === task.plantingId)
  );
}

/** An object lists integer keys such as 20270502 in ascending order, which on Hermes is faster than a sort. */
function orderDays(itemsByDate: ReadonlyMap<IsoDate, JournalItem[]>): JournalDay[] {
  const daysByDateNumber: Record<number, JournalDay> = {};
  itemsByDate.forEach((items, date) => {
    daysByDateNumber[Number(date.replace('-', '').replace('-', ''))] = { date, items };
  });
  return Object.values(daysByDateNumber).reverse();
}

/** Everything that happened, the latest day first. A day shows its latest note first and its tasks last. */
export function listJournalDays({
  journalEntries,
  frostLogs,
  harvests,
  tasks,
}: JournalRecords): JournalDay[] {
  const loggedItems = journalEntries
    .map((record): JournalItem => ({ type: 'note', date: record.date, record }))
    .reverse()
    .concat(
      frostLogs.map((record) => ({ type: 'frost', date: record.date, record })),
      harvests.map((record) => ({ type: 'harvest', date: record.date, record })),
    );
  const itemsByDate = groupBy(loggedItems, (item) => item.date);
  for (const record of tasks) {
    const date = record.actualDate;
    if (date === null) {
      continue;
    }
    const dayItems = itemsByDate.get(date);
    if (!dayItems) {
      itemsByDate.set(date, [{ type: 'task', date, record }]);
    } else if (!repeatsHarvest(record, dayItems)) {
      dayItems.push({ type: 'task', date, record });
    }
  }
  return orderDays(itemsByDate);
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

function keepMatchingItems(
  days: readonly JournalDay[],
  isMatch: (item: JournalItem) => boolean,
): readonly JournalDay[] {
  const matchingDays: JournalDay[] = [];
  for (const { date, items } of days) {
    const matchingItems = items.filter(isMatch);
    if (matchingItems.length > 0) {
      matchingDays.push({ date, items: matchingItems });
    }
  }
  return matchingDays;
}

/** `getSearchText` returns an item's text after `foldText`. Every word of the search must occur in it. */
export function filterJournalDays(
  days: readonly JournalDay[],
  { bedId, cropId, searchText }: JournalFilter,
  plantingsById: ReadonlyMap<string, Planting>,
  getSearchText: (item: JournalItem) => string,
): readonly JournalDay[] {
  const words = foldText(searchText).split(' ').filter(Boolean);
  const predicates = words.map((word) => (item: JournalItem) => getSearchText(item).includes(word));
  if (cropId !== null) {
    predicates.unshift((item) => getItemSubject(item, plantingsById)?.cropId === cropId);
  }
  if (bedId !== null) {
    predicates.unshift((item) => getItemSubject(item, plantingsById)?.bedId === bedId);
  }
  return predicates.reduce(keepMatchingItems, days);
}
