import {
  deepLinkToSubscriptions,
  initConnection,
  purchaseUpdatedListener,
  restorePurchases,
} from "expo-iap";
import { getNetworkStateAsync } from "expo-network";

import type { Billing } from "@/services/billing";
import { withTimeout } from "@/services/withTimeout";

import { fetchEntitlement } from "./entitlement";
import { fetchPlans, fetchPurchaseRequest } from "./products";
import { runPurchaseFlow } from "./purchaseFlow";
import { finishOutstandingPurchases, finishPurchase } from "./transactions";

/** Bounds the steps before a store sheet, since the caller cannot time out `buy` or `restore`. */
const PREPARATION_TIMEOUT_MS = 20_000;

/**
 * Runs before every query. The native side reuses a live connection and reopens a dropped one,
 * whereas a promise cached here would keep a hung or failed attempt.
 */
async function connectToStore(): Promise<void> {
  if (!(await initConnection())) throw new Error("initConnection returned false.");
}

export function createBilling(): Billing {
  const updateHandlers = new Set<() => void>();
  let isBuying = false;

  // Also receives the purchase that `buy` makes. Finishing and refreshing are both idempotent.
  purchaseUpdatedListener((purchase) => {
    if (purchase.purchaseState !== "purchased") return;
    void finishPurchase(purchase);
    for (const handler of updateHandlers) handler();
  });

  return {
    async getPlans() {
      await connectToStore();
      return fetchPlans();
    },

    async buy(productId) {
      if (isBuying) return "failed";
      isBuying = true;
      try {
        const request = await withTimeout(
          connectToStore().then(() => fetchPurchaseRequest(productId)),
          PREPARATION_TIMEOUT_MS,
        );
        return await runPurchaseFlow(productId, request);
      } catch {
        return "failed";
      } finally {
        isBuying = false;
      }
    },

    async restore() {
      await withTimeout(connectToStore(), PREPARATION_TIMEOUT_MS);
      await restorePurchases();
    },

    async getEntitlement() {
      // Connecting first starts the purchase events even when the app launches offline.
      await connectToStore();
      const { isConnected } = await getNetworkStateAsync();
      if (!isConnected)
        throw new Error("The device is offline, so the store's cache may be stale.");
      void finishOutstandingPurchases();
      return fetchEntitlement();
    },

    onPurchaseUpdate(handler) {
      updateHandlers.add(handler);
      return () => {
        updateHandlers.delete(handler);
      };
    },

    openSubscriptionSettings: (productId) => deepLinkToSubscriptions({ skuAndroid: productId }),
  };
}
