import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Bed } from '../../../domain/records/bed';
import { useAppState } from '../../../shared/hooks/useAppContext';
import type { PageProps } from '../../../shared/navigation/routes';
import { MissingRecordScreen } from '../../../shared/ui/MissingRecordScreen';
import { Screen, ScreenScrollView } from '../../../shared/ui/Screen';
import { selectBedObstacles } from '../../../store/bedSelectors';
import { selectBedsById } from '../../../store/gardenSelectors';
import { RibbonControls } from '../components/RibbonControls';
import { RibbonLegendSheet } from '../components/RibbonLegendSheet';
import { RibbonPlan } from '../components/RibbonPlan';
import { useRibbonModel } from '../hooks/useRibbonModel';

function SunRibbon({ bed }: { bed: Bed }) {
  const obstacles = useAppState((state) => selectBedObstacles(state, bed.id));
  const model = useRibbonModel(bed, obstacles);
  return (
    <ScreenScrollView>
      <RibbonPlan model={model} />
      <RibbonControls model={model} />
    </ScreenScrollView>
  );
}

export function SunRibbonPage({ route }: PageProps<'SunRibbon'>) {
  const { t } = useTranslation('sunRibbon');
  const bed = useAppState((state) => selectBedsById(state).get(route.params.bedId));
  const [isLegendOpen, setIsLegendOpen] = useState(false);
  if (!bed) {
    return <MissingRecordScreen />;
  }
  return (
    <Screen
      title={t('title')}
      subtitle={bed.name}
      headerAction={{
        icon: 'information-outline',
        label: t('legend.title'),
        onPress: () => setIsLegendOpen(true),
      }}
    >
      <SunRibbon bed={bed} />
      {isLegendOpen && <RibbonLegendSheet onClose={() => setIsLegendOpen(false)} />}
    </Screen>
  );
}
