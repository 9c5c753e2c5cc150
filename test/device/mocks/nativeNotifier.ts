// Mocks the native modules below the real JS of expo-notifications. Import it before the library.
import { Platform } from "react-native";

import { addListener, nativeEvents } from "./nativeEvents";

// jest-expo poses as Expo Go, in which the library warns on import.
jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));

// Jest resolves the library's iOS files, in which the channel functions reach no native module.
jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications"),
  getNotificationChannelAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

export const pendingRequests = new Map();
let lastResponse = null;

export const nativePermissions = {
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
};
export const nativeHandler = { handleNotificationAsync: jest.fn() };

function registerModule(name, members) {
  globalThis.expo.modules[name] = { __expo_module_name__: name, addListener, ...members };
}

registerModule("ExpoNotificationPermissionsModule", nativePermissions);
registerModule("ExpoNotificationsHandlerModule", nativeHandler);
registerModule("ExpoNotificationScheduler", {
  async scheduleNotificationAsync(identifier, content, trigger) {
    pendingRequests.set(identifier, { identifier, content, trigger });
    return identifier;
  },
  async cancelScheduledNotificationAsync(identifier) {
    pendingRequests.delete(identifier);
  },
  getAllScheduledNotificationsAsync: async () => [...pendingRequests.values()],
});
registerModule("ExpoNotificationsEmitter", {
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse() {
    lastResponse = null;
  },
});

/** Stores and emits `response`, as both native emitters do. */
export function tapNotification(response) {
  lastResponse = response;
  nativeEvents.emit("onDidReceiveNotificationResponse", response);
}

export function resetNativeNotifier(os) {
  jest.replaceProperty(Platform, "OS", os);
  jest.clearAllMocks();
  nativeEvents.removeAllListeners();
  pendingRequests.clear();
  lastResponse = null;
}
