import { useDeferredValue, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { IsoDate } from '../../../domain/dates/isoDate';
import { useAppState } from '../../../shared/hooks/useAppContext';
import type { PageProps } from '../../../shared/navigation/routes';
import type { IconButtonProps } from '../../../shared/ui/IconButton';
import { DeferredMount } from '../../../shared/ui/DeferredMount';
import { Screen } from '../../../shared/ui/Screen';
import { SegmentedControl } from '../../../shared/ui/SegmentedControl';
import { CalendarView, VIEW_NAMES, type ViewName } from '../components/CalendarView';

export function CalendarPage({ navigation, route: { params } }: PageProps<'Calendar'>) {
  const { t } = useTranslation('calendar');
  const hasBeds = useAppState((state) => state.records.beds.length > 0);
  const [view, setView] = useState<ViewName>('month');
  // The segment moves, the old view unmounts and the new view mounts, each in a task of its own.
  const visibleView = useDeferredValue(view);
  const [chosenDate, setChosenDate] = useState<IsoDate | null>(params?.date ?? null);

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

  return (
    <Screen
      title={t('title')}
      secondaryHeaderAction={hasBeds ? addAction : undefined}
      headerContent={
        <SegmentedControl
          kind="tabs"
          label={t('views.label')}
          choices={VIEW_NAMES.map((value) => ({ value, label: t(`views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      }
    >
      <DeferredMount key={visibleView}>
        <CalendarView view={visibleView} chosenDate={chosenDate} onChooseDate={setChosenDate} />
      </DeferredMount>
    </Screen>
  );
}
