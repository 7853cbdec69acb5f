import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { findMatchingCrops } from '../../../domain/identification/cropMatch';
import type { Crop } from '../../../domain/records/crop';
import type { Identification } from '../../../domain/records/identification';
import { useAppState } from '../../../shared/hooks/useAppContext';
import type { PlantingEditorParams } from '../../../shared/navigation/routes';
import { Button } from '../../../shared/ui/Button';
import { selectCrops } from '../../../store/cropSelectors';
import { getAnswerNames } from './answerText';

/** A genus never preselects a crop, even its only one: the photo may show a wild relative. */
function buildEditorParams(identification: Identification, crops: Crop[]): PlantingEditorParams {
  if (crops.length === 0) {
    return {
      customCrop: {
        name: getAnswerNames(identification).name,
        scientificName: identification.scientificName,
      },
    };
  }
  const isCropCertain = crops.length === 1 && identification.rank === 'species';
  return isCropCertain ? { cropId: crops[0].id } : { cropIds: crops.map((crop) => crop.id) };
}

export function AddPlantingButton({ identification }: { identification: Identification }) {
  const { t } = useTranslation('identify');
  const navigation = useNavigation();
  const crops = useAppState(selectCrops);

  function openEditor() {
    navigation.navigate(
      'PlantingEditor',
      buildEditorParams(identification, findMatchingCrops(crops, identification)),
    );
  }

  return <Button icon="sprout" label={t('result.addPlanting')} onPress={openEditor} />;
}
