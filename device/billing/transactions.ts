import {
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  type Purchase,
} from "expo-iap";
import { Platform } from "react-native";

/** Finishes a paid purchase, which Play otherwise refunds after three days. Never rejects. */
export async function finishPurchase(purchase: Purchase): Promise<void> {
  const isAcknowledged = "isAcknowledgedAndroid" in purchase && purchase.isAcknowledgedAndroid;
  if (purchase.purchaseState !== "purchased" || isAcknowledged) return;
  try {
    await finishTransaction({ purchase, isConsumable: false });
  } catch {
    // The store keeps the purchase unfinished, so finishOutstandingPurchases retries it.
  }
}

/** Finishes purchases that arrived without an event or failed to finish. Never rejects. */
export async function finishOutstandingPurchases(): Promise<void> {
  try {
    // On iOS, "pending" transactions are paid but unfinished ones, expired renewals included.
    const purchases =
      Platform.OS === "ios" ? await getPendingTransactionsIOS() : await getAvailablePurchases();
    await Promise.all(purchases.map(finishPurchase));
  } catch {
    // The next entitlement check repeats the query.
  }
}
