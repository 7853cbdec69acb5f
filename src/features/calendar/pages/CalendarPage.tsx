import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { IsoDate } from '../../../domain/dates/isoDate';
import { useAppState } from '../../../shared/hooks/useAppContext';
import type { PageProps } from '../../../shared/navigation/routes';
import { ReminderPermissionBanner } from '../../../shared/tasks/ReminderPermissionBanner';
import type { IconButtonProps } from '../../../shared/ui/IconButton';
import { Screen } from '../../../shared/ui/Screen';
import { SegmentedControl } from '../../../shared/ui/SegmentedControl';
import { Column } from '../../../shared/ui/Stack';
import { FirstPlantingPrompt } from '../components/FirstPlantingPrompt';
import { MonthGrid } from '../components/MonthGrid';
import { SeasonView } from '../components/SeasonView';
import { TaskList } from '../components/TaskList';

const VIEWS = ['month', 'agenda', 'season'] as const;

export function CalendarPage({ navigation, route: { params } }: PageProps<'Calendar'>) {
  const { t } = useTranslation('calendar');
  const today = useAppState((state) => state.today);
  const hasBeds = useAppState((state) => state.records.beds.length > 0);
  const [view, setView] = useState<(typeof VIEWS)[number]>('month');
  // Null follows today across midnight.
  const [chosenDate, setChosenDate] = useState<IsoDate | null>(params?.date ?? null);
  const selectedDate = chosenDate ?? today;

  useEffect(() => {
    if (params) {
      setView('month');
      setChosenDate(params.date);
    }
  }, [params]);

  // In the header, because a floating button would cover the check circles of the task tiles.
  const addAction: IconButtonProps = {
    icon: 'plus',
    variant: 'primary',
    label: t('addPlanting'),
    onPress: () => navigation.navigate('PlantingEditor'),
  };

  const listHeader = (
    <Column gap="md">
      <ReminderPermissionBanner />
      {view === 'month' && <MonthGrid selectedDate={selectedDate} onSelect={setChosenDate} />}
      <FirstPlantingPrompt />
    </Column>
  );

  return (
    <Screen
      title={t('title')}
      secondaryHeaderAction={hasBeds ? addAction : undefined}
      headerContent={
        <SegmentedControl
          kind="tabs"
          label={t('views.label')}
          choices={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      }
    >
      {view === 'season' ? (
        <SeasonView />
      ) : (
        <TaskList key={view} date={view === 'month' ? selectedDate : today} header={listHeader} />
      )}
    </Screen>
  );
}
