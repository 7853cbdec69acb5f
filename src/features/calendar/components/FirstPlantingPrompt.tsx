import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MissingClimateCard } from '../../../shared/climate/MissingClimateCard';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { StateCard } from '../../../shared/ui/StateCard';

/** Says what is missing before the calendar can have a task. Renders nothing once a planting exists. */
export function FirstPlantingPrompt() {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const hasClimate = useAppState((state) => state.records.climateSummaries.length > 0);
  const hasBeds = useAppState((state) => state.records.beds.length > 0);
  const hasPlantings = useAppState((state) => state.records.plantings.length > 0);

  if (!hasClimate) {
    return <MissingClimateCard />;
  }
  if (!hasBeds) {
    return (
      <StateCard
        icon="shovel"
        title={t('noBeds.title')}
        message={t('noBeds.message')}
        action={{ label: t('noBeds.action'), icon: 'plus', onPress: () => navigation.navigate('BedEditor') }}
      />
    );
  }
  return hasPlantings ? null : (
    <StateCard
      icon="seed-outline"
      title={t('noPlantings.title')}
      message={t('noPlantings.message')}
      action={{ label: t('sowNow'), onPress: () => navigation.navigate('SowNow') }}
    />
  );
}
