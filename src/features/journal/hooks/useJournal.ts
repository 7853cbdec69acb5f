import { useDeferredValue, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import {
  filterJournalItems,
  groupItemsByDay,
  listJournalItems,
  type JournalDay,
  type JournalFilter,
  type JournalItem,
} from '../../../domain/journal/journalItems';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { selectCropsById } from '../../../store/cropSelectors';
import { selectBedsById } from '../../../store/gardenSelectors';
import { selectPlantingsById } from '../../../store/plantingSelectors';
import { createSearchTextGetter } from './journalSearchText';

export type JournalRow = JournalDay | JournalItem;

const NO_FILTER: JournalFilter = { bedId: null, cropId: null, searchText: '' };

/** The list is built while rendering, not in a selector, so that a hidden Journal costs nothing on a save. */
export function useJournal() {
  const records = useAppState(
    useShallow(({ records: { journalEntries, frostLogs, harvests, tasks } }) => ({
      journalEntries,
      frostLogs,
      harvests,
      tasks,
    })),
  );
  const lookups = useAppState(
    useShallow((state) => ({
      bedsById: selectBedsById(state),
      cropsById: selectCropsById(state),
      plantingsById: selectPlantingsById(state),
    })),
  );
  const [filter, setFilter] = useState(NO_FILTER);
  const deferredFilter = useDeferredValue(filter);

  const { items, getSearchText } = useMemo(
    () => ({ items: listJournalItems(records), getSearchText: createSearchTextGetter(lookups) }),
    [lookups, records],
  );
  const rows = useMemo(() => {
    const matchingItems = filterJournalItems(items, deferredFilter, lookups.plantingsById, getSearchText);
    return groupItemsByDay(matchingItems).flatMap((day): JournalRow[] => [day, ...day.items]);
  }, [deferredFilter, getSearchText, items, lookups]);

  return { rows, isEmpty: items.length === 0, filter, setFilter, clearFilter: () => setFilter(NO_FILTER) };
}
