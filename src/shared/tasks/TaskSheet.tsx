import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getActualDateBounds, getEarliestPlannedDate } from '../../domain/plantings/taskEdits';
import { isPendingTask } from '../../domain/plantings/taskStatus';
import type { Task } from '../../domain/records/planting';
import { selectPlantingTasks } from '../../store/plantingSelectors';
import { saveTaskNotes } from '../../store/taskActions';
import { DateField } from '../forms/DateField';
import { useAppState } from '../hooks/useAppContext';
import { Sheet } from '../overlays/Sheet';
import { NoteSheet } from '../plantings/NoteSheet';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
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

  async function closeOnceSaved(isSaved: Promise<boolean>) {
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
      {!isDone && (
        <Button icon="check" label={t('sheet.complete')} onPress={() => closeOnceSaved(actions.complete())} />
      )}
      <DateField
        label={t('sheet.actualDate')}
        placeholder={t('sheet.actualDatePlaceholder')}
        value={task.actualDate}
        onChange={(date) => closeOnceSaved(actions.completeOn(date))}
        {...getActualDateBounds(task, plantingTasks, today)}
      />
      {!isDone && (
        <DateField
          label={t('sheet.plannedDate')}
          hint={t('sheet.plannedDateHint')}
          placeholder={t('sheet.plannedDatePlaceholder')}
          value={task.plannedDate < today ? null : task.plannedDate}
          minDate={getEarliestPlannedDate(task, plantingTasks, today)}
          onChange={(date) => closeOnceSaved(actions.reschedule(date))}
        />
      )}
      <Column gap="sm">
        {isPendingTask(task) ? (
          <ListRow
            icon="debug-step-over"
            accent="orange"
            title={t('sheet.skip')}
            trailing={null}
            onPress={() => closeOnceSaved(actions.skip())}
          />
        ) : (
          <ListRow
            icon="restore"
            accent="orange"
            title={t('sheet.reopen')}
            trailing={null}
            onPress={() => closeOnceSaved(actions.reopen())}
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
