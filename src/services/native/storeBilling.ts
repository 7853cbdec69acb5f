import { add } from 'date-fns/add';
import type { Billing, BillingPeriod, BillingProduct, BillingStatus } from '../billing';
import type { Clock } from '../clock';
import type { Spec, StoreEntitlement, StoreProduct } from './specs/NativeStoreBilling';

/** The same in App Store Connect and Play Console. The paywall lists them in this order. */
const PRODUCT_IDS = ['pro_yearly', 'pro_monthly'];

const STORE_URLS = {
  ios: {
    manageSubscriptionUrl: 'https://apps.apple.com/account/subscriptions',
    termsUrl: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
  },
  android: {
    manageSubscriptionUrl: 'https://play.google.com/store/account/subscriptions',
    termsUrl: 'https://play.google.com/about/play-terms/',
  },
};

const PERIOD_UNITS: Record<string, BillingPeriod['unit']> = { D: 'day', W: 'week', M: 'month', Y: 'year' };

interface StoreBillingOptions {
  storeModule: Spec;
  platform: keyof typeof STORE_URLS;
  clock: Clock;
}

function parsePeriod(isoDuration: string): BillingPeriod {
  const [, count, designator] = /^P(\d+)([DWMY])$/.exec(isoDuration) ?? [];
  if (count) {
    return { unit: PERIOD_UNITS[designator], count: Number(count) };
  }
  // Google Play writes a trial of 10 days as P1W3D.
  const [, weekCount, dayCount] = /^P(\d+)W(\d+)D$/.exec(isoDuration) ?? [];
  if (weekCount) {
    return { unit: 'day', count: Number(weekCount) * 7 + Number(dayCount) };
  }
  throw new RangeError(`isoDuration must be an ISO 8601 duration such as P1M, received ${isoDuration}`);
}

function parseProduct({ period, trialPeriod, ...product }: StoreProduct): BillingProduct {
  return {
    ...product,
    period: parsePeriod(period),
    trialPeriod: trialPeriod ? parsePeriod(trialPeriod) : null,
  };
}

function getTrialEnd({ purchasedAtMs, trialEndsAtMs, trialPeriod }: StoreEntitlement): Date | null {
  if (trialPeriod) {
    const { unit, count } = parsePeriod(trialPeriod);
    return add(purchasedAtMs, { [`${unit}s`]: count });
  }
  return trialEndsAtMs ? new Date(trialEndsAtMs) : null;
}

export function createStoreBilling({ storeModule, platform, clock }: StoreBillingOptions): Billing {
  async function readStatus(): Promise<BillingStatus> {
    const entitlement = await storeModule.getEntitlement(PRODUCT_IDS);
    if (!entitlement) {
      return { isPro: false, trialEndsAt: null };
    }
    const trialEnd = getTrialEnd(entitlement);
    return {
      isPro: true,
      trialEndsAt: trialEnd && trialEnd > clock.getNow() ? trialEnd.toISOString() : null,
    };
  }

  return {
    ...STORE_URLS[platform],

    getStatus: async () => ({ isOk: true, value: await readStatus() }),

    async getProducts() {
      // Neither store keeps the order of the request.
      const storeProducts = await storeModule.getProducts(PRODUCT_IDS);
      const products = PRODUCT_IDS.flatMap((id) => storeProducts.filter(({ productId }) => productId === id));
      return products.length > 0
        ? { isOk: true, value: products.map(parseProduct) }
        : { isOk: false, errorCode: 'noProducts' };
    },

    async purchaseProduct(productId) {
      const outcome = await storeModule.purchaseProduct(productId);
      if (outcome === 'pending' || outcome === 'cancelled') {
        return { isOk: true, value: { outcome } };
      }
      if (outcome !== 'purchased') {
        return { isOk: false, errorCode: 'unknownOutcome' };
      }
      // The buyer has paid, so a failed or lagging entitlement query costs only the trial's end date.
      const status = await readStatus().catch(() => null);
      return {
        isOk: true,
        value: { outcome, status: { isPro: true, trialEndsAt: status?.trialEndsAt ?? null } },
      };
    },

    async restorePurchases() {
      const isSynced = await storeModule.syncPurchases();
      return isSynced ? { isOk: true, value: await readStatus() } : { isOk: false, errorCode: 'cancelled' };
    },
  };
}
