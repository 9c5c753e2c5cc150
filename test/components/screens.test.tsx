import {
  createServices,
  fillSearchForm,
  getRouteNames,
  launchApp,
  openScreen,
  pressSystemBack,
  startSession,
} from "./support/appDriver";
import { advanceTime, pressText, setColorScheme } from "./support/nativeUi";

import { i18n } from "@lingui/core";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";

import { navigationRef } from "@/app/navigation/navigationRef";
import { COLORS } from "@/constants/colors";
import { MINUTE_MS } from "@/constants/time";
import { activateLanguage } from "@/i18n/activate";

import {
  buildBlockSelection,
  buildDraft,
  buildProfile,
  buildReminder,
  buildRoutine,
  buildSettings,
} from "../support/records";

const draft = buildDraft();
const reminder = buildReminder({ draftId: draft.id });
const routine = buildRoutine({ allowedRoutes: ["search"] });
const RECORDS = {
  drafts: [draft],
  reminders: [reminder],
  routines: [routine],
  profiles: [buildProfile("youtube")],
  blockSelections: [buildBlockSelection()],
};

const PARAMS_BY_SCREEN = {
  Drafts: undefined,
  Reminders: undefined,
  Limits: undefined,
  Settings: undefined,
  Platforms: undefined,
  Profiles: { platformId: "youtube" },
  FeedHiding: undefined,
  HideRules: { platformId: "youtube" },
  TimerPresets: undefined,
  Language: undefined,
  Subscription: undefined,
  About: undefined,
  PurposeSheet: { platformId: "youtube", reminderId: reminder.id },
  Paywall: undefined,
  Legal: { document: "privacy" },
  DraftEditor: { draftId: draft.id },
  ReminderEditor: { reminderId: reminder.id },
  RoutineEditor: { routineId: routine.id },
};

const findHostNodes = (type) => screen.UNSAFE_root.findAll((node) => node.type === type);

describe("mounting with no console error or warning", () => {
  test("every tab, settings page and modal", async () => {
    await launchApp(RECORDS);
    for (const [name, params] of Object.entries(PARAMS_BY_SCREEN)) {
      await openScreen(name, params);
      expect(navigationRef.getCurrentRoute().name).toBe(name);
      await pressSystemBack();
    }
  });

  test("every step of Onboarding", async () => {
    await launchApp({ settings: buildSettings({ onboarded: false }) });
    while (screen.queryByText("Continue")) await pressText("Continue");
    await pressText("Finish");
    expect(screen.getByTestId("home")).toBeVisible();
  });

  test("Session, from its start to its expiry", async () => {
    await startSession(await launchApp({ settings: buildSettings({ defaultSessionMin: 1 }) }));
    await advanceTime(MINUTE_MS);
    expect(screen.getByText("Time's up")).toBeVisible();
  });

  // React Native's renderer logs an error for this, but the test renderer does not.
  test("no view has a string outside a Text", async () => {
    await launchApp();
    await fillSearchForm();
    const children = findHostNodes("View").flatMap((view) => view.children);
    expect(children.filter((child) => typeof child === "string")).toEqual([]);
  });
});

describe("native styles", () => {
  test.each(["light", "dark"])("colours follow the system's %s scheme", async (scheme) => {
    await launchApp();
    await fillSearchForm();
    await setColorScheme(scheme);
    const colors = COLORS[scheme];
    expect(screen.getByTestId("purpose-sheet")).toHaveStyle({
      backgroundColor: colors.grouped,
      borderColor: colors.line,
    });
    expect(screen.getByText("Not now")).toHaveStyle({ color: colors.accent });
    expect(screen.getByRole("radio", { checked: true })).toHaveStyle({
      backgroundColor: colors["accent-tint"],
    });
  });

  test("text has its font family, size and line height", async () => {
    await launchApp();
    expect(screen.getByText("Errand")).toHaveStyle({
      fontFamily: "Inter_700Bold",
      fontSize: 18,
      lineHeight: 25,
    });
  });

  test("a pressed button dims", async () => {
    await launchApp();
    fireEvent(screen.getByText("YouTube"), "pressIn");
    expect(screen.getByRole("button", { name: "YouTube" })).toHaveStyle({
      opacity: expect.closeTo(0.7),
    });
  });

  test("the session cover fills the page", async () => {
    await launchApp();
    await fillSearchForm();
    await pressText("Search YouTube");
    expect(screen.getByTestId("session-cover")).toHaveStyle({
      position: "absolute",
      inset: 0,
      backgroundColor: COLORS.light.page,
    });
  });
});

// Unlike View and Pressable, Switch does not translate `aria-label` for its native view.
test("a native switch has an accessibility label", async () => {
  await launchApp();
  await openScreen("Settings");
  expect(findHostNodes("RCTSwitch")[0].props.accessibilityLabel).toBe("YouTube ads filter");
});

describe("plurals with no built-in Intl.PluralRules or Intl.Locale", () => {
  function selectCategories(language, counts) {
    activateLanguage(language);
    return counts.map((count) => i18n._("{count, plural, one {one} other {other}}", { count }));
  }

  afterEach(() => void activateLanguage("en"));

  test.each(["en", "es", "de"])("%s has a singular", (language) => {
    expect(selectCategories(language, [1, 2])).toEqual(["one", "other"]);
  });

  test.each(["ja", "ko", "zh-Hans"])("%s has one form", (language) => {
    expect(selectCategories(language, [1, 2])).toEqual(["other", "other"]);
  });
});

describe("recovery", () => {
  test("Retry loads the app after a failed read", async () => {
    AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error("Disk I/O error."));
    await launchApp();
    expect(screen.getByText("Couldn't read your data")).toBeVisible();

    await pressText("Retry");
    expect(screen.getByText("YouTube")).toBeVisible();
  });

  test("the error boundary leads from a render error to Home", async () => {
    const WebSurface = () => {
      throw new Error("Render failed.");
    };
    await launchApp({}, { ...createServices(), WebSurface });
    await fillSearchForm();
    await pressText("Search YouTube");
    expect(screen.getByText("Something went wrong")).toBeVisible();
    // React logs each error that a boundary catches.
    console.error.mockClear();

    await pressText("Go to Home");
    expect(getRouteNames()).toEqual(["Tabs"]);
  });
});
