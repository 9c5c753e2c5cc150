import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { XML } from "expo/config-plugins";
import {
  LOCALES,
  REPOSITORY_ROOT,
  runExpoScript,
  setUpNativeProject,
} from "./fixtures/nativeProject";

const MAIN_DIRECTORY = "android/app/src/main";

const project = setUpNativeProject("android");

const readXml = (relativePath) =>
  XML.readXMLAsync({ path: project.resolvePath(`${MAIN_DIRECTORY}/${relativePath}`) });
const getName = (element) => element.$["android:name"];
const runAutolinking = (command) =>
  JSON.parse(runExpoScript("autolinking", [command, "--platform", "android", "--json"]));

function listLibraryManifestPaths() {
  const expoProjects = runAutolinking("resolve").modules.flatMap(({ projects }) => projects);
  const { dependencies } = runAutolinking("react-native-config");
  const otherProjects = Object.values(dependencies).flatMap(
    ({ platforms }) => platforms.android ?? [],
  );
  return [...expoProjects, ...otherProjects]
    .map(({ sourceDir }) => path.join(sourceDir, "src/main/AndroidManifest.xml"))
    .filter((manifestPath) => existsSync(manifestPath));
}

let application;
let manifests;

/** Applies Gradle's merge rule: every manifest's permissions, less those marked for removal. */
function listMergedPermissions() {
  const elements = manifests.flatMap((manifest) => manifest["uses-permission"] ?? []);
  const removedNames = elements.filter(({ $ }) => $["tools:node"] === "remove").map(getName);
  return [...new Set(elements.map(getName))].filter((name) => !removedNames.includes(name)).sort();
}

beforeAll(async () => {
  const app = await readXml("AndroidManifest.xml");
  const libraries = await Promise.all(
    listLibraryManifestPaths().map((manifestPath) => XML.readXMLAsync({ path: manifestPath })),
  );
  [application] = app.manifest.application;
  manifests = [app, ...libraries].map(({ manifest }) => manifest);
});

test("the app and its libraries request only the permissions in use", () => {
  expect(listMergedPermissions()).toEqual([
    "android.permission.ACCESS_NETWORK_STATE",
    "android.permission.FOREGROUND_SERVICE",
    "android.permission.FOREGROUND_SERVICE_SPECIAL_USE",
    "android.permission.INTERNET",
    "android.permission.PACKAGE_USAGE_STATS",
    "android.permission.POST_NOTIFICATIONS",
    "android.permission.RECEIVE_BOOT_COMPLETED",
    "android.permission.SCHEDULE_EXACT_ALARM",
    "android.permission.SYSTEM_ALERT_WINDOW",
    "android.permission.VIBRATE",
    "com.android.vending.BILLING",
  ]);
});

test("the release guide lists every permission", () => {
  const guide = readFileSync(path.join(REPOSITORY_ROOT, "docs/releasing.md"), "utf8");
  for (const permission of listMergedPermissions()) {
    expect(guide).toContain(`| \`${permission.split(".").at(-1)}\``);
  }
});

// Maven dependencies declare these, in manifests that only Gradle downloads.
test.each([
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
])("%s is marked for removal", (name) => {
  const [appManifest] = manifests;
  expect(appManifest["uses-permission"]).toContainEqual({
    $: { "android:name": name, "tools:node": "remove" },
  });
});

test("backup is off", () => {
  expect(application.$["android:allowBackup"]).toBe("false");
});

test.each(["cloud-backup", "device-transfer"])("%s excludes all app data", async (section) => {
  const resourceName = application.$["android:dataExtractionRules"].replace("@", "");
  const rules = (await readXml(`res/${resourceName}.xml`))["data-extraction-rules"];
  const domains = ["root", "file", "database", "sharedpref", "external"];
  expect(rules[section]).toEqual([
    { exclude: domains.map((domain) => ({ $: { domain, path: "." } })) },
  ]);
});

test.each([
  ["android.webkit.WebView.MetricsOptOut", "true"],
  ["firebase_messaging_auto_init_enabled", "false"],
  ["firebase_analytics_collection_enabled", "false"],
])("%s is %s", (name, value) => {
  expect(application["meta-data"]).toContainEqual({
    $: { "android:name": name, "android:value": value },
  });
});

test("the launcher entry is the only intent filter of any activity", () => {
  const actions = manifests
    .flatMap((manifest) => manifest.application?.[0].activity ?? [])
    .flatMap((activity) => activity["intent-filter"] ?? [])
    .flatMap((filter) => filter.action.map(getName));
  expect(actions).toEqual(["android.intent.action.MAIN"]);
});

test("the supported locales are declared", async () => {
  const config = await readXml("res/xml/locales_config.xml");
  expect(config["locale-config"].locale.map(getName)).toEqual(LOCALES);
});

test("the drawable that the blocker's notification looks up by name exists", () => {
  const iconPath = project.resolvePath(`${MAIN_DIRECTORY}/res/drawable-mdpi/notification_icon.png`);
  expect(existsSync(iconPath)).toBe(true);
});
