import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { formatSeason } from '../../domain/dates/season';
import type { Planting } from '../../domain/records/planting';
import { i18n } from '../../i18n/i18n';
import type { AppState } from '../../store/appContext';
import { selectHemisphere } from '../../store/gardenSelectors';
import { selectHarvestsByPlantingId, selectPlantingDetails } from '../../store/plantingSelectors';
import { formatTaskKind } from '../../store/plantingText';
import { selectNextTask, selectTaskStatus } from '../../store/taskSelectors';
import { CropDisc } from '../crops/CropDisc';
import { useAppState } from '../hooks/useAppContext';
import { formatTaskDate, formatTaskStatus } from '../tasks/taskText';
import { TASK_ACCENTS } from '../theme/accents';
import type { AccentName } from '../theme/colors';
import { spacing } from '../theme/metrics';
import { PressableCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { formatHarvestTotals } from './harvestText';
import { TileContent } from './TileContent';

interface PlantingProgress {
  overline?: string;
  statusText?: string;
  accent?: AccentName;
  isOverdue?: boolean;
}

/** The next task; without one, what was picked or when the planting was finished. */
function selectPlantingProgress(state: AppState, planting: Planting): PlantingProgress {
  const task = selectNextTask(state, planting.id);
  if (task) {
    const status = selectTaskStatus(state, task);
    return {
      overline: formatTaskKind(task, planting),
      statusText: formatTaskStatus(task, status, state.today),
      accent: TASK_ACCENTS[task.kind],
      isOverdue: status === 'overdue',
    };
  }
  const harvests = selectHarvestsByPlantingId(state).get(planting.id);
  if (harvests) {
    return {
      overline: i18n.t('plantings:tile.picked'),
      statusText: formatHarvestTotals(harvests, state.settings.units),
    };
  }
  return planting.finishedDate === null
    ? {}
    : {
        overline: i18n.t('plantings:tile.finished'),
        statusText: formatTaskDate(planting.finishedDate, state.today),
      };
}

export const PlantingTile = memo(function PlantingTile({ planting }: { planting: Planting }) {
  const navigation = useNavigation();
  const crop = useAppState((state) => selectPlantingDetails(state, planting.id)?.crop);
  const hemisphere = useAppState(selectHemisphere);
  const { overline, statusText, accent, isOverdue } = useAppState(
    useShallow((state) => selectPlantingProgress(state, planting)),
  );
  if (!crop) {
    return null;
  }
  const subtitle = [planting.variety, formatSeason(hemisphere, planting.season)].filter(Boolean).join(' · ');
  return (
    <PressableCard
      accent={accent}
      label={[crop.name, subtitle, overline, statusText].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Planting', { plantingId: planting.id })}
      style={styles.card}
    >
      <TileContent
        leading={<CropDisc cropId={crop.id} />}
        title={crop.name}
        subtitle={subtitle}
        overline={overline}
        overlineTone={accent ?? 'secondary'}
        statusText={statusText}
        statusTone={isOverdue ? 'red' : 'secondary'}
        trailing={<Icon name="chevron-right" tone="secondary" />}
      />
    </PressableCard>
  );
});

const styles = StyleSheet.create({ card: { padding: spacing.md } });
