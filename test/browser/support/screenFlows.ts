// Walks through every screen and state. Each flow calls `inspect(name)` on each of them.
import { readFileSync } from "node:fs";
import path from "node:path";

import { formatter } from "@lingui/format-po";

import {
  buildBlockSelection,
  buildDraft,
  buildProfile,
  buildReminder,
  buildRoutine,
  buildUsage,
  START_TIME,
} from "../../support/records";
import { expect } from "./fixtures";

/** Returns a function from an English label, with its placeholder values, to its translation. */
export function createTranslator(locale) {
  const filename = path.join(__dirname, `../../../locale/${locale}/messages.po`);
  const entries = Object.values(
    formatter().parse(readFileSync(filename, "utf8"), { locale, filename }),
  );
  return (message, { context, ...values } = {}) => {
    const { translation } = entries.find(
      (entry) => entry.message === message && (entry.context ?? undefined) === context,
    );
    return translation.replace(/\{(\w+)\}/g, (_, name) => values[name]);
  };
}

const draft = buildDraft({
  text: "First rye loaf of the year. Crackly crust, sour crumb.\n#sourdough",
});

const SAMPLE_RECORDS = {
  settings: { dailyLimitMin: 30 },
  usage: [26, 9, 30, 17, 12].map((minutes, index) => buildUsage(minutes, `2027-01-0${4 + index}`)),
  drafts: [
    draft,
    buildDraft({ platformId: "linkedin", text: "What a year of baking taught me about planning" }),
  ],
  reminders: [
    buildReminder({ draftId: draft.id }),
    buildReminder({ title: "Bread club", platformId: "reddit", date: null, repeatDays: [1, 3] }),
  ],
  routines: [buildRoutine({ name: "Bedtime", start: "23:00", end: "07:00" })],
  blockSelections: [buildBlockSelection()],
  device: { notificationPermission: "granted", blockPermission: "granted" },
};

const getTabName = (t, name) => t(name, { context: "tab" });
const getPurposeName = (t, name) => t(name, { context: "purpose" });

export const SCREEN_FLOWS = {
  async onboarding(app, t, inspect) {
    await app.install();
    for (const step of [1, 2, 3, 4, 5, 6]) {
      await expect(
        app.getControl(
          "img",
          t("Step {stepNumber} of {stepCount}", { stepNumber: step, stepCount: 6 }),
        ),
      ).toBeVisible();
      await inspect(`onboarding-${step}`);
      await app.tapButton(t(step === 6 ? "Finish" : "Continue"));
    }
    for (const tab of ["Home", "Drafts", "Reminders", "Limits"]) {
      await app.openTab(getTabName(t, tab));
      await inspect(`${tab.toLowerCase()}-empty`);
    }
  },

  async sheet(app, t, inspect) {
    await app.launch({
      ...SAMPLE_RECORDS,
      profiles: [
        buildProfile("reddit"),
        buildProfile("reddit", { label: "Work", createdAt: START_TIME }),
      ],
    });
    await inspect("home");
    await app.tapButton("YouTube");
    await app.getField(t("What are you looking for?")).fill("sourdough");
    await inspect("sheet");
    await app.pressBack();
    await app.choosePurpose("Reddit", getPurposeName(t, "Timed browsing"));
    await app.getField(t("Minutes")).fill("121");
    await inspect("sheet-timed");
    await app.getRow("radio", getPurposeName(t, "Messages")).click();
    await expect(app.getControl("button", t("Buy"))).toBeVisible();
    await inspect("paywall");
    await app.tapButton(t("Privacy Policy"));
    await inspect("privacy");
    await app.skipMinutes(11 * 60);
    await app.restart();
    await app.tapButton("Instagram");
    await inspect("sheet-routine");
  },

  async session(app, t, inspect) {
    async function inspectNotice(marker) {
      await app.tapSiteElement(marker);
      await expect(app.getControl("button", t("Back"))).toBeVisible();
      await inspect(`notice-${marker}`);
      await app.tapButton(t("Back"));
      await expect(app.page.getByTestId("session-cover")).toBeHidden();
    }
    await app.launch({ device: { isOffline: true } });
    await app.tapButton("YouTube");
    await app.getField(t("What are you looking for?")).fill("sourdough");
    await app.page.keyboard.press("Enter");
    await expect(app.getControl("button", t("Retry"))).toBeVisible();
    await inspect("session-error");
    await app.setDevice({ isOffline: false });
    await app.tapButton(t("Retry"));
    await app.expectSitePage("results");
    await inspect("session");
    await inspectNotice("short-link");
    await inspectNotice("inbox-link");
    await app.tapSiteElement("result");
    await app.expectSitePage("item");
    await inspectNotice("outside-link");
    await app.skipMinutes(9);
    await app.tapRow("sourdough");
    await inspect("session-query");
    await app.tapButton(t("Cancel"));
    await app.skipMinutes(1);
    await inspect("time-up");
  },

  async lists(app, t, inspect) {
    await app.launch(SAMPLE_RECORDS);
    for (const [tab, row] of [
      ["Drafts", "Instagram"],
      ["Reminders", "Evening"],
      ["Limits", "Bedtime"],
    ]) {
      await app.openTab(getTabName(t, tab));
      await expect(app.getRow("button", row)).toBeVisible();
      await inspect(tab.toLowerCase());
      await app.tapRow(row);
      await inspect(`${tab.toLowerCase()}-editor`);
      await app.tapButton(t("Cancel"));
    }
    await app.tapRow(t("Daily limit"));
    await inspect("daily-limit");
    await app.tapButton(t("Cancel"));
    await app.tapRow(t("Choose apps"));
    await app.getControl("checkbox", "TikTok").click();
    await inspect("app-picker");
  },

  async settings(app, t, inspect) {
    await app.launch(SAMPLE_RECORDS);
    await app.openTab(getTabName(t, "Settings"));
    await inspect("settings");
    for (const title of [
      "Platforms",
      "Feed hiding",
      "Timer presets",
      "Language",
      "Subscription",
      "About",
    ]) {
      const name = title.toLowerCase().replace(" ", "-");
      await app.tapRow(t(title));
      await inspect(name);
      if (title === "Platforms" || title === "Feed hiding") {
        await app.tapRow("Instagram");
        await inspect(`${name}-detail`);
        await app.tapButton(t("Back"));
      }
      await app.tapButton(t("Back"));
    }
  },

  async storage(app, t, inspect) {
    await app.launch({ entries: [["errand/drafts/damaged", "{"]] });
    await inspect("storage-damaged");
    await app.page.evaluate(() => localStorage.setItem("errand/settings", '{"version":2}'));
    await app.restart();
    await app.expectHeading(t("Update Errand to continue"));
    await inspect("storage-newer");
  },
};
