import { startTransition, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Harvest } from '../../../domain/records/planting';
import type { PageProps } from '../../../shared/navigation/routes';
import { TaskTile } from '../../../shared/tasks/TaskTile';
import { DeferredContent } from '../../../shared/ui/DeferredContent';
import { Screen, ScreenList, ScreenScrollView } from '../../../shared/ui/Screen';
import { SectionHeading } from '../../../shared/ui/SectionHeading';
import { Column } from '../../../shared/ui/Stack';
import { HarvestRow } from '../components/HarvestRow';
import { HarvestSheet } from '../components/HarvestSheet';
import { HarvestTotalCard } from '../components/HarvestTotalCard';
import { LateStartNotice } from '../components/LateStartNotice';
import { MissingPlantingCard } from '../components/MissingPlantingCard';
import { PlantingActionsCard } from '../components/PlantingActionsCard';
import { PlantingNotesCard } from '../components/PlantingNotesCard';
import { PlantingSummaryCard } from '../components/PlantingSummaryCard';
import { usePlantingRecord } from '../hooks/usePlantingRecord';

export function PlantingPage({ route, navigation }: PageProps<'Planting'>) {
  const { t } = useTranslation('plantings');
  const { plantingId } = route.params;
  const { details, tasks, harvests, outdoorDate } = usePlantingRecord(plantingId);
  const [harvestSheet, setHarvestSheet] = useState<{ harvest?: Harvest } | null>(null);

  if (!details) {
    return (
      <Screen title={t('page.title')}>
        <ScreenScrollView>
          <MissingPlantingCard />
        </ScreenScrollView>
      </Screen>
    );
  }

  const openHarvestSheet = (harvest?: Harvest) => startTransition(() => setHarvestSheet({ harvest }));
  const openEditor = () => navigation.navigate('PlantingEditor', { plantingId });
  return (
    <Screen
      title={details.crop.name}
      subtitle={details.bed.name}
      headerAction={{ icon: 'pencil-outline', label: t('editor.editTitle'), onPress: openEditor }}
    >
      <DeferredContent>
        <ScreenList
          data={harvests}
          keyExtractor={(harvest) => harvest.id}
          renderItem={({ item }) => <HarvestRow harvest={item} onPress={() => openHarvestSheet(item)} />}
          ListHeaderComponent={
            <Column gap="md">
              <PlantingSummaryCard {...details} tasks={tasks} />
              <LateStartNotice {...details} tasks={tasks} />
              <SectionHeading title={t('page.tasks')} />
              <Column gap="sm">
                {tasks.map((task) => (
                  <TaskTile key={task.id} task={task} isOnPlantingPage />
                ))}
              </Column>
              <SectionHeading title={t('page.harvests')} />
              <HarvestTotalCard harvests={harvests} onAdd={() => openHarvestSheet()} />
            </Column>
          }
          ListFooterComponent={
            <Column gap="md">
              <PlantingNotesCard planting={details.planting} />
              <PlantingActionsCard {...details} harvestCount={harvests.length} />
            </Column>
          }
        />
      </DeferredContent>
      {harvestSheet && (
        <HarvestSheet
          plantingId={plantingId}
          harvest={harvestSheet.harvest}
          defaultUnit={harvests[0]?.unit ?? 'kg'}
          minDate={outdoorDate}
          onClose={() => setHarvestSheet(null)}
        />
      )}
    </Screen>
  );
}
