import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Bed } from '../../../domain/records/bed';
import type { Task } from '../../../domain/records/planting';
import { computeMonthlyLight } from '../../../domain/sun/effectiveHours';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { useIsAfterFirstRender } from '../../../shared/hooks/useIsAfterFirstRender';
import { LightCostCard } from '../../../shared/light/LightCostCard';
import { LightMapCard } from '../../../shared/light/LightMapCard';
import { TaskTile } from '../../../shared/tasks/TaskTile';
import { Button } from '../../../shared/ui/Button';
import { EntryAnimation } from '../../../shared/ui/EntryAnimation';
import { ScreenScrollView } from '../../../shared/ui/Screen';
import type { AppState } from '../../../store/appContext';
import { selectBedObstacles } from '../../../store/bedSelectors';
import { selectGarden } from '../../../store/gardenSelectors';
import { selectPlantingsById } from '../../../store/plantingSelectors';
import { selectOpenTasks } from '../../../store/taskSelectors';
import { GrowsWellStrip } from './GrowsWellStrip';
import { LightSummaryCard } from './LightSummaryCard';
import { MonthlyLightTable } from './MonthlyLightTable';

function selectNextBedTask(state: AppState, bedId: string): Task | undefined {
  const plantingsById = selectPlantingsById(state);
  return selectOpenTasks(state).find((task) => plantingsById.get(task.plantingId)?.bedId === bedId);
}

export function BedLightView({ bed }: { bed: Bed }) {
  const { t } = useTranslation('bedDetail');
  const navigation = useNavigation();
  const garden = useAppState(selectGarden);
  const obstacles = useAppState((state) => selectBedObstacles(state, bed.id));
  const { plainHours } = useMemo(() => computeMonthlyLight(garden, bed, obstacles), [garden, bed, obstacles]);
  const nextTask = useAppState((state) => selectNextBedTask(state, bed.id));
  const hours = { effectiveHours: bed.monthlyEffHours, plainHours };
  // The cards below the fold must not delay the transition to this page.
  const isAfterFirstRender = useIsAfterFirstRender();

  return (
    <ScreenScrollView>
      <EntryAnimation>
        <LightSummaryCard {...hours} />
      </EntryAnimation>
      <EntryAnimation index={1}>
        <Button
          icon="weather-sunset"
          label={t('light.sunRibbon')}
          onPress={() => navigation.navigate('SunRibbon', { bedId: bed.id })}
        />
      </EntryAnimation>
      <EntryAnimation index={2}>
        <GrowsWellStrip bed={bed} />
      </EntryAnimation>
      {isAfterFirstRender && (
        <>
          {nextTask && <TaskTile task={nextTask} />}
          <LightMapCard bed={bed} obstacles={obstacles} />
          <LightCostCard bed={bed} obstacles={obstacles} />
          <MonthlyLightTable {...hours} />
        </>
      )}
    </ScreenScrollView>
  );
}
