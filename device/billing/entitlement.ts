import { type ActiveSubscription, getActiveSubscriptions } from "expo-iap";

import type { StoreEntitlement } from "@/services/billing";

import { PRODUCT_IDS } from "./products";

/** Returns null on Android, where Play reports no expiry. */
function getExpiry({ expirationDateIOS, renewalInfoIOS }: ActiveSubscription): number | null {
  if (!expirationDateIOS) return null;
  return Math.max(expirationDateIOS, renewalInfoIOS?.gracePeriodExpirationDate ?? 0);
}

/** On iOS, `isActive` is false during the billing grace period. */
function isEntitled(subscription: ActiveSubscription): boolean {
  return subscription.isActive || (getExpiry(subscription) ?? 0) > Date.now();
}

export async function fetchEntitlement(): Promise<StoreEntitlement> {
  const subscriptions = await getActiveSubscriptions(PRODUCT_IDS);
  const [latest] = subscriptions
    .filter(isEntitled)
    .sort((first, second) => (getExpiry(second) ?? 0) - (getExpiry(first) ?? 0));
  return latest
    ? { isPro: true, productId: latest.productId, expiresAt: getExpiry(latest) }
    : { isPro: false, productId: null, expiresAt: null };
}
