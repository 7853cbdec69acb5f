import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { CropFit } from '../../../domain/sowing/cropOutlook';

export function useCropNavigation({ crop, bed }: Pick<CropFit, 'crop' | 'bed'>) {
  const { t } = useTranslation('sowing');
  const navigation = useNavigation();
  const params = { bedId: bed.id, cropId: crop.id };
  return {
    openCrop: () => navigation.navigate('CropDetail', params),
    addAction: {
      label: t('addCrop', { crop: crop.name }),
      onPress: () => navigation.navigate('PlantingEditor', params),
    },
  };
}
