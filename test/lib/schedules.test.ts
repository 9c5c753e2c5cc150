/** @jest-environment ./test/store/support/timeZoneEnvironment.js */
import * as fc from "fast-check";

import { ROUTE_IDS } from "@/constants/routes";
import { DAY_MS, MINUTE_MS, MINUTES_PER_DAY, WEEKDAYS } from "@/constants/time";
import { getNextFullHour, toInstant, toLocalDate, toLocalTime } from "@/lib/localTime";
import { getNextFireTime, sortByNextFireTime } from "@/lib/reminders";
import {
  DEFAULT_ALLOWED_ROUTES,
  getAccessReturn,
  getActiveRoutines,
  getAllowedRoutes,
  getNextBoundary,
} from "@/lib/routines";

import { ZONE_CASES } from "../store/support/timeZones";
import { buildReminder, buildRoutine, START_TIME } from "../support/records";

const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

describe("routines", () => {
  test.each([
    ["23:00", "07:00", "2027-01-08T06:00Z", false],
    ["23:00", "07:00", "2027-01-08T22:59:59Z", false],
    ["23:00", "07:00", "2027-01-08T23:00Z", true],
    ["23:00", "07:00", "2027-01-09T06:59:59Z", true],
    ["23:00", "07:00", "2027-01-09T07:00Z", false],
    ["09:00", "23:59", "2027-01-08T23:59:59Z", true],
    ["09:00", "23:59", "2027-01-09T00:00Z", false],
  ])("Friday %s to %s is active at %s: %s", (start, end, isoTime, expected) => {
    const routine = buildRoutine({ days: [5], start, end });
    expect(getActiveRoutines([routine], Date.parse(isoTime)).includes(routine)).toBe(expected);
  });

  test.each([
    ["focus", ["search", "messages", "notifications", "post", "profile"]],
    ["sleep", []],
  ])("a %s routine allows %j by default", (type, expected) => {
    const routine = buildRoutine({ type, allowedRoutes: DEFAULT_ALLOWED_ROUTES[type] });
    expect(getAllowedRoutes([routine], START_TIME)).toEqual(expected);
  });

  test("access returns in stages across adjoining routines", () => {
    const routines = [
      buildRoutine({ start: "11:00", end: "14:00" }),
      buildRoutine({ start: "14:00", end: "17:00", allowedRoutes: ["search"] }),
    ];
    expect(getAccessReturn(routines, START_TIME)).toEqual({
      firstAt: Date.parse("2027-01-08T14:00Z"),
      lastAt: Date.parse("2027-01-08T17:00Z"),
    });
  });

  test("access never returns under a permanent routine", () => {
    const routines = [buildRoutine({ start: "00:00", end: "23:59" })];
    expect(getAccessReturn(routines, START_TIME)).toEqual({
      firstAt: undefined,
      lastAt: undefined,
    });
  });
});

const formatMinute = (minute) => new Date(minute * MINUTE_MS).toISOString().slice(11, 16);
const parseMinute = (time) => Date.parse(`1970-01-01T${time}Z`) / MINUTE_MS;

const times = fc.oneof(
  fc.constantFrom("00:00", "00:30", "01:30", "02:00", "02:15", "23:30", "23:59"),
  fc.nat(MINUTES_PER_DAY - 1).map(formatMinute),
);
const routineLists = fc.array(
  fc
    .record({
      days: fc.subarray(WEEKDAYS, { minLength: 3 }),
      start: times,
      end: times,
      allowedRoutes: fc.subarray([...ROUTE_IDS]),
      enabled: fc.constantFrom(true, true, true, false),
    })
    .filter(({ start, end }) => start !== end),
  { minLength: 2, maxLength: 4 },
);

/** The naive model: the allowed routes of each wall-clock minute, from Sunday 00:00. */
function buildWeekTable(routines) {
  const table = Array(MINUTES_PER_WEEK).fill([...ROUTE_IDS]);
  for (const { days, start, end, allowedRoutes } of routines.filter(({ enabled }) => enabled)) {
    const endMinute = end === "23:59" ? 0 : parseMinute(end);
    for (const day of days) {
      let index = day * MINUTES_PER_DAY + parseMinute(start);
      do {
        table[index] = table[index].filter((routeId) => allowedRoutes.includes(routeId));
        index = (index + 1) % MINUTES_PER_WEEK;
      } while (index % MINUTES_PER_DAY !== endMinute);
    }
  }
  return table;
}

