import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { PAID_FEATURES, type PaidFeature } from '../../../shared/billing/paidFeatures';
import { useAppState } from '../../../shared/hooks/useAppContext';
import type { ButtonProps } from '../../../shared/ui/Button';
import { ScreenScrollView } from '../../../shared/ui/Screen';
import { StateCard } from '../../../shared/ui/StateCard';

interface ToolEmptyStateProps {
  feature: PaidFeature;
  title: string;
  message: string;
  /** By default, the first step that the garden lacks: a bed, a planting, or a done task. */
  action?: ButtonProps;
}

function useNextStepAction(): ButtonProps {
  const { t } = useTranslation('tools');
  const navigation = useNavigation();
  const { beds, plantings } = useAppState((state) => state.records);
  if (beds.length === 0) {
    return { label: t('addBed'), icon: 'plus', onPress: () => navigation.navigate('BedEditor') };
  }
  if (plantings.length === 0) {
    return { label: t('addPlanting'), icon: 'plus', onPress: () => navigation.navigate('PlantingEditor') };
  }
  return {
    label: t('openCalendar'),
    icon: 'calendar-month-outline',
    onPress: () => navigation.navigate('CalendarTab', { screen: 'Calendar', pop: true }),
  };
}

export function ToolEmptyState({ feature, action, ...textProps }: ToolEmptyStateProps) {
  const nextStepAction = useNextStepAction();
  return (
    <ScreenScrollView>
      <StateCard {...PAID_FEATURES[feature]} {...textProps} action={action ?? nextStepAction} />
    </ScreenScrollView>
  );
}
