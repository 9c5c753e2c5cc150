import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const ROOT_DIRECTORY = path.join(__dirname, "../..");

/** `declarationFile` proves that each name still exists, so an upgrade cannot void a ban. */
const BANS = [
  {
    reason: "sends purchases to a verification server",
    declarationFile: "expo-iap/build/index.d.ts",
    names: ["verifyPurchase", "kitApi", "kit-api"],
  },
  {
    reason: "enables the hosted verification service",
    declarationFile: "expo-iap/plugin/src/withIAP.ts",
    names: ["iapkitApiKey"],
  },
  {
    reason: "ties the store's listeners to one screen",
    declarationFile: "expo-iap/build/index.d.ts",
    names: ["useIAP"],
  },
  {
    reason: "contacts a push service",
    declarationFile: "expo-notifications/build/index.d.ts",
    names: [
      "getDevicePushTokenAsync",
      "getExpoPushTokenAsync",
      "setAutoServerRegistrationEnabledAsync",
      "subscribeToTopicAsync",
      "unsubscribeFromTopicAsync",
      "unregisterForNotificationsAsync",
    ],
  },
  {
    reason: "reads a push token",
    declarationFile: "expo-notifications/build/TokenEmitter.d.ts",
    names: ["addPushTokenListener"],
  },
  {
    reason: "is deprecated",
    declarationFile: "expo-notifications/build/NotificationsEmitter.d.ts",
    names: ["getLastNotificationResponseAsync", "clearLastNotificationResponseAsync"],
  },
  {
    reason: "can contact an IP lookup service",
    declarationFile: "expo-network/build/Network.d.ts",
    names: ["getIpAddressAsync"],
  },
  {
    reason: "fails for URL schemes that the app does not declare",
    declarationFile: "expo-linking/build/Linking.d.ts",
    names: ["canOpenURL"],
  },
];

const readText = (file) => readFileSync(path.join(ROOT_DIRECTORY, file), "utf8");

function listFiles(directory) {
  const files = readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true });
  return files.map((file) => path.join(directory, file));
}

// The root files include index.ts and the app config.
const shippedSources = [
  ...readdirSync(ROOT_DIRECTORY),
  ...["src", "device", "modules"].flatMap(listFiles),
]
  .filter((file) => /\.[jt]sx?$/.test(file) || file === "app.json")
  .map((file) => ({ file, text: readText(file) }));

function findFilesContaining(name) {
  return shippedSources.filter(({ text }) => text.includes(name)).map(({ file }) => file);
}

test("the scan finds an API that shipped code uses", () => {
  expect(findFilesContaining("initConnection")).toContain(path.join("device/billing/index.ts"));
});

describe.each(BANS)("an API that $reason", ({ declarationFile, names }) => {
  test.each(names)("%s is absent from shipped code", (name) => {
    expect(findFilesContaining(name)).toEqual([]);
  });

  test.each(names)("%s exists in the installed library", (name) => {
    expect(readText(path.join("node_modules", declarationFile))).toContain(name);
  });
});
