import { useTranslation } from 'react-i18next';
import { countDaysBetween, toIsoDate, type IsoDate } from '../../../domain/dates/isoDate';
import { ManageSubscriptionButton } from '../../../shared/billing/ManageSubscriptionButton';
import { PaidFeatureList } from '../../../shared/billing/PaidFeatureList';
import { PaywallHero } from '../../../shared/billing/PaywallHero';
import { SubscriptionTerms } from '../../../shared/billing/SubscriptionTerms';
import { formatDayOrFullDate } from '../../../shared/format/dateText';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { AppText } from '../../../shared/ui/AppText';
import { Badge } from '../../../shared/ui/Badge';
import { Card } from '../../../shared/ui/Card';
import { ListRow } from '../../../shared/ui/ListRow';
import { Column, Row } from '../../../shared/ui/Stack';
import type { AppState } from '../../../store/appContext';

/** Null outside a trial, and also when the stored end has passed while the store was unreachable. */
function selectTrialEndDate({ settings, today }: AppState): IsoDate | null {
  const endDate = settings.trialEndsAt && toIsoDate(new Date(settings.trialEndsAt));
  return endDate && endDate >= today ? endDate : null;
}

export function ActiveSubscription() {
  const { t } = useTranslation('paywall', { keyPrefix: 'active' });
  const today = useAppState((state) => state.today);
  const trialEndDate = useAppState(selectTrialEndDate);

  return (
    <Column gap="md">
      <PaywallHero title={t('title')} message={t('message')} />
      <Card>
        {trialEndDate ? (
          <>
            <Row>
              <Badge
                accent="yellow"
                label={t('daysLeft', { count: countDaysBetween(today, trialEndDate) })}
              />
            </Row>
            <ListRow
              icon="calendar-clock"
              accent="yellow"
              title={t('trial', { date: formatDayOrFullDate(trialEndDate, today) })}
              subtitle={t('trialDetail')}
            />
          </>
        ) : (
          <ListRow icon="check-decagram-outline" title={t('subscribed')} subtitle={t('subscribedDetail')} />
        )}
        <ManageSubscriptionButton />
      </Card>
      <PaidFeatureList />
      <AppText tone="secondary" align="center">
        {t('recordsStay')}
      </AppText>
      <SubscriptionTerms />
    </Column>
  );
}
