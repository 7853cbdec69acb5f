import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import type { IsoDate } from '../../domain/dates/isoDate';
import { getActualDateBounds, isWithinBounds } from '../../domain/plantings/taskDateBounds';
import type { TaskStatus } from '../../domain/plantings/taskStatus';
import type { Task } from '../../domain/records/planting';
import { selectPlantingTasks } from '../../store/plantingSelectors';
import { formatTaskKind, formatTaskTitle } from '../../store/plantingText';
import { selectTaskDetails, type TaskDetails } from '../../store/taskSelectors';
import { CropDisc } from '../crops/CropDisc';
import { useAppContext, useAppState } from '../hooks/useAppContext';
import { TileContent } from '../plantings/TileContent';
import { TASK_ACCENTS } from '../theme/accents';
import { sizes, spacing } from '../theme/metrics';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { IconDisc } from '../ui/IconDisc';
import { Touchable } from '../ui/Touchable';
import { TASK_ICONS } from './taskIcons';
import { TaskSheet } from './TaskSheet';
import { formatDaysAhead, formatPlannedDate, formatTaskStatus, formatVariance } from './taskText';
import { useTaskActions } from './useTaskActions';

const STATUS_ICONS: Record<TaskStatus, IconName> = {
  done: 'check-circle',
  skipped: 'minus-circle-outline',
  obsolete: 'minus-circle-outline',
  overdue: 'circle-outline',
  due: 'circle-outline',
  upcoming: 'circle-outline',
};

interface TaskTileProps {
  task: Task;
  /** On the planting's own page the tile leads with the task and compares planned with actual. */
  isOnPlantingPage?: boolean;
}

function buildCropHeading(task: Task, { planting, crop, bed }: TaskDetails, today: IsoDate) {
  const isOffPlan = task.actualDate !== null && task.actualDate !== task.plannedDate;
  return {
    leading: <CropDisc cropId={crop.id} />,
    title: crop.name,
    subtitle: isOffPlan
      ? formatPlannedDate(task, today)
      : [planting.variety, bed.name].filter(Boolean).join(' · '),
    overline: formatTaskKind(task, planting),
  };
}

function buildKindHeading(task: Task, { planting }: TaskDetails, today: IsoDate) {
  return {
    leading: <IconDisc icon={TASK_ICONS[task.kind]} accent={TASK_ACCENTS[task.kind]} />,
    title: formatTaskKind(task, planting),
    subtitle: formatPlannedDate(task, today),
    overline: task.actualDate === null ? undefined : formatVariance(task.plannedDate, task.actualDate),
  };
}

function LoadedTaskTile({ task, isOnPlantingPage, details }: TaskTileProps & { details: TaskDetails }) {
  const { t } = useTranslation('tasks');
  const { store } = useAppContext();
  const today = useAppState((state) => state.today);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = formatTaskTitle(task, details);
  const actions = useTaskActions(task, title);
  const { status, bed } = details;
  const isDone = status === 'done';
  const isInactive = status === 'skipped' || status === 'obsolete';
  const statusText = formatTaskStatus(task, status, today);
  const heading = (isOnPlantingPage ? buildKindHeading : buildCropHeading)(task, details, today);
  const plannedText = isDone ? formatPlannedDate(task, today) : null;

  /** When a later stage was done before today, the sheet asks for an earlier actual date. */
  function completeOrAskForDate() {
    const bounds = getActualDateBounds(task, selectPlantingTasks(store.getState(), task.plantingId), today);
    return isWithinBounds(today, bounds) ? actions.completeTask() : setIsSheetOpen(true);
  }

  return (
    <Card accent={isInactive ? undefined : TASK_ACCENTS[task.kind]} style={styles.card}>
      <Touchable
        role="checkbox"
        aria-checked={isDone}
        label={[title, bed.name, statusText, plannedText, task.notes].filter(Boolean).join(', ')}
        onPress={isDone ? actions.reopenTask : completeOrAskForDate}
        style={styles.checkbox}
      >
        <TileContent
          {...heading}
          statusText={isOnPlantingPage && status === 'upcoming' ? formatDaysAhead(task, today) : statusText}
          notes={task.notes}
          overlineTone={isInactive ? 'secondary' : TASK_ACCENTS[task.kind]}
          statusTone={status === 'overdue' ? 'red' : 'secondary'}
          trailing={
            <Icon name={STATUS_ICONS[status]} size={sizes.iconLarge} tone={isDone ? 'green' : 'secondary'} />
          }
        />
      </Touchable>
      <IconButton
        icon="dots-vertical"
        variant="plain"
        label={t('options', { title })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <TaskSheet
          task={task}
          title={title}
          canOpenPlanting={!isOnPlantingPage}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}

/** A tap marks the task done, or reopens a done one; the side button opens its other actions. */
export const TaskTile = memo(function TaskTile(props: TaskTileProps) {
  const details = useAppState(useShallow((state) => selectTaskDetails(state, props.task)));
  return details && <LoadedTaskTile {...props} details={details} />;
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  checkbox: { flex: 1, paddingVertical: spacing.md, paddingLeft: spacing.md },
});
