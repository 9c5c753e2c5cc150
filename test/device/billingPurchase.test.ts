import { deferNextCall, nativeStore, resetNativeBilling } from "./mocks/nativeBilling";

import { ErrorCode } from "expo-iap";

import { createBilling } from "../../device/billing";
import {
  androidPurchase,
  androidSubscription,
  createErrorEvent,
  createNativeError,
  iosPurchase,
  MONTHLY_ID,
  pendingAndroidPurchase,
  unknownAndroidPurchase,
  YEARLY_ID,
} from "./fixtures/billing";
import { nativeEvents } from "./mocks/nativeEvents";

jest.useFakeTimers();

let billing;
let handleUpdate;
let unsubscribe;

function setUpBilling(os) {
  resetNativeBilling(os);
  billing = createBilling();
  handleUpdate = jest.fn();
  unsubscribe = billing.onPurchaseUpdate(handleUpdate);
}

/** Starts a purchase and runs every timer while its store sheet is open. */
async function openStoreSheet() {
  const resolveRequest = deferNextCall(nativeStore.requestPurchase);
  const outcome = billing.buy(MONTHLY_ID);
  await jest.runAllTimersAsync();
  return { outcome, resolveRequest };
}

describe("buy on iOS", () => {
  beforeEach(() => {
    setUpBilling("ios");
    nativeStore.requestPurchase.mockResolvedValue(iosPurchase);
  });

  test("requests the subscription by sku", async () => {
    await billing.buy(YEARLY_ID);
    expect(nativeStore.requestPurchase).toHaveBeenCalledWith({
      type: "subs",
      request: { apple: { sku: YEARLY_ID } },
    });
  });

  test("is purchased when only the promise reports it", async () => {
    expect(await billing.buy(MONTHLY_ID)).toBe("purchased");
  });

  test("is purchased when only the event reports it", async () => {
    const { outcome } = await openStoreSheet();
    nativeEvents.emit("purchase-updated", iosPurchase);
    expect(await outcome).toBe("purchased");
  });

  test("finishes the transaction although no event arrives", async () => {
    await billing.buy(MONTHLY_ID);
    expect(nativeStore.finishTransaction).toHaveBeenCalledWith(iosPurchase, false);
  });

  test.each([
    [ErrorCode.UserCancelled, "cancelled"],
    [ErrorCode.DeferredPayment, "pending"],
    [ErrorCode.Pending, "pending"],
    [ErrorCode.NetworkError, "failed"],
    [ErrorCode.PurchaseError, "failed"],
  ])("maps the error %s to %s", async (code, expected) => {
    nativeStore.requestPurchase.mockRejectedValue(createNativeError(code));
    expect(await billing.buy(MONTHLY_ID)).toBe(expected);
  });

  test("ignores the error event of an unrelated query", async () => {
    const { outcome, resolveRequest } = await openStoreSheet();
    nativeEvents.emit("purchase-error", createErrorEvent(ErrorCode.QueryProduct, null));
    resolveRequest(iosPurchase);
    expect(await outcome).toBe("purchased");
  });

  test("fails for a product that the store does not offer", async () => {
    expect(await billing.buy("errand.pro.weekly")).toBe("failed");
  });
});

