import { useTranslation } from 'react-i18next';
import { hasStarted, type PlantingPlan } from '../../../domain/plantings/plantingPlan';
import {
  getTaskDate,
  isApplicableTask,
  isDeadlineTask,
  isOutdoorTask,
} from '../../../domain/plantings/taskStatus';
import type { Planting, Task } from '../../../domain/records/planting';
import { computeIndoorStartDate } from '../../../domain/sowing/sowingDates';
import { formatDayOrFullDate } from '../../../shared/format/dateText';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { TASK_ICONS } from '../../../shared/tasks/taskIcons';
import { TASK_ACCENTS } from '../../../shared/theme/accents';
import { AppText } from '../../../shared/ui/AppText';
import { Card } from '../../../shared/ui/Card';
import { CardTitle } from '../../../shared/ui/CardTitle';
import { Icon } from '../../../shared/ui/Icon';
import { Column, Row } from '../../../shared/ui/Stack';
import { formatTaskKind } from '../../../store/plantingText';
import { PlantingTimeline } from './PlantingTimeline';

function PlannedTaskRow({ task, planting, today }: { task: Task; planting: Planting; today: string }) {
  const { t } = useTranslation('tasks');
  const date = getTaskDate(task);
  const label = formatTaskKind(task, planting);
  const dateText = date === today ? t('status.today') : formatDayOrFullDate(date, today);
  return (
    <Row accessible aria-label={`${label}, ${dateText}`} role="group">
      <Icon
        name={task.actualDate === null ? TASK_ICONS[task.kind] : 'check-circle'}
        tone={TASK_ACCENTS[task.kind]}
      />
      <Row isFlexible isSpread isWrapping gap="xs">
        <AppText>{label}</AppText>
        <AppText variant="bodyStrong">{dateText}</AppText>
      </Row>
    </Row>
  );
}

export function PlanPreviewCard({ plan }: { plan: PlantingPlan }) {
  const { t } = useTranslation('plantings');
  const today = useAppState((state) => state.today);
  const { planting, tasks, traits, schedule } = plan;
  const applicableTasks = tasks.filter((task) => isApplicableTask(task, tasks));
  const deadline = applicableTasks.find(isDeadlineTask);
  const lastIndoorDate =
    deadline && !hasStarted(tasks) && computeIndoorStartDate(traits, deadline.plannedDate);
  const outdoorTask = applicableTasks.find(isOutdoorTask);
  const { warmNightsDate } = schedule;
  const footnotes = [
    lastIndoorDate && t('preview.lastIndoorStart', { date: formatDayOrFullDate(lastIndoorDate, today) }),
    warmNightsDate &&
      outdoorTask?.actualDate === null &&
      outdoorTask.plannedDate < warmNightsDate &&
      t('preview.warmNights', { date: formatDayOrFullDate(warmNightsDate, today) }),
    schedule.basis === 'temperature' && t('preview.temperatureBasis'),
  ].filter(Boolean);

  return (
    <Card>
      <CardTitle icon="calendar-check-outline" title={t('preview.title')} />
      <PlantingTimeline
        season={planting.season}
        harvestWindowDays={planting.harvestWindowDays}
        tasks={tasks}
      />
      <Column gap="sm">
        {applicableTasks.map((task) => (
          <PlannedTaskRow key={task.kind} task={task} planting={planting} today={today} />
        ))}
      </Column>
      {footnotes.length > 0 && (
        <AppText variant="caption" tone="secondary">
          {footnotes.join(' ')}
        </AppText>
      )}
    </Card>
  );
}
