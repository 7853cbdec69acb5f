import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ListRenderItemInfo } from 'react-native';
import type { Bed } from '../../../domain/records/bed';
import type { Planting } from '../../../domain/records/planting';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { PlantingTile } from '../../../shared/plantings/PlantingTile';
import { EntryAnimation } from '../../../shared/ui/EntryAnimation';
import { ScreenList } from '../../../shared/ui/Screen';
import { StateCard } from '../../../shared/ui/StateCard';
import { selectBedPlantings } from '../../../store/plantingSelectors';

function renderPlanting({ item, index }: ListRenderItemInfo<Planting>) {
  return (
    <EntryAnimation index={index}>
      <PlantingTile planting={item} />
    </EntryAnimation>
  );
}

export function BedPlantingsView({ bed }: { bed: Bed }) {
  const { t } = useTranslation('bedDetail');
  const navigation = useNavigation();
  const { current } = useAppState((state) => selectBedPlantings(state, bed.id));
  return (
    <ScreenList
      data={current}
      renderItem={renderPlanting}
      ListEmptyComponent={
        <StateCard
          icon="sprout"
          title={t('plantings.emptyTitle')}
          message={t('plantings.emptyMessage')}
          action={{
            label: t('plantings.browse'),
            onPress: () => navigation.navigate('BedCrops', { bedId: bed.id }),
          }}
        />
      }
    />
  );
}
