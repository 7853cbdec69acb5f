import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BillingProduct } from '../../services/billing';
import { purchaseProduct, type PurchaseResult } from '../../store/billingActions';
import { useActionRunner } from '../hooks/useActionRunner';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useSnackbar } from '../overlays/snackbar';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Column } from '../ui/Stack';
import { PendingPurchaseCard } from './PendingPurchaseCard';
import { PlanOption } from './PlanOption';
import { formatPlanSummary } from './planText';

/** `products` holds at least one plan. The first is preselected. */
export function PurchasePanel({ products }: { products: BillingProduct[] }) {
  const { t } = useTranslation('paywall');
  const { showMessage } = useSnackbar();
  const { runAction, isRunning } = useActionRunner();
  const isLargeText = useIsLargeText();
  const [selectedProduct, setSelectedProduct] = useState(products[0]);
  const [purchaseResult, setPurchaseResult] = useState<PurchaseResult | null>(null);

  function startPurchase() {
    runAction(async (context) => {
      setPurchaseResult(null);
      const result = await purchaseProduct(context, selectedProduct.productId);
      setPurchaseResult(result);
      if (result === 'purchased') {
        showMessage(t('welcome'));
      }
    });
  }

  // Hiding the plans prevents a second purchase while the first is open.
  if (purchaseResult === 'pending') {
    return <PendingPurchaseCard />;
  }

  return (
    <Column gap="md">
      <Column
        role="radiogroup"
        aria-label={t('plansLabel')}
        gap="sm"
        style={{ flexDirection: isLargeText ? 'column' : 'row' }}
      >
        {products.map((product) => (
          <Column key={product.productId} isFlexible={!isLargeText}>
            <PlanOption
              product={product}
              isSelected={product === selectedProduct}
              onSelect={() => setSelectedProduct(product)}
            />
          </Column>
        ))}
      </Column>
      <AppText variant="caption" tone="secondary" align="center">
        {formatPlanSummary(selectedProduct)}
      </AppText>
      {purchaseResult === 'cancelled' && <Notice message={t('cancelled')} />}
      {purchaseResult === 'failed' && <Notice kind="error" message={t('failed')} />}
      <Button
        label={t(selectedProduct.trialPeriod ? 'startTrial' : 'subscribe')}
        isBusy={isRunning}
        onPress={startPurchase}
      />
    </Column>
  );
}
