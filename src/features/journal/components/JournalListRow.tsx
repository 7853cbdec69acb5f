import { memo } from 'react';
import type { IsoDate } from '../../../domain/dates/isoDate';
import { formatRelativeDay, formatWeekdayDate } from '../../../shared/format/dateText';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { SectionHeading } from '../../../shared/ui/SectionHeading';
import type { JournalRow } from '../hooks/useJournalRows';
import { DoneTaskTile, FrostTile, HarvestTile } from './EventTiles';
import { NoteCard } from './NoteCard';

function getRowSource(row: JournalRow) {
  return 'items' in row ? row.date : row.record;
}

function DayHeading({ date }: { date: IsoDate }) {
  const today = useAppState((state) => state.today);
  return <SectionHeading title={formatWeekdayDate(date, today)} detail={formatRelativeDay(date, today)} />;
}

function RowContent({ row }: { row: JournalRow }) {
  if ('items' in row) {
    return <DayHeading date={row.date} />;
  }
  switch (row.type) {
    case 'note':
      return <NoteCard entry={row.record} />;
    case 'frost':
      return <FrostTile log={row.record} />;
    case 'harvest':
      return <HarvestTile harvest={row.record} />;
    case 'task':
      return <DoneTaskTile task={row.record} />;
  }
}

/** The rows are rebuilt after each change, so their identity says nothing about their contents. */
export const JournalListRow = memo(
  RowContent,
  (previous, next) => getRowSource(previous.row) === getRowSource(next.row),
);
