// Mocks the native modules below the real JS of expo-iap and expo-network. Import it before them.
import { Platform } from "react-native";

import { createAndroidProduct, createIosProduct, MONTHLY_ID, YEARLY_ID } from "../fixtures/billing";
import { addListener, nativeEvents } from "./nativeEvents";

export const nativeStore = {
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(),
  acknowledgePurchaseAndroid: jest.fn(),
  getActiveSubscriptions: jest.fn(),
  getAvailableItems: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  syncIOS: jest.fn(),
  deepLinkToSubscriptionsAndroid: jest.fn(),
};

export const nativeNetwork = { getNetworkStateAsync: jest.fn() };

Object.assign(globalThis.expo.modules, {
  ExpoIap: { ...nativeStore, addListener },
  ExpoNetwork: nativeNetwork,
});

/** Resets to a reachable store that offers both plans and holds no purchase. */
export function resetNativeBilling(os) {
  jest.replaceProperty(Platform, "OS", os);
  nativeEvents.removeAllListeners();
  for (const mock of Object.values(nativeStore)) mock.mockReset();

  const createProduct = os === "ios" ? createIosProduct : createAndroidProduct;
  nativeStore.initConnection.mockResolvedValue(true);
  nativeStore.fetchProducts.mockResolvedValue([
    createProduct(YEARLY_ID, "$24.99"),
    createProduct(MONTHLY_ID, "$2.99"),
  ]);
  nativeStore.getActiveSubscriptions.mockResolvedValue([]);
  nativeStore.getAvailableItems.mockResolvedValue([]);
  nativeStore.getPendingTransactionsIOS.mockResolvedValue([]);
  nativeStore.syncIOS.mockResolvedValue(true);
  nativeNetwork.getNetworkStateAsync.mockResolvedValue({ isConnected: true });
}

/** Leaves the next call to `mock` pending, and returns the function that resolves it. */
export function deferNextCall(mock) {
  let resolveCall;
  mock.mockReturnValueOnce(new Promise((resolve) => (resolveCall = resolve)));
  return resolveCall;
}
