import { useDeferredValue, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import {
  filterJournalDays,
  listJournalDays,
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

/** The rows are built in a transition, not in a selector, so that neither a save nor a key waits for them. */
export function useJournalRows(filter: JournalFilter): JournalRow[] {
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
  const deferredFilter = useDeferredValue(filter);

  const { days, getSearchText } = useMemo(
    () => ({ days: listJournalDays(records), getSearchText: createSearchTextGetter(lookups) }),
    [lookups, records],
  );
  return useMemo(() => {
    const matchingDays = filterJournalDays(days, deferredFilter, lookups.plantingsById, getSearchText);
    return matchingDays.flatMap((day): JournalRow[] => [day, ...day.items]);
  }, [days, deferredFilter, getSearchText, lookups]);
}
