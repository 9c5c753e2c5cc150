/** @jest-environment ./test/store/support/timeZoneEnvironment.js */
import { DAY_MS, MINUTE_MS, SECOND_MS } from "@/constants/time";
import { getRemainingMs } from "@/lib/session";

import {
  buildBlockSelection,
  buildRoutine,
  buildSettings,
  buildUsage,
  START_DATE,
  START_TIME,
} from "../support/records";
import { flushPromises, launchApp } from "./support/launchApp";
import { openSession } from "./support/sessions";

// The page timeouts use `setTimeout` and would outlive their test.
beforeEach(() => jest.useFakeTimers());

async function launchSession({ routeId, durationMin, ...options } = {}) {
  const app = await launchApp(options);
  openSession(app, { routeId, durationMin });
  await flushPromises();
  return app;
}

const getUsageMs = (app, date = START_DATE) => app.getRecords().usage[date]?.focusedMs ?? 0;

describe("counting", () => {
  test("sixty 59-second visits count as 59 minutes", async () => {
    const app = await launchApp();
    for (let visitIndex = 0; visitIndex < 60; visitIndex += 1) {
      openSession(app);
      app.clock.advanceTime(59 * SECOND_MS);
      app.sessions.endSession("user");
    }
    expect(app.getRecords().usage[START_DATE].focusedMin).toBe(59);
  });

  test("Search runs the countdown but adds no usage", async () => {
    const app = await launchSession({ routeId: "search", durationMin: 1 });
    app.clock.advanceTime(MINUTE_MS);
    expect(app.getSession().state).toBe("expired");
    expect(app.getRecords().usage).toEqual({});
  });

  test.each([
    ["in the background", (app) => app.setForeground(false)],
    ["while the page is inactive", (app) => app.sessions.setPageActive(false)],
  ])("the clock stops %s", async (_name, stopClock) => {
    const app = await launchSession();
    app.clock.advanceTime(2 * MINUTE_MS);
    await stopClock(app);
    app.clock.advanceTime(8 * MINUTE_MS);
    app.sessions.endSession("user");
    expect(getUsageMs(app)).toBe(2 * MINUTE_MS);
  });

  test("the clock stops at expiry", async () => {
    const app = await launchSession({ durationMin: 1 });
    app.clock.advanceTime(5 * MINUTE_MS);
    expect(app.getSession()).toMatchObject({ state: "expired", activeMs: MINUTE_MS });
    expect(getUsageMs(app)).toBe(MINUTE_MS);
  });

  test("midnight splits the usage and leaves the countdown unchanged", async () => {
    const app = await launchSession({ now: Date.parse("2027-01-08T23:59:39.500Z") });
    app.clock.advanceTime(MINUTE_MS);
    await app.setForeground(false);
    expect([getUsageMs(app), getUsageMs(app, "2027-01-09")]).toEqual([20_500, 39_500]);
    expect(getRemainingMs(app.getSession())).toBe(9 * MINUTE_MS);
  });

  test.each([
    ["a clock set forward", "2027-01-09", (app) => app.clock.setWallTime(START_TIME + DAY_MS)],
    ["a clock set back", "2027-01-07", (app) => app.clock.setWallTime(START_TIME - DAY_MS)],
    ["travel", "2027-01-09", () => setTimeZone("Pacific/Auckland")],
  ])("%s keeps the countdown and the earlier usage", async (_name, newDate, changeDate) => {
    const app = await launchSession();
    app.clock.advanceTime(2 * MINUTE_MS);
    changeDate(app);
    app.clock.advanceTime(MINUTE_MS);
    await app.setForeground(false);
    expect([getUsageMs(app), getUsageMs(app, newDate)]).toEqual([2 * MINUTE_MS, MINUTE_MS]);
    expect(getRemainingMs(app.getSession())).toBe(7 * MINUTE_MS);
  });

  test("a new session ends and archives the open one", async () => {
    const app = await launchSession();
    const { id } = app.getSession();
    app.clock.advanceTime(MINUTE_MS);
    openSession(app);
    await flushPromises();
    const archived = JSON.parse(app.storage.entries.get(`errand/sessions/${START_TIME}/${id}`));
    expect(archived.data).toMatchObject({ state: "ended", endedAt: START_TIME + MINUTE_MS });
  });
});

describe("Extend", () => {
  test.each([
    { routeId: "timed", dailyLimitMin: 0, usedMin: 700, expectedMin: 5 },
    { routeId: "timed", dailyLimitMin: 30, usedMin: 26, expectedMin: 3 },
    { routeId: "timed", dailyLimitMin: 30, usedMin: 29, expectedMin: 0 },
    { routeId: "search", dailyLimitMin: 30, usedMin: 27, expectedMin: 5 },
    { routeId: "search", dailyLimitMin: 30, usedMin: 45, expectedMin: 0 },
  ])(
    "adds $expectedMin min to $routeId started with $usedMin of $dailyLimitMin min used",
    async ({ routeId, dailyLimitMin, usedMin, expectedMin }) => {
      const records = { settings: buildSettings({ dailyLimitMin }), usage: [buildUsage(usedMin)] };
      const app = await launchSession({ routeId, durationMin: 1, records });
      app.clock.advanceTime(MINUTE_MS);
      app.sessions.extendSession();
      expect(getRemainingMs(app.getSession())).toBe(expectedMin * MINUTE_MS);
    },
  );

  test("is not offered again after a kill", async () => {
    const app = await launchSession({ durationMin: 1 });
    app.clock.advanceTime(MINUTE_MS);
    app.sessions.extendSession();
    await flushPromises();
    const relaunched = await app.relaunchApp();
    relaunched.webSession.setScreenFocused(true);
    relaunched.clock.advanceTime(5 * MINUTE_MS);
    expect(relaunched.getSession()).toMatchObject({ state: "expired", activeMs: 6 * MINUTE_MS });
    expect(relaunched.sessions.getOfferedExtensionMin(relaunched.getSession())).toBe(0);
  });
});

