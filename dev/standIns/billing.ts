import { DAY_MS } from "@/constants/time";
import type { Billing, Plan } from "@/services/billing";

import { clock } from "./clock";
import { deviceState, isDeviceOffline, onDeviceChange } from "./deviceState";
import { recordOpenedLink } from "./links";

const MONTHLY_PLAN: Plan = { productId: "errand.pro.monthly", period: "month", price: "$2.99" };
const YEARLY_PLAN: Plan = { productId: "errand.pro.yearly", period: "year", price: "$19.99" };

async function reachStore() {
  const { storeStatus } = deviceState.getState();
  if (storeStatus === "hanging") await new Promise(() => {});
  if (storeStatus === "unreachable" || isDeviceOffline())
    throw new Error("The store is unreachable.");
}

export function addPurchase(isOnDevice: boolean, productId = MONTHLY_PLAN.productId) {
  const dayCount = productId === MONTHLY_PLAN.productId ? 30 : 365;
  deviceState.setState({
    purchase: { productId, isOnDevice, expiresAt: clock.getWallTime() + dayCount * DAY_MS },
  });
}

export const billing: Billing = {
  async getPlans() {
    await reachStore();
    return [MONTHLY_PLAN, YEARLY_PLAN];
  },
  async buy(productId) {
    await reachStore();
    const { purchaseOutcome } = deviceState.getState();
    if (purchaseOutcome === "purchased") addPurchase(true, productId);
    return purchaseOutcome;
  },
  async restore() {
    await reachStore();
    deviceState.setState(({ purchase }) => ({
      purchase: purchase && { ...purchase, isOnDevice: true },
    }));
  },
  async getEntitlement() {
    await reachStore();
    const { purchase } = deviceState.getState();
    return purchase?.isOnDevice && purchase.expiresAt > clock.getWallTime()
      ? { isPro: true, productId: purchase.productId, expiresAt: purchase.expiresAt }
      : { isPro: false, productId: null, expiresAt: null };
  },
  onPurchaseUpdate: (handler) => onDeviceChange("purchase", handler),
  openSubscriptionSettings: async () => recordOpenedLink("(store subscriptions)"),
};
