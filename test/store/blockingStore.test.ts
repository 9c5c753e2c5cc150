import { MINUTE_MS } from "@/constants/time";

import { buildBlockSelection, START_TIME } from "../support/records";
import { flushPromises, launchApp } from "./support/launchApp";
import { openSession } from "./support/sessions";

// The page timeouts use `setTimeout` and would outlive their test.
beforeEach(() => jest.useFakeTimers());

const enabledSelection = buildBlockSelection();
const disabledSelection = buildBlockSelection({ systemToken: "app.x", label: "X", enabled: false });
const blockSelections = [enabledSelection, disabledSelection];
const ENABLED_TOKENS = [enabledSelection.systemToken];

const launchBlocking = (blocker) => launchApp({ records: { blockSelections }, blocker });

describe("selections and permission", () => {
  test("a launch blocks the enabled selections", async () => {
    expect((await launchBlocking()).blocker.blockedTokens).toEqual(ENABLED_TOKENS);
  });

  test("switching off the last selection clears the block", async () => {
    const app = await launchBlocking();
    app.records.putItem("blockSelections", { ...enabledSelection, enabled: false });
    expect(app.blocker.clear).toHaveBeenCalledTimes(1);
  });

  test("picking a listed app enables it and adds no duplicate", async () => {
    const app = await launchBlocking({
      pickApps: async () => [{ systemToken: "app.x", label: "X" }],
    });
    await app.blocking.addApps();
    expect(Object.values(app.getRecords().blockSelections)).toEqual([
      enabledSelection,
      { ...disabledSelection, enabled: true },
    ]);
  });

  test("a revoked permission blocks nothing and keeps the selections", async () => {
    const app = await launchBlocking();
    app.blocker.permission = "denied";
    await app.suspendApp();
    expect(app.blocker.blockedTokens).toEqual([]);
    expect(Object.values(app.getRecords().blockSelections)).toEqual(blockSelections);
  });

  test("a regranted permission applies the selections again", async () => {
    const { blocker } = await launchBlocking({ permission: "denied" });
    blocker.permission = "granted";
    blocker.emitPermissionChange();
    await flushPromises();
    expect(blocker.blockedTokens).toEqual(ENABLED_TOKENS);
  });

  test("a failed block is reported until a retry succeeds", async () => {
    const apply = jest.fn().mockImplementationOnce(() => {
      throw new Error("The service did not start.");
    });
    const app = await launchBlocking({ apply });
    expect(app.blocking.state.getState().hasFailed).toBe(true);
    await app.suspendApp();
    expect(app.blocking.state.getState().hasFailed).toBe(false);
  });
});

describe("the session lift", () => {
  async function launchSession(affectsOwnWebView = true) {
    const app = await launchBlocking({ affectsOwnWebView });
    openSession(app, { routeId: "search", durationMin: 60 });
    await flushPromises();
    return app;
  }

  test("is skipped where the block does not cover the web view", async () => {
    expect((await launchSession(false)).blocker.blockedTokens).toEqual(ENABLED_TOKENS);
  });

  test("is renewed before the system restores the block", async () => {
    const { blocker, clock } = await launchSession();
    for (let minute = 0; minute < 40; minute += 1) {
      clock.advanceTime(MINUTE_MS);
      expect(blocker.resumeAt).toBeGreaterThan(clock.getWallTime() + MINUTE_MS);
    }
  });

  test.each([
    ["End", (app) => app.sessions.endSession("user")],
    ["leaving the app", (app) => app.time.setForeground(false)],
  ])("ends synchronously on %s", async (_name, leaveSession) => {
    const app = await launchSession();
    expect(app.blocker.blockedTokens).toEqual([]);
    leaveSession(app);
    expect(app.blocker.blockedTokens).toEqual(ENABLED_TOKENS);
  });

  test("ends at the launch after a crash", async () => {
    const app = await launchSession();
    await app.relaunchApp({ now: START_TIME + 11 * MINUTE_MS });
    expect(app.blocker.blockedTokens).toEqual(ENABLED_TOKENS);
  });
});

describe("the pause", () => {
  async function launchPaused() {
    const app = await launchBlocking();
    expect(await app.blocking.pauseBlocking()).toBe(true);
    return app;
  }

  test("keeps its end across leaving and a relaunch", async () => {
    const app = await launchPaused();
    await app.setForeground(false);
    await app.relaunchApp({ now: START_TIME + 5 * MINUTE_MS });
    expect(app.blocker).toMatchObject({ blockedTokens: [], resumeAt: START_TIME + 15 * MINUTE_MS });
  });

  test("ends after 15 minutes", async () => {
    const app = await launchPaused();
    app.clock.advanceTime(15 * MINUTE_MS);
    expect(app.blocker.blockedTokens).toEqual(ENABLED_TOKENS);
    expect(app.getRecords().blockPause).toBeNull();
  });

  test("ends if the clock is set back", async () => {
    const app = await launchPaused();
    app.clock.setWallTime(START_TIME - 60 * MINUTE_MS);
    await app.suspendApp();
    expect(app.blocker.blockedTokens).toEqual(ENABLED_TOKENS);
  });

  test("is undone if the system cannot schedule its end", async () => {
    const { blocker, blocking } = await launchBlocking();
    blocker.pause.mockImplementation(async () => {
      blocker.blockedTokens = [];
      throw new Error("The monitor did not start.");
    });
    expect(await blocking.pauseBlocking()).toBe(false);
    expect(blocker.blockedTokens).toEqual(ENABLED_TOKENS);
  });
});

test("a pause whose end cannot be scheduled on leaving the app blocks again", async () => {
  const app = await launchBlocking();
  await app.blocking.pauseBlocking();
  app.blocker.pause.mockRejectedValue(new Error("Scheduling failed."));
  await app.setForeground(false);
  expect(app.blocker.blockedTokens).toEqual(ENABLED_TOKENS);
});
