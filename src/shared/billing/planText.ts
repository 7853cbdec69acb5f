import { i18n } from '../../i18n/i18n';
import type { BillingPeriod, BillingProduct } from '../../services/billing';

/** "Yearly" */
export function formatPlanName({ unit, count }: BillingPeriod): string {
  return i18n.t(`paywall:planNames.${unit}`, { count });
}

/** "a year" */
export function formatInterval({ unit, count }: BillingPeriod): string {
  return i18n.t(`paywall:intervals.${unit}`, { count });
}

/** "14 days free" */
export function formatTrialLength({ unit, count }: BillingPeriod): string {
  return i18n.t(`paywall:trialLengths.${unit}`, { count });
}

/** "14 days free, then £19.99 a year. Renews until you cancel." */
export function formatPlanSummary({ displayPrice, period, trialPeriod }: BillingProduct): string {
  const price = i18n.t('paywall:price', { price: displayPrice, interval: formatInterval(period) });
  return trialPeriod
    ? i18n.t('paywall:trialSummary', { trial: formatTrialLength(trialPeriod), price })
    : i18n.t('paywall:summary', { price });
}
