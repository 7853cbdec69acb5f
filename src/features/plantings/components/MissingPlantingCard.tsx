import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StateCard } from '../../../shared/ui/StateCard';

/** For a page that was left open in one tab while its planting was deleted in another. */
export function MissingPlantingCard() {
  const { t } = useTranslation('plantings');
  const navigation = useNavigation();
  return (
    <StateCard
      icon="sprout-outline"
      title={t('missing.title')}
      action={{ label: t('missing.action'), onPress: navigation.goBack }}
    />
  );
}
