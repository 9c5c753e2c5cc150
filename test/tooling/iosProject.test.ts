import { readdirSync, readFileSync } from "node:fs";
import plist from "@expo/plist";
import { IOSConfig } from "expo/config-plugins";
import appConfig from "../../app.json";
import { LOCALES, setUpNativeProject } from "./fixtures/nativeProject";

const APP_GROUP = `group.${appConfig.expo.ios.bundleIdentifier}`;
const APP_DIRECTORY = "ios/Errand";
const EXTENSION_DIRECTORY = "targets/ActivityMonitorExtension";
const USAGE_KEYS = [
  "NSCameraUsageDescription",
  "NSMicrophoneUsageDescription",
  "NSPhotoLibraryAddUsageDescription",
  "NSPhotoLibraryUsageDescription",
];

const project = setUpNativeProject("ios");

const readPlist = (relativePath) => plist.parse(project.readFile(relativePath));

function readUsageTexts(locale) {
  const source = project.readFile(`${APP_DIRECTORY}/Supporting/${locale}.lproj/InfoPlist.strings`);
  return Object.fromEntries(
    [...source.matchAll(/^(\w+) = "([^"]+)";$/gm)].map(([, key, text]) => [key, text]),
  );
}

let infoPlist;
let xcodeProject;

function getReleaseSettings(targetName) {
  const options = { targetName, buildConfiguration: "Release" };
  return IOSConfig.Target.getXCBuildConfigurationFromPbxproj(xcodeProject, options).buildSettings;
}

beforeAll(() => {
  infoPlist = readPlist(`${APP_DIRECTORY}/Info.plist`);
  xcodeProject = IOSConfig.XcodeUtils.getPbxproj(project.resolvePath("."));
});

describe("targets", () => {
  test("the monitor is the only extension", () => {
    const names = IOSConfig.Target.getNativeTargets(xcodeProject).map(([, target]) => target.name);
    expect(names).toEqual(["Errand", "ActivityMonitorExtension"]);
  });

  test.each(["Errand", "ActivityMonitorExtension"])("%s requires iOS 17.0", (targetName) => {
    expect(getReleaseSettings(targetName).IPHONEOS_DEPLOYMENT_TARGET).toBe("17.0");
  });

  test("both targets inherit the app group from the project's build settings", () => {
    const [, { buildSettings }] = IOSConfig.XcodeUtils.getBuildConfigurationForListIdAndName(
      xcodeProject,
      {
        configurationListId: xcodeProject.getFirstProject().firstProject.buildConfigurationList,
        buildConfiguration: "Release",
      },
    );
    expect(buildSettings.REACT_NATIVE_DEVICE_ACTIVITY_APP_GROUP).toBe(APP_GROUP);
  });

  test("the app is for iPhone only", () => {
    expect(getReleaseSettings("Errand").TARGETED_DEVICE_FAMILY).toBe(1);
  });

  test("the extension has the library's sources", () => {
    const fileNames = readdirSync(project.resolvePath(EXTENSION_DIRECTORY));
    expect(fileNames).toEqual(
      expect.arrayContaining(["DeviceActivityMonitorExtension.swift", "Shared.swift"]),
    );
  });

  test("the extension's Info.plist passes the app group to its code", () => {
    const extensionPlist = readPlist(`${EXTENSION_DIRECTORY}/Info.plist`);
    expect(extensionPlist).toHaveProperty("REACT_NATIVE_DEVICE_ACTIVITY_APP_GROUP");
  });
});

describe("privacy", () => {
  test.each([
    `${APP_DIRECTORY}/Errand.entitlements`,
    `${EXTENSION_DIRECTORY}/generated.entitlements`,
  ])("%s holds Screen Time and the app group, and no push entitlement", (relativePath) => {
    expect(readPlist(relativePath)).toEqual({
      "com.apple.developer.family-controls": true,
      "com.apple.security.application-groups": [APP_GROUP],
    });
  });

  describe.each([APP_DIRECTORY, EXTENSION_DIRECTORY])("the privacy manifest in %s", (directory) => {
    const readManifest = () => readPlist(`${directory}/PrivacyInfo.xcprivacy`);

    test("declares no tracking and no collected data", () => {
      expect(readManifest()).toMatchObject({
        NSPrivacyTracking: false,
        NSPrivacyCollectedDataTypes: [],
      });
    });

    test("gives the reason for the app group's user defaults", () => {
      expect(readManifest().NSPrivacyAccessedAPITypes).toContainEqual({
        NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryUserDefaults",
        NSPrivacyAccessedAPITypeReasons: expect.arrayContaining(["1C8F.1"]),
      });
    });
  });

  test("no URL scheme is registered", () => {
    expect(infoPlist.CFBundleURLTypes).toEqual([]);
  });

  test("no background mode is requested", () => {
    expect(infoPlist).not.toHaveProperty("UIBackgroundModes");
  });

  test("async storage keeps its default exclusion from backups", () => {
    expect(infoPlist).not.toHaveProperty("RCTAsyncStorageExcludeFromBackup");
  });

  test("Info.plist has the app group under the key that the backup exclusion reads", () => {
    const sourcePath = require.resolve("../../modules/site-data/ios/BackupExclusion.swift");
    const [, appGroupKey] = /appGroupKey = "(\w+)"/.exec(readFileSync(sourcePath, "utf8"));
    expect(infoPlist[appGroupKey]).toBe("$(REACT_NATIVE_DEVICE_ACTIVITY_APP_GROUP)");
  });
});

describe("usage texts", () => {
  test("exist only for uploading and saving media", () => {
    const keys = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));
    expect(keys.sort()).toEqual(USAGE_KEYS);
  });

  test("are the same in Info.plist and in English", () => {
    const expected = Object.fromEntries(USAGE_KEYS.map((key) => [key, infoPlist[key]]));
    expect(readUsageTexts("en")).toEqual(expected);
  });

  test.each(LOCALES.filter((locale) => locale !== "en"))("are translated into %s", (locale) => {
    const texts = readUsageTexts(locale);
    const translatedKeys = Object.keys(texts).filter((key) => texts[key] !== infoPlist[key]);
    expect(translatedKeys.sort()).toEqual(USAGE_KEYS);
  });
});

test("the supported locales are declared", () => {
  expect(infoPlist.CFBundleLocalizations).toEqual(LOCALES);
});
