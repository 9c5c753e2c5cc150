export interface Plan {
  productId: string;
  period: "month" | "year";
  /** The recurring price, formatted by the store. */
  price: string;
}

export type PurchaseOutcome = "purchased" | "pending" | "cancelled" | "failed";

export interface StoreEntitlement {
  isPro: boolean;
  productId: string | null;
  /** Epoch milliseconds, grace period included. Null where the store reports no expiry. */
  expiresAt: number | null;
}

/** Any call may hang. The caller applies timeouts, except to calls that show a store sheet. */
export interface Billing {
  /** Rejects if the store is unreachable or offers no plan. */
  getPlans(): Promise<Plan[]>;
  buy(productId: string): Promise<PurchaseOutcome>;
  /** May prompt for a store sign-in. Read the result with `getEntitlement`. */
  restore(): Promise<void>;
  /** Rejects unless the answer is fresh, so that a device cache cannot renew the offline trust. */
  getEntitlement(): Promise<StoreEntitlement>;
  /** Reports a purchase that completes outside `buy`, such as a pending one or a renewal. */
  onPurchaseUpdate(handler: () => void): () => void;
  openSubscriptionSettings(productId: string | null): Promise<void>;
}
