import type { IsoDate } from '../../../domain/dates/isoDate';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { ReminderPermissionBanner } from '../../../shared/tasks/ReminderPermissionBanner';
import { Column } from '../../../shared/ui/Stack';
import { FirstPlantingPrompt } from './FirstPlantingPrompt';
import { MonthGrid } from './MonthGrid';
import { SeasonView } from './SeasonView';
import { TaskList } from './TaskList';

export const VIEW_NAMES = ['month', 'agenda', 'season'] as const;
export type ViewName = (typeof VIEW_NAMES)[number];

interface CalendarViewProps {
  view: ViewName;
  /** Null follows today across midnight. */
  chosenDate: IsoDate | null;
  onChooseDate(date: IsoDate): void;
}

export function CalendarView({ view, chosenDate, onChooseDate }: CalendarViewProps) {
  const today = useAppState((state) => state.today);
  const selectedDate = chosenDate ?? today;
  if (view === 'season') {
    return <SeasonView />;
  }
  const listHeader = (
    <Column gap="md">
      <ReminderPermissionBanner />
      {view === 'month' && <MonthGrid selectedDate={selectedDate} onSelect={onChooseDate} />}
      <FirstPlantingPrompt />
    </Column>
  );
  return <TaskList date={view === 'month' ? selectedDate : today} header={listHeader} />;
}
