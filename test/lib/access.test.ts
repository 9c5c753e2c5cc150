import { DAY_MS } from "@/constants/time";
import { isProActive } from "@/lib/entitlement";
import { getDefaultHideRules } from "@/lib/guardScript";
import { selectFeedHideRules, toHidePreference } from "@/lib/hidePreferences";
import { toLocalDate } from "@/lib/localTime";
import { getRouteAccess } from "@/lib/routeAccess";
import { getPlatform } from "@/platforms";

import {
  buildRoutine,
  buildSettings,
  buildUsage,
  PRO_ENTITLEMENT,
  START_TIME,
} from "../support/records";

test.each([
  ["just before expiry", { expiresAt: START_TIME + DAY_MS }, DAY_MS - 1, true],
  ["at expiry", { expiresAt: START_TIME + DAY_MS }, DAY_MS, false],
  ["just under 7 days after the check", {}, 7 * DAY_MS - 1, true],
  ["7 days after the check", {}, 7 * DAY_MS, false],
  ["with no expiry, after 6 days", { expiresAt: null }, 6 * DAY_MS, true],
  ["with no expiry, after 7 days", { expiresAt: null }, 7 * DAY_MS, false],
  ["with the clock a day back", {}, -DAY_MS, true],
  ["with the clock over a day back", {}, -DAY_MS - 1, false],
  ["without a purchase", { isPro: false }, 0, false],
])("isProActive %s", (_name, changes, elapsedMs, expected) => {
  expect(isProActive({ ...PRO_ENTITLEMENT, ...changes }, START_TIME + elapsedMs)).toBe(expected);
});

describe("getRouteAccess with the daily limit used up", () => {
  const date = toLocalDate(START_TIME);
  const records = {
    routines: {},
    entitlement: { ...PRO_ENTITLEMENT, isPro: false },
    settings: buildSettings({ dailyLimitMin: 5 }),
    usage: { [date]: buildUsage(5, date) },
  };
  const routines = { allDay: buildRoutine({ start: "00:00", end: "23:59" }) };

  test.each([
    ["routine", { id: "timed", status: "unavailable", tier: "pro" }, { routines }],
    ["unavailable", { id: "timed", status: "unavailable", tier: "pro" }, {}],
    ["pro-required", { id: "timed", status: "beta", tier: "pro" }, {}],
    ["limit-reached", { id: "timed", status: "beta", tier: "free" }, {}],
    ["open", { id: "search", status: "ready", tier: "free" }, {}],
    ["open", { id: "post", status: "beta", tier: "pro" }, { entitlement: PRO_ENTITLEMENT }],
  ])("is %s for %j", (expected, route, changes) => {
    expect(getRouteAccess(route, { ...records, ...changes }, START_TIME)).toBe(expected);
  });
});

describe("hide preferences", () => {
  const platform = getPlatform("youtube");
  const allRules = getDefaultHideRules(platform);
  const buildPreference = (rules) =>
    toHidePreference(
      platform,
      rules.map(({ id }) => id),
    );

  test.each([0, 1, allRules.length])("Pro gets exactly the %d chosen rules", (ruleCount) => {
    const rules = allRules.slice(0, ruleCount);
    expect(selectFeedHideRules(platform, buildPreference(rules), true)).toEqual(rules);
  });

  test("every rule applies after Pro lapses", () => {
    expect(selectFeedHideRules(platform, buildPreference([]), false)).toEqual(allRules);
  });

  test("a choice of every rule includes the rules of a later release", () => {
    const addedRule = { ...allRules[0], id: "added" };
    const laterPlatform = { ...platform, hideRules: [...platform.hideRules, addedRule] };
    expect(selectFeedHideRules(laterPlatform, buildPreference(allRules), true)).toContain(
      addedRule,
    );
  });
});