describe("buy on Android", () => {
  beforeEach(() => {
    setUpBilling("android");
    nativeStore.requestPurchase.mockResolvedValue([androidPurchase]);
  });

  test("requests the base plan, not the first offer", async () => {
    await billing.buy(YEARLY_ID);
    expect(nativeStore.requestPurchase.mock.lastCall[0]).toMatchObject({
      type: "subs",
      skus: [YEARLY_ID],
      subscriptionOffers: [{ sku: YEARLY_ID, offerToken: `${YEARLY_ID}/base` }],
    });
  });

  test.each([
    ["a paid purchase", "purchased", [androidPurchase]],
    ["an unpaid purchase", "pending", [pendingAndroidPurchase]],
    ["an unknown purchase state", "failed", [unknownAndroidPurchase]],
    ["an empty result", "failed", []],
  ])("maps %s to %s", async (_name, expected, purchases) => {
    nativeStore.requestPurchase.mockResolvedValue(purchases);
    expect(await billing.buy(MONTHLY_ID)).toBe(expected);
  });

  test("is cancelled when only the event reports it", async () => {
    const { outcome } = await openStoreSheet();
    nativeEvents.emit("purchase-error", createErrorEvent(ErrorCode.UserCancelled, MONTHLY_ID));
    expect(await outcome).toBe("cancelled");
  });

  test("acknowledges a paid purchase", async () => {
    await billing.buy(MONTHLY_ID);
    expect(nativeStore.acknowledgePurchaseAndroid).toHaveBeenCalledWith("purchase-token");
  });

  test("does not acknowledge a pending purchase", async () => {
    nativeStore.requestPurchase.mockResolvedValue([pendingAndroidPurchase]);
    await billing.buy(MONTHLY_ID);
    expect(nativeStore.acknowledgePurchaseAndroid).not.toHaveBeenCalled();
  });

  test("is purchased although the acknowledgement fails", async () => {
    nativeStore.acknowledgePurchaseAndroid.mockRejectedValue(new Error("disconnected"));
    expect(await billing.buy(MONTHLY_ID)).toBe("purchased");
  });

  test.each([
    ["purchased", "active", [androidSubscription]],
    ["failed", "inactive", []],
  ])("is %s when an already owned product is %s", async (expected, _state, subscriptions) => {
    nativeStore.requestPurchase.mockRejectedValue(createNativeError(ErrorCode.AlreadyOwned));
    nativeStore.getActiveSubscriptions.mockResolvedValue(subscriptions);
    expect(await billing.buy(MONTHLY_ID)).toBe(expected);
  });

  test("refuses a second purchase while a sheet is open", async () => {
    await openStoreSheet();
    expect(await billing.buy(YEARLY_ID)).toBe("failed");
    expect(nativeStore.requestPurchase).toHaveBeenCalledTimes(1);
  });

  test("removes its listeners when it settles", async () => {
    await billing.buy(MONTHLY_ID);
    expect(nativeEvents.listenerCount("purchase-error")).toBe(0);
    expect(nativeEvents.listenerCount("purchase-updated")).toBe(1);
  });

  describe("after the connection times out", () => {
    let outcome;
    let resolveConnection;

    beforeEach(async () => {
      resolveConnection = deferNextCall(nativeStore.initConnection);
      outcome = billing.buy(MONTHLY_ID);
      await jest.runAllTimersAsync();
    });

    test("fails", async () => {
      expect(await outcome).toBe("failed");
    });

    test("accepts another purchase", async () => {
      expect(await billing.buy(MONTHLY_ID)).toBe("purchased");
    });

    test("opens no sheet when the connection completes late", async () => {
      resolveConnection(true);
      await jest.runAllTimersAsync();
      expect(nativeStore.requestPurchase).not.toHaveBeenCalled();
    });
  });
});

describe("a purchase outside buy", () => {
  beforeEach(() => setUpBilling("android"));

  test("is reported", () => {
    nativeEvents.emit("purchase-updated", androidPurchase);
    expect(handleUpdate).toHaveBeenCalledTimes(1);
  });

  test("is acknowledged", () => {
    nativeEvents.emit("purchase-updated", androidPurchase);
    expect(nativeStore.acknowledgePurchaseAndroid).toHaveBeenCalledWith("purchase-token");
  });

  test("is reported when it completes an earlier pending buy", async () => {
    nativeStore.requestPurchase.mockResolvedValue([pendingAndroidPurchase]);
    await billing.buy(MONTHLY_ID);
    nativeEvents.emit("purchase-updated", androidPurchase);
    expect(handleUpdate).toHaveBeenCalledTimes(1);
  });

  test("is reported while a buy of the same product is still connecting", () => {
    deferNextCall(nativeStore.initConnection);
    void billing.buy(MONTHLY_ID);
    nativeEvents.emit("purchase-updated", androidPurchase);
    expect(handleUpdate).toHaveBeenCalledTimes(1);
  });

  test("is not reported while pending", () => {
    nativeEvents.emit("purchase-updated", pendingAndroidPurchase);
    expect(handleUpdate).not.toHaveBeenCalled();
  });

  test("is not reported after unsubscribing", () => {
    unsubscribe();
    nativeEvents.emit("purchase-updated", androidPurchase);
    expect(handleUpdate).not.toHaveBeenCalled();
  });
});
