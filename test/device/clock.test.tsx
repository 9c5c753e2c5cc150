import { reloadAppAsync } from "expo";
import { getCalendars } from "expo-localization";

import { clock } from "../../device/clock";

jest.mock("expo", () => ({ reloadAppAsync: jest.fn() }));

beforeEach(() => {
  jest.useFakeTimers({ now: 1_000_000 });
  reloadAppAsync.mockClear();
});

test("a change of the system time moves the wall time but not the monotonic time", () => {
  const monotonicTime = clock.getMonotonicTime();
  jest.setSystemTime(5_000_000);
  expect(clock.getWallTime()).toBe(5_000_000);
  expect(clock.getMonotonicTime()).toBe(monotonicTime);
});

test("a timer fires once, after its delay", () => {
  const callback = jest.fn();
  clock.startTimer(1000, callback);
  jest.advanceTimersByTime(999);
  expect(callback).not.toHaveBeenCalled();
  jest.advanceTimersByTime(5000);
  expect(callback).toHaveBeenCalledTimes(1);
});

test("a cancelled timer never fires", () => {
  const callback = jest.fn();
  const cancelTimer = clock.startTimer(1000, callback);
  cancelTimer();
  jest.runAllTimers();
  expect(callback).not.toHaveBeenCalled();
});

test("syncTimeZone does not reload in the time zone of the launch", async () => {
  await clock.syncTimeZone();
  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test("syncTimeZone reloads in another time zone", async () => {
  getCalendars.mockReturnValueOnce([{ timeZone: "Asia/Seoul" }]);
  await clock.syncTimeZone();
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
