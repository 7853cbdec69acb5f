import { useTranslation } from 'react-i18next';
import { PaidFeatureGate } from '../../../shared/billing/PaidFeatureGate';
import type { PageProps } from '../../../shared/navigation/routes';
import { Screen } from '../../../shared/ui/Screen';
import { FitCheckList } from '../components/fit/FitCheckList';

export function FitCheckPage({ route: { params } }: PageProps<'FitCheck'>) {
  const { t } = useTranslation('tools');
  return (
    <Screen title={t('fit.title')} subtitle={t('fit.subtitle')}>
      <PaidFeatureGate feature="fitCheck">
        <FitCheckList key={params?.cropId} initialCropId={params?.cropId} />
      </PaidFeatureGate>
    </Screen>
  );
}
