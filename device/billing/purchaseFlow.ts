import {
  ErrorCode,
  type ExpoPurchaseError,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type RequestPurchaseProps,
} from "expo-iap";

import type { PurchaseOutcome } from "@/services/billing";

import { fetchEntitlement } from "./entitlement";
import { finishPurchase } from "./transactions";

/** Settles with the first result for `productId`, which can arrive by promise, event or both. */
async function showStoreSheet(productId: string, request: RequestPurchaseProps) {
  const subscriptions: { remove(): void }[] = [];
  try {
    return await new Promise<Purchase | null | undefined>((resolve, reject) => {
      subscriptions.push(
        purchaseUpdatedListener((purchase) => {
          if (purchase.productId === productId) resolve(purchase);
        }),
        // iOS also emits the errors of unrelated queries here.
        purchaseErrorListener((error) => {
          if (error.productId === productId) reject(error);
        }),
      );
      requestPurchase(request).then(
        (result) => resolve(Array.isArray(result) ? result[0] : result),
        reject,
      );
    });
  } finally {
    for (const subscription of subscriptions) subscription.remove();
  }
}

async function getErrorOutcome({ code }: ExpoPurchaseError): Promise<PurchaseOutcome> {
  switch (code) {
    case ErrorCode.UserCancelled:
      return "cancelled";
    case ErrorCode.DeferredPayment:
    case ErrorCode.Pending:
      return "pending";
    case ErrorCode.AlreadyOwned:
      return (await fetchEntitlement()).isPro ? "purchased" : "failed";
    default:
      return "failed";
  }
}

/** Has no timeout, because the user may keep the store sheet open for any duration. */
export async function runPurchaseFlow(
  productId: string,
  request: RequestPurchaseProps,
): Promise<PurchaseOutcome> {
  try {
    const purchase = await showStoreSheet(productId, request);
    if (!purchase || purchase.purchaseState === "unknown") return "failed";
    void finishPurchase(purchase);
    return purchase.purchaseState;
  } catch (error) {
    return getErrorOutcome(error as ExpoPurchaseError);
  }
}
