import { Platform } from "react-native";

import { siteData } from "../../device/siteData";

// The real lookup functions, which read the native module registry in `globalThis.expo.modules`.
jest.mock("expo", () =>
  jest.requireActual("../../node_modules/expo-modules-core/src/requireNativeModule"),
);

const STORAGE_KEY = "3f0c1a52-8d1e-4c57-9b7a-0e6f2d4b8a11";
const STORE_METHODS = ["flushStore", "wipeStore", "removeStore"];

function installNativeModule(engineInfo = { canIsolateProfiles: true }) {
  globalThis.expo.modules.SiteData = {
    getEngineInfo: jest.fn().mockResolvedValue(engineInfo),
    flushStore: jest.fn().mockResolvedValue(null),
    wipeStore: jest.fn().mockResolvedValue(null),
    removeStore: jest.fn().mockResolvedValue(null),
  };
  return globalThis.expo.modules.SiteData;
}

beforeEach(() => {
  jest.replaceProperty(Platform, "OS", "android");
  delete globalThis.expo.modules.SiteData;
});

test.each([true, false])(
  "reports the module's canIsolateProfiles of %s",
  async (canIsolateProfiles) => {
    installNativeModule({ canIsolateProfiles });
    expect(await siteData.getCapabilities()).toEqual({ canIsolateProfiles, isOutdated: false });
  },
);

test.each([
  ["74.0.3729.186", true],
  ["83.0.4103.96", true],
  ["83.0.4103.105", true],
  ["83.0.4103.106", false],
  ["84.0.4147.89", false],
  ["140.0.0.0", false],
])("reports Chromium %s with isOutdated %s", async (version, isOutdated) => {
  const userAgent = `Mozilla/5.0 (Linux; Android 10; K; wv) Version/4.0 Chrome/${version} Mobile`;
  installNativeModule({ canIsolateProfiles: false, userAgent });
  expect(await siteData.getCapabilities()).toMatchObject({ isOutdated });
});

test.each(STORE_METHODS)("%s passes storageKey to the module", async (method) => {
  const nativeModule = installNativeModule();
  await siteData[method](STORAGE_KEY);
  expect(nativeModule[method]).toHaveBeenCalledWith(STORAGE_KEY);
});

test.each(STORE_METHODS)("%s rejects when the module rejects", async (method) => {
  installNativeModule()[method].mockRejectedValue(new Error("Data store is in use"));
  await expect(siteData[method](STORAGE_KEY)).rejects.toThrow("Data store is in use");
});

test("flushStore makes no native call on iOS", async () => {
  jest.replaceProperty(Platform, "OS", "ios");
  const nativeModule = installNativeModule();
  await siteData.flushStore(STORAGE_KEY);
  expect(nativeModule.flushStore).not.toHaveBeenCalled();
});

describe("without the native module", () => {
  test("reports no isolation", async () => {
    expect(await siteData.getCapabilities()).toMatchObject({ canIsolateProfiles: false });
  });

  test.each(STORE_METHODS)("%s rejects", async (method) => {
    await expect(siteData[method](STORAGE_KEY)).rejects.toThrow("native module 'SiteData'");
  });
});
