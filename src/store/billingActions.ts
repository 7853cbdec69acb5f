import type { BillingProduct, BillingStatus, PurchaseOutcome } from '../services/billing';
import { awaitServiceResult, type ServiceResult } from '../services/serviceResult';
import type { AppContext } from './appContext';
import { updateSettings } from './settingsActions';

export type PurchaseResult = PurchaseOutcome['outcome'] | 'failed';
export type RestoreResult = 'restored' | 'nothingToRestore' | 'cancelled' | 'failed';

/** A purchase or restore waits for the buyer to sign in or enter a card, which can take minutes. */
const STORE_SHEET_TIMEOUT_MS = 15 * 60_000;

async function applyStatus(context: AppContext, { isPro, trialEndsAt }: BillingStatus): Promise<void> {
  const current = context.store.getState().settings;
  if (current.isPro === isPro && current.trialEndsAt === trialEndsAt) {
    return;
  }
  const update = { isPro, trialEndsAt, hasBeenPro: current.hasBeenPro || current.isPro || isPro };
  try {
    await updateSettings(context, update);
  } catch {
    // The settings only cache the store's answer, so a full disk must not withhold a paid feature.
    context.store.setState(({ settings }) => ({ settings: { ...settings, ...update } }));
  }
}

/** Never rejects. A refusal, timeout or unreachable store leaves `isPro` unchanged. */
export async function refreshBillingStatus(context: AppContext): Promise<void> {
  const wasPro = context.store.getState().settings.isPro;
  const result = await awaitServiceResult(context.services.billing.getStatus());
  // Closing the purchase sheet brings the app to the foreground, so this answer can predate a purchase.
  const isStale = context.store.getState().settings.isPro !== wasPro;
  if (result.isOk && !isStale) {
    await applyStatus(context, result.value);
  }
}

export function fetchProducts(context: AppContext): Promise<ServiceResult<BillingProduct[]>> {
  return awaitServiceResult(context.services.billing.getProducts());
}

export async function purchaseProduct(context: AppContext, productId: string): Promise<PurchaseResult> {
  const pendingResult = context.services.billing.purchaseProduct(productId);
  const result = await awaitServiceResult(pendingResult, STORE_SHEET_TIMEOUT_MS);
  if (!result.isOk) {
    return 'failed';
  }
  if (result.value.outcome === 'purchased') {
    await applyStatus(context, result.value.status);
  }
  return result.value.outcome;
}

export async function restorePurchases(context: AppContext): Promise<RestoreResult> {
  const result = await awaitServiceResult(
    context.services.billing.restorePurchases(),
    STORE_SHEET_TIMEOUT_MS,
  );
  if (!result.isOk) {
    return result.errorCode === 'cancelled' ? 'cancelled' : 'failed';
  }
  await applyStatus(context, result.value);
  return result.value.isPro ? 'restored' : 'nothingToRestore';
}
