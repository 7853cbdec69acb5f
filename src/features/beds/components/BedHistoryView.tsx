import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatSeason } from '../../../domain/dates/season';
import type { Bed } from '../../../domain/records/bed';
import type { Planting } from '../../../domain/records/planting';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { PlantingTile } from '../../../shared/plantings/PlantingTile';
import { Button } from '../../../shared/ui/Button';
import { EntryAnimation } from '../../../shared/ui/EntryAnimation';
import { ScreenList } from '../../../shared/ui/Screen';
import { SectionHeading } from '../../../shared/ui/SectionHeading';
import { Column } from '../../../shared/ui/Stack';
import { StateCard } from '../../../shared/ui/StateCard';
import { selectCropsById } from '../../../store/cropSelectors';
import { selectHemisphere } from '../../../store/gardenSelectors';
import { selectBedPlantings } from '../../../store/plantingSelectors';
import { PaidToolLink } from './PaidToolLink';

const PastPlanting = memo(function PastPlanting({ planting }: { planting: Planting }) {
  const { t } = useTranslation('bedDetail');
  const navigation = useNavigation();
  const cropName = useAppState((state) => selectCropsById(state).get(planting.cropId)?.name ?? '');
  return (
    <Column>
      <PlantingTile planting={planting} />
      <Button
        variant="text"
        icon="repeat"
        label={t('history.repeat', { crop: cropName })}
        onPress={() => navigation.navigate('PlantingEditor', { repeatPlantingId: planting.id })}
        style={styles.repeatButton}
      />
    </Column>
  );
});

export function BedHistoryView({ bed }: { bed: Bed }) {
  const { t } = useTranslation('bedDetail');
  const navigation = useNavigation();
  const hemisphere = useAppState(selectHemisphere);
  const { past } = useAppState((state) => selectBedPlantings(state, bed.id));
  return (
    <ScreenList
      data={past}
      renderItem={({ item, index }) => (
        <EntryAnimation index={index}>
          <Column gap="sm">
            {item.season !== past[index - 1]?.season && (
              <SectionHeading title={formatSeason(hemisphere, item.season)} />
            )}
            <PastPlanting planting={item} />
          </Column>
        </EntryAnimation>
      )}
      ListHeaderComponent={
        past.length > 0 ? (
          <PaidToolLink feature="rotationGuard" onPress={() => navigation.navigate('RotationGuard')} />
        ) : undefined
      }
      ListEmptyComponent={
        <StateCard icon="history" title={t('history.emptyTitle')} message={t('history.emptyMessage')} />
      }
    />
  );
}

const styles = StyleSheet.create({ repeatButton: { alignSelf: 'flex-end', maxWidth: '100%' } });
