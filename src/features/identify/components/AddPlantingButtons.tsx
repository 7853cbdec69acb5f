import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { findMatchingCrops } from '../../../domain/identification/cropMatch';
import type { Identification } from '../../../domain/records/identification';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { Button } from '../../../shared/ui/Button';
import { selectCrops } from '../../../store/cropSelectors';
import { getAnswerNames } from './answerText';

export function AddPlantingButtons({ identification }: { identification: Identification }) {
  const { t } = useTranslation('identify');
  const navigation = useNavigation();
  const crops = useAppState(selectCrops);
  const cropIds = useMemo(
    () => findMatchingCrops(crops, identification).map((crop) => crop.id),
    [crops, identification],
  );

  function addCustomCrop() {
    const customCrop = {
      name: getAnswerNames(identification).name,
      scientificName: identification.scientificName,
    };
    navigation.navigate('PlantingEditor', { customCrop });
  }

  function addMatchingCrop() {
    navigation.navigate('PlantingEditor', cropIds.length === 1 ? { cropId: cropIds[0] } : { cropIds });
  }

  const hasMatch = cropIds.length > 0;
  // The photo of a genus may show a wild or ornamental relative of its crops.
  const mayBeRelative = hasMatch && identification.rank === 'genus';
  return (
    <>
      <Button
        icon="sprout"
        label={t('result.addPlanting')}
        onPress={hasMatch ? addMatchingCrop : addCustomCrop}
      />
      {mayBeRelative && (
        <Button variant="secondary" icon="plus" label={t('result.addCustomCrop')} onPress={addCustomCrop} />
      )}
    </>
  );
}
