import { useTranslation } from 'react-i18next';
import { PaidFeatureGate } from '../../../shared/billing/PaidFeatureGate';
import { Screen } from '../../../shared/ui/Screen';
import { LearnedDtmList } from '../components/learned/LearnedDtmList';

export function LearnedDtmPage() {
  const { t } = useTranslation('tools');
  return (
    <Screen title={t('learned.title')} subtitle={t('learned.subtitle')}>
      <PaidFeatureGate feature="learnedDtm">
        <LearnedDtmList />
      </PaidFeatureGate>
    </Screen>
  );
}
