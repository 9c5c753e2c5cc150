import { SECOND_MS } from "@/constants/time";
import type { PurchaseOutcome } from "@/services/billing";
import { withTimeout } from "@/services/withTimeout";

import type { StoreContext } from "./storeContext";

export const STORE_TIMEOUT_MS = 8 * SECOND_MS;

/** "unconfirmed": the store took the purchase but has not reported the subscription yet. */
export type BillingResult =
  PurchaseOutcome | "unconfirmed" | "restored" | "no-purchase" | "unavailable";

export function createProStore({ billing, clock, records, time }: StoreContext) {
  let startedCheckCount = 0;
  let appliedCheckIndex = 0;

  /** Resolves to `isPro`, or to undefined after a failed check, which changes nothing. */
  async function refreshEntitlement(): Promise<boolean | undefined> {
    const checkIndex = ++startedCheckCount;
    const entitlement = await withTimeout(billing.getEntitlement(), STORE_TIMEOUT_MS).catch(
      () => undefined,
    );
    // A slow check from before a purchase must not overwrite the one made after it.
    if (entitlement && checkIndex > appliedCheckIndex) {
      appliedCheckIndex = checkIndex;
      records.setSingleton("entitlement", { ...entitlement, lastCheckedAt: clock.getWallTime() });
    }
    return entitlement?.isPro;
  }

  async function buyPlan(productId: string): Promise<BillingResult> {
    const outcome = await billing.buy(productId).catch(() => "failed" as const);
    if (outcome !== "purchased") return outcome;
    return (await refreshEntitlement()) ? "purchased" : "unconfirmed";
  }

  async function restorePurchases(): Promise<BillingResult> {
    // `restore` can show a sign-in prompt and so has no timeout; this check finds a hung store.
    let isPro = await refreshEntitlement();
    if (isPro === false) isPro = await billing.restore().then(refreshEntitlement, () => undefined);
    if (isPro === undefined) return "unavailable";
    return isPro ? "restored" : "no-purchase";
  }

  function manageSubscription(): Promise<BillingResult | undefined> {
    const { productId } = records.state.getState().entitlement;
    return billing.openSubscriptionSettings(productId).then(
      () => undefined,
      () => "unavailable",
    );
  }

  billing.onPurchaseUpdate(() => void refreshEntitlement());
  time.onForegroundChange((isForeground) => {
    if (isForeground) void refreshEntitlement();
  });

  return {
    buyPlan,
    restorePurchases,
    loadPlans: () => withTimeout(billing.getPlans(), STORE_TIMEOUT_MS),
    manageSubscription,
  };
}
