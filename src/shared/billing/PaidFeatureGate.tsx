import type { ReactNode } from 'react';
import { useAppState } from '../hooks/useAppContext';
import { ScreenScrollView } from '../ui/Screen';
import type { PaidFeature } from './paidFeatures';
import { SubscriptionOffer } from './SubscriptionOffer';

interface PaidFeatureGateProps {
  /** Named in the paywall's headline. */
  feature?: PaidFeature;
  children: ReactNode;
}

/** Goes directly inside a `Screen`. Renders `children` on the paid tier, and the paywall otherwise. */
export function PaidFeatureGate({ feature, children }: PaidFeatureGateProps) {
  const isPro = useAppState((state) => state.settings.isPro);
  if (isPro) {
    return children;
  }
  return (
    <ScreenScrollView>
      <SubscriptionOffer feature={feature} />
    </ScreenScrollView>
  );
}
