import * as fc from "fast-check";
import { createBlocker } from "../../device/blocker";
import {
  createToken,
  deliverStoppedMonitorEvents,
  deviceActivityModule,
  endMonitoredIntervals,
  resetScreenTime,
  screenTime,
} from "./fixtures/deviceActivityModule";

jest.mock(
  "react-native-device-activity/build/ReactNativeDeviceActivityModule",
  () => jest.requireActual("./fixtures/deviceActivityModule").deviceActivityModule,
);

const MINUTE_MS = 60_000;
const NOON_SECOND_OF_DAY = 12 * 3600;
const NOON = new Date(2027, 0, 8, 12).getTime();
const RESUME_AT = NOON + 15 * MINUTE_MS;
const REDDIT = createToken("Reddit");
const TIKTOK = createToken("TikTok");

const getShieldedApps = () => [...screenTime.shieldedApps];
const getSchedules = () => [...screenTime.monitors.values()];
const toSecondOfDay = ({ hour, minute, second }) => hour * 3600 + minute * 60 + second;
const createTokenWithAppCount = (length) =>
  createToken(...Array.from({ length }, (_, index) => `App ${index}`));

let blocker;

beforeEach(() => {
  jest.useFakeTimers({ now: NOON });
  resetScreenTime();
  blocker = createBlocker();
});

afterEach(() => jest.restoreAllMocks());

describe("apply", () => {
  test("shields every token", () => {
    blocker.apply([REDDIT, TIKTOK]);
    expect(getShieldedApps()).toEqual(["Reddit", "TikTok"]);
  });

  test("replaces the previous tokens", () => {
    blocker.apply([REDDIT]);
    blocker.apply([TIKTOK]);
    expect(getShieldedApps()).toEqual(["TikTok"]);
  });

  test("removes the shield when there are no tokens", () => {
    blocker.apply([REDDIT]);
    blocker.apply([]);
    expect(getShieldedApps()).toEqual([]);
  });

  test("throws when the shield stays inactive", () => {
    expect(() => blocker.apply([createToken()])).toThrow("inactive");
  });

  test("accepts 50 apps", () => {
    blocker.apply([createTokenWithAppCount(50)]);
    expect(getShieldedApps()).toHaveLength(50);
  });

  test("throws above 50 apps across all tokens", () => {
    expect(() => blocker.apply([createTokenWithAppCount(50), REDDIT])).toThrow("51 apps");
  });

  test.each(["", "abc", "com.reddit.frontpage", "YQ=a", "YWJ\n"])(
    "passes only the valid token to native code, and throws, given %j",
    (invalidToken) => {
      const blockSelection = jest.spyOn(deviceActivityModule, "blockSelection");
      expect(() => blocker.apply([invalidToken, REDDIT])).toThrow("invalid base64");
      expect(blockSelection.mock.calls).toEqual([[{ activitySelectionToken: REDDIT }, undefined]]);
    },
  );
});

describe("pause", () => {
  test("removes the shield synchronously", async () => {
    blocker.apply([REDDIT]);
    const pendingPause = blocker.pause([REDDIT], RESUME_AT);
    expect(getShieldedApps()).toEqual([]);
    await pendingPause;
  });

  test("has the extension restore the shield when the interval ends", async () => {
    await blocker.pause([REDDIT, TIKTOK], RESUME_AT);
    endMonitoredIntervals();
    expect(getShieldedApps()).toEqual(["Reddit", "TikTok"]);
  });

  test("keeps an invalid token from the extension", async () => {
    await blocker.pause(["not base64", REDDIT], RESUME_AT);
    endMonitoredIntervals();
    expect(getShieldedApps()).toEqual(["Reddit"]);
  });

  test("starts no monitor when there are no tokens", async () => {
    await blocker.pause([], RESUME_AT);
    expect(getSchedules()).toEqual([]);
  });

  test("ends at resumeAt across midnight", async () => {
    jest.setSystemTime(new Date(2027, 0, 8, 23, 50, 30));
    await blocker.pause([REDDIT], Date.now() + 15 * MINUTE_MS);
    expect(getSchedules()).toEqual([
      {
        intervalStart: { hour: 23, minute: 35, second: 30 },
        intervalEnd: { hour: 0, minute: 5, second: 30 },
        repeats: false,
      },
    ]);
  });

  test("schedules an interval of at least 15 minutes that contains the current time", async () => {
    const remainingTimes = fc.integer({ min: -MINUTE_MS, max: 15 * MINUTE_MS });
    await fc.assert(
      fc.asyncProperty(remainingTimes, async (remainingMs) => {
        await blocker.pause([REDDIT], NOON + remainingMs);
        const [{ intervalStart, intervalEnd }] = getSchedules();
        const [start, end] = [intervalStart, intervalEnd].map(toSecondOfDay);
        expect(end - start).toBeGreaterThanOrEqual(15 * 60);
        expect(start).toBeLessThan(NOON_SECOND_OF_DAY);
        expect(end).toBeGreaterThan(NOON_SECOND_OF_DAY);
      }),
    );
  });

  test("rejects when monitoring cannot start", async () => {
    jest
      .spyOn(deviceActivityModule, "startMonitoring")
      .mockRejectedValue(new Error("unauthorized"));
    await expect(blocker.pause([REDDIT], RESUME_AT)).rejects.toThrow("unauthorized");
  });
});

describe("a call after a scheduled pause", () => {
  beforeEach(() => blocker.pause([REDDIT], RESUME_AT));

  test("a renewal ignores the end event of the monitor that it stops", async () => {
    await blocker.pause([REDDIT], RESUME_AT);
    deliverStoppedMonitorEvents();
    expect(getShieldedApps()).toEqual([]);
  });

  test("clear ignores the end event of the monitor that it stops", () => {
    blocker.clear();
    deliverStoppedMonitorEvents();
    expect(getShieldedApps()).toEqual([]);
  });

  test("apply cancels the pause of an earlier launch", () => {
    createBlocker().apply([TIKTOK]);
    deliverStoppedMonitorEvents();
    expect(getSchedules()).toEqual([]);
    expect(getShieldedApps()).toEqual(["TikTok"]);
  });
});

describe("a call while a pause is being scheduled", () => {
  test("apply keeps its shield and leaves no monitor", async () => {
    const pendingPause = blocker.pause([REDDIT], RESUME_AT);
    blocker.apply([TIKTOK]);
    await pendingPause;
    expect(getSchedules()).toEqual([]);
    expect(getShieldedApps()).toEqual(["TikTok"]);
  });

  test("clear leaves no shield and no monitor", async () => {
    const pendingPause = blocker.pause([REDDIT], RESUME_AT);
    blocker.clear();
    await pendingPause;
    expect(getSchedules()).toEqual([]);
    expect(getShieldedApps()).toEqual([]);
  });

  test("a second pause replaces the first", async () => {
    await Promise.all([blocker.pause([REDDIT], RESUME_AT), blocker.pause([TIKTOK], RESUME_AT)]);
    endMonitoredIntervals();
    expect(getSchedules()).toHaveLength(1);
    expect(getShieldedApps()).toEqual(["TikTok"]);
  });

  test("the superseded pause does not report its failure", async () => {
    jest
      .spyOn(deviceActivityModule, "startMonitoring")
      .mockRejectedValue(new Error("unauthorized"));
    const pendingPause = blocker.pause([REDDIT], RESUME_AT);
    blocker.clear();
    await expect(pendingPause).resolves.toBeUndefined();
  });
});
