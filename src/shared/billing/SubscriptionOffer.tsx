import { useTranslation } from 'react-i18next';
import { useAppState } from '../hooks/useAppContext';
import { AppText } from '../ui/AppText';
import { EntryAnimation } from '../ui/EntryAnimation';
import { Column } from '../ui/Stack';
import { ConnectionErrorCard, LoadingCard } from '../ui/StateCard';
import { ManageSubscriptionButton } from './ManageSubscriptionButton';
import { PaidFeatureList } from './PaidFeatureList';
import type { PaidFeature } from './paidFeatures';
import { PaywallHero } from './PaywallHero';
import { PurchasePanel } from './PurchasePanel';
import { RestoreButton } from './RestoreButton';
import { SubscriptionTerms } from './SubscriptionTerms';
import { useHeadline } from './useHeadline';
import { useProducts } from './useProducts';

/** The paywall's content, for a gardener who is not on the paid tier. */
export function SubscriptionOffer({ feature }: { feature?: PaidFeature }) {
  const { t } = useTranslation('paywall');
  const hasLapsed = useAppState((state) => state.settings.hasBeenPro);
  const headline = useHeadline(feature);
  const { productsResult, reloadProducts } = useProducts();

  return (
    <Column gap="md">
      <EntryAnimation>
        <PaywallHero {...headline} />
      </EntryAnimation>
      <EntryAnimation index={1}>
        <Column gap="xs">
          {!productsResult && <LoadingCard title={t('loading')} />}
          {productsResult?.isOk === false && (
            <ConnectionErrorCard message={t('unreachable')} onRetry={reloadProducts} />
          )}
          {productsResult?.isOk && <PurchasePanel products={productsResult.value} />}
          <RestoreButton />
          {/* A subscription that is paused or whose payment failed is resumed in the store. */}
          {hasLapsed && <ManageSubscriptionButton />}
        </Column>
      </EntryAnimation>
      <EntryAnimation index={2}>
        <PaidFeatureList />
      </EntryAnimation>
      <AppText tone="secondary" align="center">
        {t('alwaysFree')}
      </AppText>
      <SubscriptionTerms />
    </Column>
  );
}
