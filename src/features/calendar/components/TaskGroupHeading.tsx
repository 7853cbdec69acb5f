import { useTranslation } from 'react-i18next';
import type { TaskGroup } from '../../../domain/calendar/taskGroups';
import { formatRelativeDay, formatWeekdayDate } from '../../../shared/format/dateText';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { Notice } from '../../../shared/ui/Notice';
import { SectionHeading } from '../../../shared/ui/SectionHeading';
import { Column } from '../../../shared/ui/Stack';

export function TaskGroupHeading({ group: { date, tasks } }: { group: TaskGroup }) {
  const { t } = useTranslation('calendar');
  const today = useAppState((state) => state.today);
  const countText = tasks.length > 0 ? t('taskCount', { count: tasks.length }) : undefined;

  if (date === null) {
    return (
      <SectionHeading title={t('overdue')} tone="red" icon="alert-circle-outline" countText={countText} />
    );
  }
  return (
    <Column gap="md">
      <SectionHeading
        title={formatRelativeDay(date, today)}
        countText={countText}
        detail={formatWeekdayDate(date, today)}
      />
      {tasks.length === 0 && (
        <Notice
          kind="success"
          icon="tea-outline"
          message={t(date === today ? 'nothingToday' : 'nothingThatDay')}
        />
      )}
    </Column>
  );
}
