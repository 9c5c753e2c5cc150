/** @jest-environment ./test/store/support/timeZoneEnvironment.js */
import * as fc from "fast-check";

import { DAY_MS, MINUTE_MS, SECOND_MS } from "@/constants/time";
import { SAVE_INTERVAL_MS } from "@/store/sessionStore";

import { buildSettings } from "../support/records";
import { flushPromises, launchApp } from "./support/launchApp";
import { openSession } from "./support/sessions";
import { ZONE_CASES } from "./support/timeZones";

// The page timeouts use `setTimeout` and would outlive their test.
beforeEach(() => jest.useFakeTimers());

const DAILY_LIMIT_MIN = 2;
/** The model's resolution. Every generated time is a multiple of it. */
const STEP_MS = 250;

const generateSpan = (minMs, maxMs) =>
  fc
    .noBias(fc.integer({ min: minMs / STEP_MS, max: maxMs / STEP_MS }))
    .map((stepCount) => stepCount * STEP_MS);

const generateCommand = (weight, name, argument = fc.constant(undefined)) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), argument),
});

const commandSequences = fc.array(
  fc.oneof(
    generateCommand(8, "advanceTime", generateSpan(0, 100 * SECOND_MS)),
    generateCommand(2, "startTimed", fc.integer({ min: 1, max: 2 })),
    generateCommand(1, "startSearch"),
    generateCommand(4, "extendSession"),
    generateCommand(1, "suspendApp", generateSpan(0, 12 * MINUTE_MS)),
    generateCommand(1, "killApp", generateSpan(0, 9 * MINUTE_MS)),
    generateCommand(1, "restartApp", generateSpan(0, 12 * MINUTE_MS)),
    generateCommand(1, "shiftClock", fc.constantFrom(-DAY_MS, -MINUTE_MS, MINUTE_MS, DAY_MS)),
  ),
  { minLength: 15, maxLength: 30 },
);

function getLocalDate(instant) {
  const offsetMs = new Date(instant).getTimezoneOffset() * MINUTE_MS;
  return new Date(instant - offsetMs).toISOString().slice(0, 10);
}

/** Runs `commands` on the real stores and on a model that counts in steps of `STEP_MS`. */
async function runCommands(commands, now) {
  const settings = buildSettings({ dailyLimitMin: DAILY_LIMIT_MIN });
  let app = await launchApp({ now, records: { settings } });
  let remainingMs = 0;
  let isTimed = false;
  const model = { usageMs: {}, extendedIds: [], killCount: 0, shiftCount: 0, isDateChanged: false };

  function startSession(routeId, durationMin) {
    if (openSession(app, { routeId, durationMin }) !== "open") return;
    remainingMs = app.getSession().plannedMin * MINUTE_MS;
    isTimed = routeId === "timed";
  }

  async function relaunchApp(absenceMs) {
    app = await app.relaunchApp({ now: app.clock.getWallTime() + absenceMs });
    app.webSession.setScreenFocused(true);
  }

  const handlers = {
    startTimed: (durationMin) => startSession("timed", durationMin),
    startSearch: () => startSession("search", 1),
    advanceTime(spanMs) {
      const activeMs = Math.min(spanMs, remainingMs);
      for (let offsetMs = 0; isTimed && offsetMs < activeMs; offsetMs += STEP_MS) {
        const date = getLocalDate(app.clock.getWallTime() + offsetMs);
        model.usageMs[date] = (model.usageMs[date] ?? 0) + STEP_MS;
      }
      remainingMs -= activeMs;
      app.clock.advanceTime(spanMs);
    },
    extendSession() {
      const wasExpired = app.getSession()?.state === "expired";
      app.sessions.extendSession();
      if (!wasExpired || app.getSession().state !== "active") return;
      model.extendedIds.push(app.getSession().id);
      remainingMs = app.getSession().extensionMin * MINUTE_MS;
    },
    async suspendApp(absenceMs) {
      await app.suspendApp(absenceMs);
      if (absenceMs > 10 * MINUTE_MS) remainingMs = 0;
    },
    async restartApp(absenceMs) {
      await app.setForeground(false);
      await relaunchApp(absenceMs);
      if (absenceMs > 10 * MINUTE_MS) remainingMs = 0;
    },
    async killApp(absenceMs) {
      const killed = app.getSession();
      await relaunchApp(absenceMs);
      const resumed = app.getSession();
      model.killCount += 1;
      // The unsaved time returns to the countdown.
      remainingMs = resumed ? remainingMs + killed.activeMs - resumed.activeMs : 0;
    },
    shiftClock(shiftMs) {
      const wallTime = app.clock.getWallTime();
      app.clock.setWallTime(wallTime + shiftMs);
      model.shiftCount += 1;
      model.isDateChanged ||= getLocalDate(wallTime) !== getLocalDate(wallTime + shiftMs);
    },
  };

  for (const [name, argument] of [["startTimed", 1], ...commands]) {
    await handlers[name](argument);
    await flushPromises();
  }
  await handlers.restartApp(0);
  return { model, usage: Object.values(app.getRecords().usage) };
}

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

/** Usage is the foreground time in Timed browsing, less at most one save interval per kill. */
function expectUsageMatchesModel({ model, usage }) {
  const maxLostMs = model.killCount * SAVE_INTERVAL_MS;
  const storedMs = sumValues(usage.map(({ focusedMs }) => focusedMs));
  const lostMs = sumValues(Object.values(model.usageMs)) - storedMs;
  expect(lostMs).toBeGreaterThanOrEqual(0);
  expect(lostMs).toBeLessThanOrEqual(maxLostMs);

  // The tick that spans a clock change is dated by the new clock.
  const toleranceMs = maxLostMs + model.shiftCount * SECOND_MS;
  for (const { date, focusedMs } of usage) {
    expect(Math.abs(focusedMs - (model.usageMs[date] ?? 0))).toBeLessThanOrEqual(toleranceMs);
  }
}

function expectOneExtensionPerSession({ model }) {
  expect(model.extendedIds).toEqual([...new Set(model.extendedIds)]);
}

function expectOverrunUnderOneMinute({ usage }) {
  for (const { focusedMs } of usage) {
    expect(focusedMs).toBeLessThan((DAILY_LIMIT_MIN + 1) * MINUTE_MS);
  }
}

describe.each(ZONE_CASES)("around $at in $zone", ({ zone, at, shiftMin }) => {
  const instant = Date.parse(at);
  beforeEach(() => setTimeZone(zone));

  test("the zone is in effect", () => {
    const [before, after] = [new Date(instant - 1), new Date(instant)];
    expect(before.getTimezoneOffset() - after.getTimezoneOffset()).toBe(shiftMin);
    if (shiftMin === 0) expect(after.toTimeString()).toMatch(/^00:00:00/);
  });

  test("any command sequence keeps the time invariants", () => {
    const leadTimes = generateSpan(0, 2 * MINUTE_MS);
    const property = fc.asyncProperty(commandSequences, leadTimes, async (commands, leadMs) => {
      const result = await runCommands(commands, instant - leadMs);
      expectUsageMatchesModel(result);
      expectOneExtensionPerSession(result);
      if (!result.model.isDateChanged) expectOverrunUnderOneMinute(result);
    });
    // A seed per case, so that the zones do not all run the same sequences.
    return fc.assert(property, { numRuns: 8, seed: instant / MINUTE_MS });
  });
});