/** Every real minute of the 14 days from `startAt`. */
function listMinutes(startAt) {
  return Array.from({ length: 14 * MINUTES_PER_DAY }, (_, index) => {
    const date = new Date(startAt + index * MINUTE_MS);
    const day = date.getDay();
    const weekMinute = day * MINUTES_PER_DAY + date.getHours() * 60 + date.getMinutes();
    return { instant: date.getTime(), day, weekMinute };
  });
}

describe.each(ZONE_CASES)("the week around $at in $zone", ({ zone, at }) => {
  const changeAt = Date.parse(at);
  beforeEach(() => setTimeZone(zone));

  function assertProperty(checkWeek) {
    const minutes = listMinutes(changeAt - 3 * DAY_MS);
    const property = fc.property(routineLists, (routines) => {
      const table = buildWeekTable(routines);
      const timeline = minutes.map(({ instant, day, weekMinute }) => ({
        instant,
        day,
        allowed: table[weekMinute],
      }));
      checkWeek(routines, timeline);
    });
    // A seed per case, so that the zones do not all check the same routines.
    fc.assert(property, { numRuns: 2, seed: changeAt / MINUTE_MS, endOnFailure: true });
  }

  test("the allowed routes match the model in every minute", () =>
    assertProperty((routines, timeline) => {
      const mismatch = timeline
        .slice(0, MINUTES_PER_WEEK)
        .find(
          ({ instant, allowed }) => getAllowedRoutes(routines, instant).join() !== allowed.join(),
        );
      expect(mismatch).toBeUndefined();
    }));

  test("every change of date or allowed routes is a boundary", () =>
    assertProperty((routines, timeline) => {
      let boundary = getNextBoundary(routines, timeline[0].instant);
      for (let index = 1; index < MINUTES_PER_WEEK; index += 1) {
        const { instant, day, allowed } = timeline[index];
        const previous = timeline[index - 1];
        if (day !== previous.day || allowed.join() !== previous.allowed.join()) {
          expect(boundary).toBe(instant);
        }
        // A real timer fires late.
        if (instant === boundary) boundary = getNextBoundary(routines, instant + 20);
      }
    }));

  test("access returns when the model says", () =>
    assertProperty((routines, timeline) => {
      for (let index = 0; index < MINUTES_PER_WEEK; index += 331) {
        const { instant, allowed } = timeline[index];
        const laterMinutes = timeline.slice(index);
        const returnTimes = ROUTE_IDS.filter((routeId) => !allowed.includes(routeId))
          .map(
            (routeId) => laterMinutes.find((minute) => minute.allowed.includes(routeId))?.instant,
          )
          .sort((first, second) => first - second);
        expect(getAccessReturn(routines, instant)).toEqual({
          firstAt: returnTimes[0],
          lastAt: returnTimes.at(-1),
        });
      }
    }));

  test("the next full hour is still ahead once stored as a date and time", () => {
    for (let offsetMin = -120; offsetMin <= 120; offsetMin += 10) {
      const now = changeAt + offsetMin * MINUTE_MS;
      const fullHour = getNextFullHour(now);
      expect(toInstant(toLocalDate(fullHour), toLocalTime(fullHour))).toBeGreaterThan(now);
    }
  });
});

describe("reminder times", () => {
  test("a weekly reminder keeps its wall time across daylight saving", () => {
    setTimeZone("America/New_York");
    const reminder = buildReminder({ time: "09:00", repeatDays: [6] });
    const now = Date.parse("2024-03-09T09:00-05:00");
    expect(getNextFireTime(reminder, now)).toBe(Date.parse("2024-03-16T09:00-04:00"));
  });

  test("the list is in firing order, with past one-offs last", () => {
    const past = buildReminder({ time: "09:00" });
    const evening = buildReminder({ time: "18:00" });
    const disabled = buildReminder({ time: "13:00", enabled: false });
    expect(sortByNextFireTime([past, evening, disabled], START_TIME)).toMatchObject([
      { id: disabled.id, fireAt: undefined },
      { id: evening.id, fireAt: Date.parse("2027-01-08T18:00Z") },
      { id: past.id, fireAt: undefined },
    ]);
  });
});
