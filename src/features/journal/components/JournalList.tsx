import type { ReactElement } from 'react';
import type { JournalFilter } from '../../../domain/journal/journalItems';
import { EntryAnimation } from '../../../shared/ui/EntryAnimation';
import { ScreenList } from '../../../shared/ui/Screen';
import { useJournalRows, type JournalRow } from '../hooks/useJournalRows';
import { JournalListRow } from './JournalListRow';

function getRowKey(row: JournalRow): string {
  return 'items' in row ? row.date : row.record.id;
}

function renderRow({ item, index }: { item: JournalRow; index: number }) {
  return (
    <EntryAnimation index={index}>
      <JournalListRow row={item} />
    </EntryAnimation>
  );
}

interface JournalListProps {
  filter: JournalFilter;
  header: ReactElement | null;
  emptyState: ReactElement;
}

export function JournalList({ filter, header, emptyState }: JournalListProps) {
  return (
    <ScreenList
      data={useJournalRows(filter)}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
    />
  );
}