describe("absence", () => {
  const absenceCases = [
    [10 * MINUTE_MS, { session: { activeMs: 1500 } }],
    [10 * MINUTE_MS + SECOND_MS, { session: undefined, lastEnded: { reason: "absence" } }],
    [-SECOND_MS, { session: undefined, lastEnded: { reason: "absence" } }],
  ];

  async function leaveSession(absenceMs) {
    const app = await launchSession();
    app.clock.advanceTime(1500);
    await app.setForeground(false);
    app.clock.setWallTime(app.clock.getWallTime() + absenceMs);
    return app;
  }

  test.each(absenceCases)("a return after %d ms gives %j", async (absenceMs, expected) => {
    const app = await leaveSession(absenceMs);
    await app.setForeground(true);
    expect(app.sessions.state.getState()).toMatchObject(expected);
  });

  test.each(absenceCases)("a launch after %d ms gives %j", async (absenceMs, expected) => {
    const app = await leaveSession(absenceMs);
    const relaunched = await app.relaunchApp();
    expect(relaunched.sessions.state.getState()).toMatchObject(expected);
  });

  test("a page that fails in the background does not reset the absence", async () => {
    const app = await leaveSession(30 * MINUTE_MS);
    app.sessions.setPageActive(false);
    await app.setForeground(true);
    expect(app.getSession()).toBeUndefined();
  });
});

describe("a routine that starts mid-session", () => {
  const routines = [buildRoutine({ start: "12:02", end: "13:00", allowedRoutes: ["search"] })];

  test("leaves 60 seconds", async () => {
    const app = await launchSession({ records: { routines } });
    app.clock.advanceTime(2 * MINUTE_MS);
    expect(getRemainingMs(app.getSession())).toBe(MINUTE_MS);
  });

  test("expires the session with no Extend", async () => {
    const app = await launchSession({ records: { routines } });
    app.clock.advanceTime(4 * MINUTE_MS);
    app.sessions.extendSession();
    expect(app.getSession()).toMatchObject({ state: "expired", activeMs: 3 * MINUTE_MS });
  });

  test("withdraws Extend from a session that had already expired", async () => {
    const app = await launchSession({ durationMin: 1, records: { routines } });
    app.clock.advanceTime(2 * MINUTE_MS);
    expect(app.sessions.getOfferedExtensionMin(app.getSession())).toBe(0);
  });

  test("does not affect a purpose that it allows", async () => {
    const app = await launchSession({ routeId: "search", records: { routines } });
    app.clock.advanceTime(4 * MINUTE_MS);
    expect(getRemainingMs(app.getSession())).toBe(6 * MINUTE_MS);
  });
});

describe("timers and writes", () => {
  test("the rendered time moves only at routine boundaries and midnight", async () => {
    const app = await launchApp();
    app.records.putItem("routines", buildRoutine({ start: "13:00", end: "14:30" }));
    const updateTimes = [];
    app.time.state.subscribe(({ now }) => updateTimes.push(new Date(now).toJSON().slice(11, 19)));
    app.clock.advanceTime(DAY_MS);
    expect(updateTimes).toEqual(["13:00:00", "14:30:00", "00:00:00"]);
  });

  test("no timer runs in the background", async () => {
    const app = await launchSession({
      records: { blockSelections: [buildBlockSelection()] },
      blocker: { affectsOwnWebView: true },
    });
    expect(app.clock.getTimerCount()).toBeGreaterThan(0);
    await app.setForeground(false);
    expect(app.clock.getTimerCount() + jest.getTimerCount()).toBe(0);
  });

  test("a running session writes once in 5 seconds", async () => {
    const app = await launchSession();
    const writeSeconds = [];
    app.storage.writes.length = 0;
    for (let second = 1; second <= 65; second += 1) {
      app.clock.advanceTime(SECOND_MS);
      await flushPromises();
      writeSeconds.push(...app.storage.writes.splice(0).map(() => second));
    }
    expect(writeSeconds).toEqual([5, 10, 15, 20, 25, 30, 35, 40, 45, 50, 55, 60, 65]);
  });

  test("a kill loses at most 5 seconds of a session that resumed between two ticks", async () => {
    const app = await launchSession();
    app.clock.advanceTime(100);
    await app.suspendApp();
    app.clock.advanceTime(5800);
    await flushPromises();
    expect(getUsageMs(await app.relaunchApp())).toBeGreaterThanOrEqual(900);
  });
});
