import { useTranslation } from 'react-i18next';
import { PaidFeatureGate } from '../../../shared/billing/PaidFeatureGate';
import { Screen } from '../../../shared/ui/Screen';
import { RotationList } from '../components/rotation/RotationList';

export function RotationGuardPage() {
  const { t } = useTranslation('tools');
  return (
    <Screen title={t('rotation.title')} subtitle={t('rotation.subtitle')}>
      <PaidFeatureGate feature="rotationGuard">
        <RotationList />
      </PaidFeatureGate>
    </Screen>
  );
}
