import { useTranslation } from 'react-i18next';
import { PaidFeatureGate } from '../../../shared/billing/PaidFeatureGate';
import type { PageProps } from '../../../shared/navigation/routes';
import { Screen } from '../../../shared/ui/Screen';
import { LadderPlanner } from '../components/ladder/LadderPlanner';

export function SuccessionLadderPage({ route: { params } }: PageProps<'SuccessionLadder'>) {
  const { t } = useTranslation('tools');
  return (
    <Screen title={t('ladder.title')} subtitle={t('ladder.subtitle')}>
      <PaidFeatureGate feature="successionLadder">
        <LadderPlanner key={`${params?.bedId}/${params?.cropId}`} {...params} />
      </PaidFeatureGate>
    </Screen>
  );
}
