// Boots index.ts with the adapters of device/ over mocked native modules.
import { nativeStore, resetNativeBilling } from "../device/mocks/nativeBilling";
import {
  nativePermissions,
  pendingRequests,
  resetNativeNotifier,
  tapNotification,
} from "../device/mocks/nativeNotifier";
import { flushUpdates, pressText, seedStorage } from "./support/nativeUi";

import { fireEvent, render, screen } from "@testing-library/react-native";
import registerRootComponent from "expo/src/launch/registerRootComponent";

import "../../index";
import { buildReminder } from "../support/records";

jest.mock("expo/src/launch/registerRootComponent", () => ({
  __esModule: true,
  default: jest.fn(),
}));
jest.mock("react-native-device-activity/build/ReactNativeDeviceActivityModule", () => ({
  ...jest.requireActual("../device/fixtures/deviceActivityModule").deviceActivityModule,
  addListener: jest.requireActual("../device/mocks/nativeEvents").addListener,
}));
jest.mock("react-native-webview/lib/NativeRNCWebViewModule", () => ({}));

const [RootComponent] = registerRootComponent.mock.lastCall;

async function launchEntry(records) {
  await seedStorage(records);
  render(<RootComponent />);
  await flushUpdates();
}

beforeEach(() => {
  resetNativeNotifier("ios");
  resetNativeBilling("ios");
  nativePermissions.getPermissionsAsync.mockResolvedValue({ status: "granted", granted: true });
});

test("the launch checks the subscription with the store", async () => {
  await launchEntry();
  expect(screen.getByTestId("home")).toBeVisible();
  expect(nativeStore.getActiveSubscriptions).toHaveBeenCalled();
});

test("the launch schedules a stored reminder", async () => {
  await launchEntry({ reminders: [buildReminder({ date: "2027-01-10" })] });
  expect(pendingRequests.size).toBe(1);
});

test("a launch by notification leads to a session in the native web view", async () => {
  const content = { data: { reminderId: "evening", platformId: "youtube" } };
  tapNotification({ notification: { date: 1, request: { identifier: "evening", content } } });
  await launchEntry();
  fireEvent.changeText(screen.getByLabelText("What are you looking for?"), "bread");
  await pressText("Search YouTube");
  expect(screen.UNSAFE_getByType("RNCWebView").props.newSource.uri).toBe(
    "https://m.youtube.com/results?search_query=bread",
  );
});
