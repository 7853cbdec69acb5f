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
  // A genus never preselects a crop, even its only one: the photo may show a wild or ornamental relative.
  const isGenus = identification.rank === 'genus';

  function addCustomCrop() {
    const customCrop = {
      name: getAnswerNames(identification).name,
      scientificName: identification.scientificName,
    };
    navigation.navigate('PlantingEditor', { customCrop });
  }

  function addMatchingCrop() {
    navigation.navigate(
      'PlantingEditor',
      cropIds.length === 1 && !isGenus ? { cropId: cropIds[0] } : { cropIds },
    );
  }

  const hasMatch = cropIds.length > 0;
  return (
    <>
      <Button
        icon="sprout"
        label={t('result.addPlanting')}
        onPress={hasMatch ? addMatchingCrop : addCustomCrop}
      />
      {hasMatch && isGenus && (
        <Button variant="secondary" icon="plus" label={t('result.addCustomCrop')} onPress={addCustomCrop} />
      )}
    </>
  );
}
