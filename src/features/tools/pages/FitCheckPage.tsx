import { useTranslation } from 'react-i18next';
import { PaidFeatureGate } from '../../../shared/billing/PaidFeatureGate';
import { Screen } from '../../../shared/ui/Screen';
import { FitCheckList } from '../components/fit/FitCheckList';

export function FitCheckPage() {
  const { t } = useTranslation('tools');
  return (
    <Screen title={t('fit.title')} subtitle={t('fit.subtitle')}>
      <PaidFeatureGate feature="fitCheck">
        <FitCheckList />
      </PaidFeatureGate>
    </Screen>
  );
}
