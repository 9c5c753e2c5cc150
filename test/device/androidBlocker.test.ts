import { readFileSync } from "node:fs";
import path from "node:path";
import { i18n } from "@lingui/core";
import { waitFor } from "@testing-library/react-native";
import { requireOptionalNativeModule } from "expo";
import { AppState, Platform } from "react-native";
import { createBlocker } from "../../device/blocker";
import { appBlockerModule } from "./fixtures/appBlockerModule";

jest.mock("expo", () => ({ requireOptionalNativeModule: jest.fn() }));

const VIDEO = "com.example.video";

let nativeModule;
let blocker;
let appStateListeners;

function emitAppState(state) {
  for (const listener of [...appStateListeners]) listener(state);
}

function returnFromSettings() {
  emitAppState("background");
  emitAppState("active");
}

beforeEach(() => {
  i18n.loadAndActivate({ locale: "en", messages: {} });
  jest.replaceProperty(Platform, "OS", "android");
  appStateListeners = new Set();
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  nativeModule = Object.fromEntries(
    Object.entries(appBlockerModule).map(([name, method]) => [name, jest.fn(method)]),
  );
  requireOptionalNativeModule.mockReturnValue(nativeModule);
  blocker = createBlocker();
});

describe("permission", () => {
  test.each([
    [true, true, "granted"],
    [true, false, "denied"],
    [false, true, "denied"],
  ])("usage access %s and overlay %s read as %s", async (hasUsageAccess, canDraw, expected) => {
    nativeModule.hasUsageAccess.mockReturnValue(hasUsageAccess);
    nativeModule.canDrawOverlays.mockReturnValue(canDraw);
    expect(await blocker.getPermission()).toBe(expected);
  });

  test("reports a change once, on the return to the app", () => {
    const handler = jest.fn();
    blocker.onPermissionChange(handler);
    returnFromSettings();
    nativeModule.canDrawOverlays.mockReturnValue(false);
    returnFromSettings();
    returnFromSettings();
    expect(handler).toHaveBeenCalledTimes(1);
  });

  test("a request opens no settings page when both are granted", async () => {
    expect(await blocker.requestPermission()).toBe("granted");
    expect(nativeModule.openUsageAccessSettings).not.toHaveBeenCalled();
    expect(nativeModule.openOverlaySettings).not.toHaveBeenCalled();
  });
});

describe("without either permission", () => {
  beforeEach(() => {
    nativeModule.hasUsageAccess.mockReturnValue(false);
    nativeModule.canDrawOverlays.mockReturnValue(false);
  });

  test("a request opens the two settings pages in turn", async () => {
    const permission = blocker.requestPermission();
    expect(nativeModule.openUsageAccessSettings).toHaveBeenCalled();
    nativeModule.hasUsageAccess.mockReturnValue(true);
    returnFromSettings();

    await waitFor(() => expect(nativeModule.openOverlaySettings).toHaveBeenCalled());
    nativeModule.canDrawOverlays.mockReturnValue(true);
    returnFromSettings();

    expect(await permission).toBe("granted");
  });

  test("a request stops when usage access is refused", async () => {
    const permission = blocker.requestPermission();
    returnFromSettings();
    expect(await permission).toBe("denied");
    expect(nativeModule.openOverlaySettings).not.toHaveBeenCalled();
  });

  test("a request rejects and unsubscribes when the settings page cannot open", async () => {
    nativeModule.openUsageAccessSettings.mockRejectedValue(new Error("ActivityNotFoundException"));
    await expect(blocker.requestPermission()).rejects.toThrow("ActivityNotFoundException");
    expect(appStateListeners.size).toBe(0);
  });

  test("apply throws without starting the service", () => {
    expect(() => blocker.apply([VIDEO])).toThrow("requires usage access");
    expect(nativeModule.startBlocking).not.toHaveBeenCalled();
  });
});

describe("pickApps", () => {
  test("offers each non-essential app once, in alphabetical order", async () => {
    const chooseApps = jest.fn();
    await blocker.pickApps(chooseApps);
    expect(chooseApps).toHaveBeenCalledWith([
      { systemToken: "com.example.forum", label: "eForum" },
      { systemToken: VIDEO, label: "Video" },
    ]);
  });

  test("resolves with the chosen apps", async () => {
    const pickedApps = await blocker.pickApps(async (installedApps) => installedApps.slice(1));
    expect(pickedApps).toEqual([{ systemToken: VIDEO, label: "Video" }]);
  });
});

describe("blocking", () => {
  test("apply blocks the non-essential packages immediately", () => {
    blocker.apply([VIDEO, "com.android.launcher3"]);
    expect(nativeModule.startBlocking).toHaveBeenCalledWith([VIDEO], 0, expect.any(Object));
  });

  test("apply with no tokens stops the service", () => {
    blocker.apply([]);
    expect(nativeModule.stopBlocking).toHaveBeenCalled();
    expect(nativeModule.startBlocking).not.toHaveBeenCalled();
  });

  test("clear stops the service", () => {
    blocker.clear();
    expect(nativeModule.stopBlocking).toHaveBeenCalled();
  });

  test("pause passes resumeAt to the service synchronously", async () => {
    const pendingPause = blocker.pause([VIDEO], 900_000);
    expect(nativeModule.startBlocking).toHaveBeenCalledWith([VIDEO], 900_000, expect.any(Object));
    await pendingPause;
  });

  test("pause rejects when the service cannot start", async () => {
    nativeModule.startBlocking.mockImplementation(() => {
      throw new Error("ForegroundServiceStartNotAllowedException");
    });
    await expect(blocker.pause([VIDEO], 900_000)).rejects.toThrow("StartNotAllowed");
  });
});

describe("without the native module", () => {
  beforeEach(() => {
    requireOptionalNativeModule.mockReturnValue(null);
    blocker = createBlocker();
  });

  test.each(["getPermission", "requestPermission"])("%s is unavailable", async (method) => {
    expect(await blocker[method]()).toBe("unavailable");
  });

  test("apply throws", () => {
    expect(() => blocker.apply([VIDEO])).toThrow("not in this build");
  });

  test("clear does not throw", () => {
    expect(() => blocker.clear()).not.toThrow();
  });
});

describe("the Kotlin source", () => {
  const sourceDirectory = "../../modules/app-blocker/android/src/main/java/app/errand/appblocker";

  function findNames(fileName, pattern) {
    const source = readFileSync(path.join(__dirname, sourceDirectory, fileName), "utf8");
    return [...source.matchAll(pattern)].map(([, name]) => name).sort();
  }

  test("registers the module name that the adapter loads", () => {
    const names = findNames("AppBlockerModule.kt", /\bName\("(\w+)"/g);
    expect(requireOptionalNativeModule).toHaveBeenLastCalledWith(...names);
  });

  test("defines exactly the functions of the TypeScript interface", () => {
    const names = findNames("AppBlockerModule.kt", /Function(?:<.+>)?\("(\w+)"/g);
    expect(names).toEqual(Object.keys(appBlockerModule).sort());
  });

  test("reads exactly the texts that the adapter sends", () => {
    blocker.apply([VIDEO]);
    const [, , texts] = nativeModule.startBlocking.mock.lastCall;
    expect(findNames("BlockerService.kt", /getText\("(\w+)"/g)).toEqual(Object.keys(texts).sort());
  });
});
