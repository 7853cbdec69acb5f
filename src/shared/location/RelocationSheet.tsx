import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasOwnFrostDates } from '../../domain/frost/ownFrostDates';
import { isSameLocalClimate } from '../../domain/places/gardenLocation';
import { listMovableTasks } from '../../domain/places/relocation';
import { selectGarden } from '../../store/gardenSelectors';
import { changeLocation } from '../../store/locationActions';
import { SwitchField } from '../forms/SwitchField';
import { useAppState, useComputedState } from '../hooks/useAppContext';
import { useSnackbar } from '../overlays/snackbar';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { CandidateSheet, type CandidateProps } from './CandidateSheet';

export function RelocationSheet({ candidate, onClose }: CandidateProps) {
  const { t } = useTranslation('location');
  const navigation = useNavigation();
  const { showMessage } = useSnackbar();
  const garden = useAppState(selectGarden);
  const taskCount = useComputedState((state) => listMovableTasks(state.records, state.today).length);
  const frostLogCount = useAppState((state) => state.records.frostLogs.length);
  const { location } = candidate;
  const [shouldMoveTasks, setShouldMoveTasks] = useState(true);
  const [shouldKeepFrostLogs, setShouldKeepFrostLogs] = useState(true);
  const isKeepingDistantFrosts =
    frostLogCount > 0 && shouldKeepFrostLogs && !isSameLocalClimate(garden, location);

  function finishRelocation({ movedTaskCount }: { movedTaskCount: number }) {
    showMessage(t('change.done', { name: location.name, count: movedTaskCount }));
    onClose();
    navigation.goBack();
  }

  return (
    <CandidateSheet
      candidate={candidate}
      onClose={onClose}
      confirmLabel={t('change.confirm')}
      saveLocation={(context) => changeLocation(context, location, { shouldMoveTasks, shouldKeepFrostLogs })}
      onSaved={finishRelocation}
      failureMessage={t('change.failed')}
    >
      <AppText tone="secondary">{t('change.summary')}</AppText>
      {taskCount > 0 && (
        <SwitchField
          label={t('change.moveTasks')}
          hint={t(shouldMoveTasks ? 'change.tasksMove' : 'change.tasksStay', { count: taskCount })}
          value={shouldMoveTasks}
          onChange={setShouldMoveTasks}
        />
      )}
      {frostLogCount > 0 && (
        <SwitchField
          label={t('change.keepFrosts')}
          hint={t(shouldKeepFrostLogs ? 'change.frostsKept' : 'change.frostsDeleted', {
            count: frostLogCount,
          })}
          value={shouldKeepFrostLogs}
          onChange={setShouldKeepFrostLogs}
        />
      )}
      {isKeepingDistantFrosts && <Notice kind="warning" message={t('change.distantFrosts')} />}
      {hasOwnFrostDates(garden) && <Notice message={t('change.ownDatesCleared')} />}
    </CandidateSheet>
  );
}
