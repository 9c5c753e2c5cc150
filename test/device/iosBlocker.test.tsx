import { i18n } from "@lingui/core";
import "intl-pluralrules";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { EventEmitter } from "expo";
import {
  AuthorizationStatus,
  DeviceActivitySelectionSheetView,
} from "react-native-device-activity";
import { createBlocker } from "../../device/blocker";
import { deviceActivityModule, resetScreenTime, screenTime } from "./fixtures/deviceActivityModule";

jest.mock(
  "react-native-device-activity/build/ReactNativeDeviceActivityModule",
  () => jest.requireActual("./fixtures/deviceActivityModule").deviceActivityModule,
);

let blocker;

beforeEach(() => {
  jest.useFakeTimers();
  i18n.loadAndActivate({ locale: "en", messages: {} });
  resetScreenTime();
  blocker = createBlocker();
});

afterEach(() => jest.restoreAllMocks());

describe("permission", () => {
  test.each([
    ["approved", "granted"],
    ["denied", "denied"],
    ["notDetermined", "denied"],
  ])("status %s reads as %s", async (status, expected) => {
    screenTime.authorizationStatus = AuthorizationStatus[status];
    const permission = blocker.getPermission();
    await jest.runAllTimersAsync();
    expect(await permission).toBe(expected);
  });

  test("waits for the status to load after launch", async () => {
    screenTime.authorizationStatus = AuthorizationStatus.notDetermined;
    const permission = blocker.getPermission();
    await jest.advanceTimersByTimeAsync(600);
    screenTime.authorizationStatus = AuthorizationStatus.approved;
    await jest.runAllTimersAsync();
    expect(await permission).toBe("granted");
  });

  test("reads a later revocation without polling", async () => {
    await blocker.getPermission();
    screenTime.authorizationStatus = AuthorizationStatus.notDetermined;
    expect(await blocker.getPermission()).toBe("denied");
  });

  test("requests individual authorization", async () => {
    const requestAuthorization = jest.spyOn(deviceActivityModule, "requestAuthorization");
    expect(await blocker.requestPermission()).toBe("granted");
    expect(requestAuthorization).toHaveBeenCalledWith("individual");
  });

  test("a refused request resolves as denied", async () => {
    jest
      .spyOn(deviceActivityModule, "requestAuthorization")
      .mockRejectedValue(new Error("canceled"));
    expect(await blocker.requestPermission()).toBe("denied");
  });

  test("reports status changes until unsubscribed", () => {
    const addListener = jest.spyOn(EventEmitter.prototype, "addListener");
    const handler = jest.fn();
    const unsubscribe = blocker.onPermissionChange(handler);
    const [libraryEmitter] = addListener.mock.contexts;

    libraryEmitter.emit("onAuthorizationStatusChange", { authorizationStatus: 1 });
    unsubscribe();
    libraryEmitter.emit("onAuthorizationStatusChange", { authorizationStatus: 2 });

    expect(handler).toHaveBeenCalledTimes(1);
  });
});

describe("pickApps", () => {
  let pendingPick;

  const querySheet = () => screen.UNSAFE_queryByType(DeviceActivitySelectionSheetView);
  const dismissSheet = () => fireEvent(querySheet(), "dismissRequest");

  function changeSelection(familyActivitySelection, counts) {
    const zeroCounts = { applicationCount: 0, categoryCount: 0, webDomainCount: 0 };
    const nativeEvent = { familyActivitySelection, ...zeroCounts, ...counts };
    fireEvent(querySheet(), "selectionChange", { nativeEvent });
  }

  async function waitForPick() {
    await act(() => jest.runAllTimersAsync());
    return pendingPick;
  }

  beforeEach(() => {
    render(<blocker.PickerHost />);
    act(() => {
      pendingPick = blocker.pickApps();
    });
  });

  test.each([
    [{ applicationCount: 1 }, "1 app"],
    [{ applicationCount: 3, categoryCount: 1 }, "3 apps · 1 category"],
    [{ categoryCount: 2, webDomainCount: 4 }, "2 categories · 4 websites"],
  ])("labels %j as %s", async (counts, label) => {
    changeSelection("dG9rZW4=", counts);
    dismissSheet();
    expect(await waitForPick()).toEqual([{ systemToken: "dG9rZW4=", label }]);
  });

  test("takes a selection event that follows the dismissal", async () => {
    dismissSheet();
    await act(() => jest.advanceTimersByTimeAsync(150));
    changeSelection("dG9rZW4=", { applicationCount: 2 });
    expect(await waitForPick()).toEqual([{ systemToken: "dG9rZW4=", label: "2 apps" }]);
  });

  test("is empty when the selection is cleared again", async () => {
    changeSelection("dG9rZW4=", { applicationCount: 2 });
    changeSelection(null, {});
    dismissSheet();
    expect(await waitForPick()).toEqual([]);
  });

  test("is empty when the sheet is dismissed without a selection", async () => {
    dismissSheet();
    expect(await waitForPick()).toEqual([]);
  });

  test("unmounts the sheet after the dismissal", async () => {
    dismissSheet();
    await waitForPick();
    expect(querySheet()).toBeNull();
  });

  test("a second call while the sheet is open is empty", async () => {
    expect(await blocker.pickApps()).toEqual([]);
  });
});
