import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import type { FrostLog } from '../../../domain/records/garden';
import type { Harvest, Task } from '../../../domain/records/planting';
import { CropDisc } from '../../../shared/crops/CropDisc';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { formatHarvestAmount } from '../../../shared/plantings/harvestText';
import { TileContent, type TileContentProps } from '../../../shared/plantings/TileContent';
import { TaskSheet } from '../../../shared/tasks/TaskSheet';
import { TASK_ACCENTS } from '../../../shared/theme/accents';
import type { AccentName } from '../../../shared/theme/colors';
import { sizes, spacing } from '../../../shared/theme/metrics';
import { AppText } from '../../../shared/ui/AppText';
import { PressableCard } from '../../../shared/ui/Card';
import { Icon } from '../../../shared/ui/Icon';
import { IconDisc } from '../../../shared/ui/IconDisc';
import { selectPlantingDetails, type PlantingDetails } from '../../../store/plantingSelectors';
import { formatTaskTitle, isPlantOutTask } from '../../../store/plantingText';

interface EventTileProps extends Omit<TileContentProps, 'trailing'> {
  accent: AccentName;
  notes?: string;
  onPress(): void;
}

function EventTile({ accent, notes, onPress, ...content }: EventTileProps) {
  const label = [content.title, content.subtitle, content.overline, content.statusText, notes]
    .filter(Boolean)
    .join(', ');
  return (
    <PressableCard accent={accent} label={label} onPress={onPress} style={styles.tile}>
      <TileContent
        {...content}
        overlineTone={accent}
        trailing={<Icon name="chevron-right" tone="secondary" />}
      />
      {Boolean(notes) && (
        <AppText numberOfLines={3} style={styles.notes}>
          {notes}
        </AppText>
      )}
    </PressableCard>
  );
}

function buildPlantingHeading({ planting, crop, bed }: PlantingDetails) {
  return {
    leading: <CropDisc cropId={crop.id} />,
    title: crop.name,
    subtitle: [planting.variety, bed.name].filter(Boolean).join(' · '),
  };
}

export function DoneTaskTile({ task }: { task: Task }) {
  const { t } = useTranslation('journal');
  const details = useAppState(useShallow((state) => selectPlantingDetails(state, task.plantingId)));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!details) {
    return null;
  }
  return (
    <>
      <EventTile
        {...buildPlantingHeading(details)}
        accent={TASK_ACCENTS[task.kind]}
        overline={isPlantOutTask(task, details.planting) ? t('plantedOut') : t(`doneKinds.${task.kind}`)}
        notes={task.notes}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <TaskSheet
          task={task}
          title={formatTaskTitle(task, details)}
          canOpenPlanting
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function HarvestTile({ harvest }: { harvest: Harvest }) {
  const { t } = useTranslation('journal');
  const navigation = useNavigation();
  const units = useAppState((state) => state.settings.units);
  const details = useAppState(useShallow((state) => selectPlantingDetails(state, harvest.plantingId)));
  if (!details) {
    return null;
  }
  return (
    <EventTile
      {...buildPlantingHeading(details)}
      accent={TASK_ACCENTS.harvestStart}
      overline={t('harvested')}
      statusText={formatHarvestAmount(harvest, units)}
      statusTone="default"
      onPress={() => navigation.navigate('Planting', { plantingId: harvest.plantingId })}
    />
  );
}

export function FrostTile({ log }: { log: FrostLog }) {
  const { t } = useTranslation('journal');
  const navigation = useNavigation();
  return (
    <EventTile
      accent="slate"
      leading={<IconDisc icon="snowflake" accent="blue" />}
      title={t(`frost.${log.kind}`)}
      subtitle={t('editor.noBed')}
      onPress={() => navigation.navigate('Frost')}
    />
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.xs, padding: spacing.md },
  notes: { marginLeft: sizes.iconDisc + spacing.sm },
});
