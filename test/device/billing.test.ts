import {
  deferNextCall,
  nativeNetwork,
  nativeStore,
  resetNativeBilling,
} from "./mocks/nativeBilling";

import { Linking } from "react-native";

import { createBilling } from "../../device/billing";
import {
  acknowledgedAndroidPurchase,
  androidPurchase,
  androidSubscription,
  createAndroidProduct,
  createIosSubscription,
  createUnavailableAndroidProduct,
  iosPurchase,
  MONTHLY_ID,
  NEXT_WEEK,
  NEXT_YEAR,
  NOW,
  pendingAndroidPurchase,
  YEARLY_ID,
  YESTERDAY,
} from "./fixtures/billing";

const FREE = { isPro: false, productId: null, expiresAt: null };

function setUpBilling(os) {
  resetNativeBilling(os);
  return createBilling();
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

describe("getPlans", () => {
  test.each(["ios", "android"])("lists the recurring prices, monthly first, on %s", async (os) => {
    expect(await setUpBilling(os).getPlans()).toEqual([
      { productId: MONTHLY_ID, period: "month", price: "$2.99" },
      { productId: YEARLY_ID, period: "year", price: "$24.99" },
    ]);
  });

  test("queries subscriptions, not one-time products", async () => {
    await setUpBilling("android").getPlans();
    expect(nativeStore.fetchProducts).toHaveBeenCalledWith("subs", [MONTHLY_ID, YEARLY_ID]);
  });

  test.each(["not-found", "no-offers-available"])("omits a %s Play product", async (status) => {
    const billing = setUpBilling("android");
    nativeStore.fetchProducts.mockResolvedValue([
      createUnavailableAndroidProduct(MONTHLY_ID, status),
      createAndroidProduct(YEARLY_ID, "$24.99"),
    ]);
    expect(await billing.getPlans()).toMatchObject([{ productId: YEARLY_ID }]);
  });

  test("rejects an empty product list", async () => {
    const billing = setUpBilling("ios");
    nativeStore.fetchProducts.mockResolvedValue([]);
    await expect(billing.getPlans()).rejects.toThrow("offers none");
  });
});

describe("connection", () => {
  test("rejects when initConnection returns false", async () => {
    const billing = setUpBilling("ios");
    nativeStore.initConnection.mockResolvedValue(false);
    await expect(billing.getPlans()).rejects.toThrow("initConnection returned false");
  });

  test("is retried after a rejection", async () => {
    const billing = setUpBilling("android");
    nativeStore.initConnection.mockRejectedValueOnce(new Error("unavailable"));
    await expect(billing.getPlans()).rejects.toThrow("unavailable");
    expect(await billing.getPlans()).toHaveLength(2);
  });

  test("is retried while an earlier attempt hangs", async () => {
    const billing = setUpBilling("android");
    deferNextCall(nativeStore.initConnection);
    void billing.getPlans();
    expect(await billing.getPlans()).toHaveLength(2);
  });
});

describe("getEntitlement", () => {
  test("is free without a subscription", async () => {
    expect(await setUpBilling("ios").getEntitlement()).toEqual(FREE);
  });

  test("queries both product ids", async () => {
    await setUpBilling("ios").getEntitlement();
    expect(nativeStore.getActiveSubscriptions).toHaveBeenCalledWith([MONTHLY_ID, YEARLY_ID]);
  });

  test.each([
    ["no expiry on Android", "android", [androidSubscription], null],
    ["the expiry on iOS", "ios", [createIosSubscription(NEXT_WEEK)], NEXT_WEEK],
    [
      "the end of the grace period",
      "ios",
      [createIosSubscription(YESTERDAY, NEXT_WEEK)],
      NEXT_WEEK,
    ],
    [
      "the later of two expiries",
      "ios",
      [createIosSubscription(NEXT_WEEK), createIosSubscription(NEXT_YEAR)],
      NEXT_YEAR,
    ],
  ])("is Pro with %s", async (_name, os, subscriptions, expiresAt) => {
    const billing = setUpBilling(os);
    nativeStore.getActiveSubscriptions.mockResolvedValue(subscriptions);
    expect(await billing.getEntitlement()).toEqual({
      isPro: true,
      productId: MONTHLY_ID,
      expiresAt,
    });
  });

  test("is free once the grace period has ended", async () => {
    const billing = setUpBilling("ios");
    nativeStore.getActiveSubscriptions.mockResolvedValue([createIosSubscription(YESTERDAY, NOW)]);
    expect(await billing.getEntitlement()).toEqual(FREE);
  });

  test("rejects offline although the store answers from its cache", async () => {
    const billing = setUpBilling("android");
    nativeStore.getActiveSubscriptions.mockResolvedValue([androidSubscription]);
    nativeNetwork.getNetworkStateAsync.mockResolvedValue({ isConnected: false });
    await expect(billing.getEntitlement()).rejects.toThrow("offline");
  });

  test("rejects when the query fails", async () => {
    const billing = setUpBilling("android");
    nativeStore.getActiveSubscriptions.mockRejectedValue(new Error("disconnected"));
    await expect(billing.getEntitlement()).rejects.toThrow("disconnected");
  });
});

describe("outstanding purchases", () => {
  test.each([
    ["acknowledges a paid purchase", androidPurchase, [["purchase-token"]]],
    ["skips a pending purchase", pendingAndroidPurchase, []],
    ["skips an acknowledged purchase", acknowledgedAndroidPurchase, []],
  ])("getEntitlement %s on Android", async (_name, purchase, expectedCalls) => {
    const billing = setUpBilling("android");
    nativeStore.getAvailableItems.mockResolvedValue([purchase]);
    await billing.getEntitlement();
    await jest.runAllTimersAsync();
    expect(nativeStore.acknowledgePurchaseAndroid.mock.calls).toEqual(expectedCalls);
  });

  test("getEntitlement finishes an unfinished transaction on iOS", async () => {
    const billing = setUpBilling("ios");
    nativeStore.getPendingTransactionsIOS.mockResolvedValue([iosPurchase]);
    await billing.getEntitlement();
    await jest.runAllTimersAsync();
    expect(nativeStore.finishTransaction).toHaveBeenCalledWith(iosPurchase, false);
  });

  test("a failure to list them does not affect the entitlement", async () => {
    const billing = setUpBilling("android");
    nativeStore.getAvailableItems.mockRejectedValue(new Error("disconnected"));
    nativeStore.getActiveSubscriptions.mockResolvedValue([androidSubscription]);
    expect(await billing.getEntitlement()).toMatchObject({ isPro: true });
  });
});

describe("restore", () => {
  test("syncs with the App Store", async () => {
    await setUpBilling("ios").restore();
    expect(nativeStore.syncIOS).toHaveBeenCalledTimes(1);
  });

  test("is not triggered by getEntitlement, since it prompts for sign-in", async () => {
    await setUpBilling("ios").getEntitlement();
    expect(nativeStore.syncIOS).not.toHaveBeenCalled();
  });

  test("rejects when the sync fails", async () => {
    const billing = setUpBilling("ios");
    nativeStore.syncIOS.mockResolvedValue(false);
    await expect(billing.restore()).rejects.toThrow("did not complete");
  });

  test("rejects when the connection hangs", async () => {
    const billing = setUpBilling("ios");
    deferNextCall(nativeStore.initConnection);
    const error = billing.restore().catch((reason) => reason);
    await jest.runAllTimersAsync();
    expect(await error).toBeInstanceOf(Error);
  });
});

describe("openSubscriptionSettings", () => {
  test("opens the product's page in Play", async () => {
    await setUpBilling("android").openSubscriptionSettings(YEARLY_ID);
    expect(nativeStore.deepLinkToSubscriptionsAndroid).toHaveBeenCalledWith({
      skuAndroid: YEARLY_ID,
    });
  });

  test("opens the App Store's subscription list", async () => {
    await setUpBilling("ios").openSubscriptionSettings(null);
    expect(Linking.openURL).toHaveBeenCalledWith("https://apps.apple.com/account/subscriptions");
  });
});
