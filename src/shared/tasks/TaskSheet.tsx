import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getActualDateBounds,
  getPlannedDateBounds,
  isWithinBounds,
} from '../../domain/plantings/taskDateBounds';
import {
  getTaskStage,
  isActiveTask,
  isPendingTask,
  isSupersededTask,
} from '../../domain/plantings/taskStatus';
import type { Task } from '../../domain/records/planting';
import { selectPlantingTasks } from '../../store/plantingSelectors';
import { saveTaskNotes } from '../../store/taskActions';
import { DateField } from '../forms/DateField';
import { useAppState } from '../hooks/useAppContext';
import { Sheet } from '../overlays/Sheet';
import { NoteSheet } from '../plantings/NoteSheet';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Column } from '../ui/Stack';
import { formatPlannedDate } from './taskText';
import { useTaskActions } from './useTaskActions';

interface TaskSheetProps {
  task: Task;
  title: string;
  canOpenPlanting: boolean;
  onClose(): void;
}

export function TaskSheet({ task, title, canOpenPlanting, onClose }: TaskSheetProps) {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const today = useAppState((state) => state.today);
  const plantingTasks = useAppState((state) => selectPlantingTasks(state, task.plantingId));
  const actions = useTaskActions(task, title);
  const [isEditingNote, setIsEditingNote] = useState(false);
  const isDone = task.actualDate !== null;
  const actualDateBounds = getActualDateBounds(task, plantingTasks, today);
  const plannedDateBounds = getPlannedDateBounds(task, plantingTasks, today);

  async function closeAfterSave(isSaved: Promise<boolean>) {
    if (await isSaved) {
      onClose();
    }
  }

  function openPlanting() {
    onClose();
    navigation.navigate('Planting', { plantingId: task.plantingId });
  }

  if (isEditingNote) {
    return (
      <NoteSheet
        title={title}
        notes={task.notes}
        saveNotes={(context, notes) => saveTaskNotes(context, task, notes)}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet title={title} subtitle={formatPlannedDate(task, today)} onClose={onClose}>
      {!isDone && !plannedDateBounds && (
        <Notice
          message={t(
            isSupersededTask(task, plantingTasks)
              ? `sheet.superseded.${getTaskStage(task)}`
              : 'sheet.noPlannedDate',
          )}
        />
      )}
      {!isDone && isWithinBounds(today, actualDateBounds) && (
        <Button
          icon="check"
          label={t('sheet.complete')}
          onPress={() => closeAfterSave(actions.completeTask())}
        />
      )}
      <DateField
        label={t('sheet.actualDate')}
        placeholder={t('sheet.actualDatePlaceholder')}
        value={task.actualDate}
        onChange={(date) => closeAfterSave(actions.completeTaskOn(date))}
        {...actualDateBounds}
      />
      {!isDone && plannedDateBounds && (
        <DateField
          label={t('sheet.plannedDate')}
          hint={t('sheet.plannedDateHint')}
          placeholder={t('sheet.plannedDatePlaceholder')}
          value={task.plannedDate < today ? null : task.plannedDate}
          onChange={(date) => closeAfterSave(actions.rescheduleTask(date))}
          {...plannedDateBounds}
        />
      )}
      <Column gap="sm">
        {isActiveTask(task, plantingTasks) && (
          <ListRow
            icon="debug-step-over"
            accent="orange"
            title={t('sheet.skip')}
            trailing={null}
            onPress={() => closeAfterSave(actions.skipTask())}
          />
        )}
        {!isPendingTask(task) && (
          <ListRow
            icon="restore"
            accent="orange"
            title={t('sheet.reopen')}
            trailing={null}
            onPress={() => closeAfterSave(actions.reopenTask())}
          />
        )}
        <ListRow
          icon="note-edit-outline"
          accent="blue"
          title={t(task.notes ? 'sheet.editNote' : 'sheet.addNote')}
          onPress={() => setIsEditingNote(true)}
        />
        {canOpenPlanting && (
          <ListRow icon="sprout-outline" title={t('sheet.openPlanting')} onPress={openPlanting} />
        )}
      </Column>
    </Sheet>
  );
}
