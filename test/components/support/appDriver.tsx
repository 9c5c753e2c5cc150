import { flushUpdates, pressText, seedStorage } from "./nativeUi";

import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { View } from "react-native";

import { App } from "@/app/App";
import { navigationRef } from "@/app/navigation/navigationRef";

import { clock } from "../../../device/clock";
import { DateTimeInput } from "../../../device/DateTimeInput";

export function createServices() {
  return {
    billing: {
      getPlans: async () => [{ productId: "errand.pro.monthly", period: "month", price: "$2.99" }],
      getEntitlement: async () => ({ isPro: false, productId: null, expiresAt: null }),
      onPurchaseUpdate: jest.fn(),
    },
    blocker: {
      getPermission: async () => "granted",
      onPermissionChange: jest.fn(),
      apply: jest.fn(),
      clear: jest.fn(),
    },
    clock: { ...clock, syncTimeZone: jest.fn() },
    links: { openUrl: jest.fn(), openSettings: jest.fn() },
    notifier: {
      maxTriggerCount: 64,
      getPermission: async () => "granted",
      getScheduledIds: async () => [],
      schedule: async ({ reminderId }) => reminderId,
      cancel: async () => {},
      onTap: jest.fn(),
    },
    siteData: {
      getCapabilities: async () => ({ canIsolateProfiles: true, isOutdated: false }),
      flushStore: async () => {},
    },
    DateTimeInput,
    WebSurface: jest.fn(() => <View testID="web-surface" />),
  };
}

export async function launchApp(records = {}, services = createServices()) {
  await seedStorage(records);
  render(<App services={services} />);
  await flushUpdates();
  return services;
}

export async function openScreen(name, params) {
  act(() => navigationRef.navigate(name, params));
  await flushUpdates();
}

export async function pressSystemBack() {
  act(() => navigationRef.goBack());
  await flushUpdates();
}

export const getRouteNames = () => navigationRef.getRootState().routes.map(({ name }) => name);

export async function fillSearchForm() {
  await openScreen("PurposeSheet", { platformId: "youtube" });
  fireEvent.changeText(screen.getByLabelText("What are you looking for?"), "rye bread");
}

/** Starts a 10-minute YouTube search whose guard has reported "ready". */
export async function startSession({ WebSurface }) {
  await fillSearchForm();
  await pressText("Search YouTube");
  const [{ initialUrl, onEvent }] = WebSurface.mock.lastCall;
  const data = JSON.stringify({ type: "ready", url: initialUrl, documentId: "first" });
  act(() => {
    onEvent({ type: "url", url: initialUrl, canGoBack: false });
    onEvent({ type: "message", origin: new URL(initialUrl).origin, data });
  });
  await flushUpdates();
}
