import { useTranslation } from 'react-i18next';
import { FREE_IDENTIFICATIONS_PER_MONTH } from '../../domain/identification/allowance';
import { useAppState } from '../hooks/useAppContext';
import { AppText } from '../ui/AppText';
import { EntryAnimation } from '../ui/EntryAnimation';
import { Column } from '../ui/Stack';
import { ConnectionErrorCard, LoadingCard } from '../ui/StateCard';
import { PaidFeatureList } from './PaidFeatureList';
import type { PaidFeature } from './paidFeatures';
import { PaywallHero } from './PaywallHero';
import { PurchasePanel } from './PurchasePanel';
import { RestoreButton } from './RestoreButton';
import { SubscriptionTerms } from './SubscriptionTerms';
import { useProducts } from './useProducts';

function useHeadline(feature: PaidFeature | undefined): { title: string; message: string } {
  const { t } = useTranslation('paywall');
  const hasLapsed = useAppState((state) => state.settings.hasBeenPro);
  if (hasLapsed) {
    return { title: t('lapsed.title'), message: t('lapsed.message') };
  }
  if (!feature) {
    return { title: t('offer.title'), message: t('offer.message') };
  }
  return {
    title: t('offer.featureTitle', { feature: t(`features.${feature}.title`) }),
    message: t(`features.${feature}.description`, { freeCount: FREE_IDENTIFICATIONS_PER_MONTH }),
  };
}

/** The paywall's content, for a gardener who is not on the paid tier. */
export function SubscriptionOffer({ feature }: { feature?: PaidFeature }) {
  const { t } = useTranslation('paywall');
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
