import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { groupTasksFromDate, type TaskGroup } from '../../../domain/calendar/taskGroups';
import type { IsoDate } from '../../../domain/dates/isoDate';
import type { Task } from '../../../domain/records/planting';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { TaskTile } from '../../../shared/tasks/TaskTile';
import { EntryAnimation } from '../../../shared/ui/EntryAnimation';
import { ScreenList } from '../../../shared/ui/Screen';
import { selectOpenTasks, selectTasksInRange } from '../../../store/taskSelectors';
import { TaskGroupHeading } from './TaskGroupHeading';

type TaskListRow = TaskGroup | Task;

function getRowKey(row: TaskListRow): string {
  return 'tasks' in row ? (row.date ?? 'overdue') : row.id;
}

function renderRow({ item, index }: { item: TaskListRow; index: number }) {
  return (
    <EntryAnimation index={index}>
      {'tasks' in item ? (
        <TaskGroupHeading date={item.date} taskCount={item.tasks.length} />
      ) : (
        <TaskTile task={item} />
      )}
    </EntryAnimation>
  );
}

interface TaskListProps {
  /** The first day shown. The open tasks of later days follow it. */
  date: IsoDate;
  header: ReactElement;
}

export function TaskList({ date: selectedDate, header }: TaskListProps) {
  // The month grid shows the selection first, and the rows follow in a transition.
  const date = useDeferredValue(selectedDate);
  const today = useAppState((state) => state.today);
  const hasPlantings = useAppState((state) => state.records.plantings.length > 0);
  const openTasks = useAppState(selectOpenTasks);
  const dayTasks = useAppState((state) => selectTasksInRange(state, date, date));

  const rows = useMemo(() => {
    const groups = hasPlantings ? groupTasksFromDate({ openTasks, dayTasks, date, today }) : [];
    return groups.flatMap((group): TaskListRow[] => [group, ...group.tasks]);
  }, [date, dayTasks, hasPlantings, openTasks, today]);

  return (
    <ScreenList data={rows} keyExtractor={getRowKey} renderItem={renderRow} ListHeaderComponent={header} />
  );
}
