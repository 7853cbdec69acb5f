import { useTranslation } from 'react-i18next';
import { PaidFeatureGate } from '../../../shared/billing/PaidFeatureGate';
import { Screen } from '../../../shared/ui/Screen';
import { LeaderboardList } from '../components/leaderboard/LeaderboardList';

export function LeaderboardPage() {
  const { t } = useTranslation('tools');
  return (
    <Screen title={t('leaderboard.title')} subtitle={t('leaderboard.subtitle')}>
      <PaidFeatureGate feature="leaderboard">
        <LeaderboardList />
      </PaidFeatureGate>
    </Screen>
  );
}
