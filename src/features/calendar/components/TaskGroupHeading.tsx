import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { TaskGroup } from '../../../domain/calendar/taskGroups';
import { formatRelativeDay, formatWeekdayDate } from '../../../shared/format/dateText';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { Notice } from '../../../shared/ui/Notice';
import { SectionHeading } from '../../../shared/ui/SectionHeading';
import { Column } from '../../../shared/ui/Stack';

interface TaskGroupHeadingProps {
  date: TaskGroup['date'];
  taskCount: number;
}

export const TaskGroupHeading = memo(function TaskGroupHeading({ date, taskCount }: TaskGroupHeadingProps) {
  const { t } = useTranslation('calendar');
  const today = useAppState((state) => state.today);
  const countText = taskCount > 0 ? t('taskCount', { count: taskCount }) : undefined;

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
      {taskCount === 0 && (
        <Notice
          kind="success"
          icon="tea-outline"
          message={t(date === today ? 'nothingToday' : 'nothingThatDay')}
        />
      )}
    </Column>
  );
});
