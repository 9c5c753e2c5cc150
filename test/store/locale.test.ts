/** @jest-environment ./test/store/support/timeZoneEnvironment.js */
import { activateLanguage } from "@/i18n/activate";
import { getFormats } from "@/i18n/formats";
import { resolveLocale } from "@/lib/locale";

import { START_TIME } from "../support/records";

const UNKNOWN_CALENDAR = { uses24hourClock: null, firstWeekday: null };
const MONDAY_24_HOUR_CALENDAR = { uses24hourClock: true, firstWeekday: 2 };

function buildLocale(languageCode, languageRegionCode = null, languageScriptCode = null) {
  return { languageCode, languageRegionCode, languageScriptCode };
}

describe("resolveLocale", () => {
  test.each([
    ["device", [buildLocale("de", "AT")], "de-AT"],
    ["device", [buildLocale("fr", "FR"), buildLocale("es", "419")], "es-419"],
    ["device", [buildLocale("fr", "FR")], "en"],
    ["device", [buildLocale(null)], "en"],
    ["device", [buildLocale("zh")], "zh-Hans"],
    ["device", [buildLocale("zh", "SG")], "zh-Hans-SG"],
    ["device", [buildLocale("zh", "HK", "Hans")], "zh-Hans-HK"],
    ["device", [buildLocale("zh", "TW")], "en"],
    ["device", [buildLocale("zh", "CN", "Hant"), buildLocale("ja")], "ja"],
    ["ko", [buildLocale("en", "US")], "ko"],
    ["unknown", [buildLocale("ja", "JP")], "ja-JP"],
  ])("the setting %s with %j gives %s", (setting, locales, expected) => {
    expect(resolveLocale(setting, locales, UNKNOWN_CALENDAR).formatTag).toBe(expected);
  });

  test.each([
    ["device", MONDAY_24_HOUR_CALENDAR, { is24Hour: true, firstWeekday: 1 }],
    ["en", MONDAY_24_HOUR_CALENDAR, { is24Hour: true, firstWeekday: 1 }],
    ["device", UNKNOWN_CALENDAR, { is24Hour: false, firstWeekday: 0 }],
    ["ko", MONDAY_24_HOUR_CALENDAR, { is24Hour: false, firstWeekday: 0 }],
  ])("the setting %s on an English device with %j gives %j", (setting, calendar, expected) => {
    expect(resolveLocale(setting, [buildLocale("en", "US")], calendar)).toMatchObject(expected);
  });
});

describe("formats", () => {
  const buildFormats = (setting, calendar = UNKNOWN_CALENDAR) =>
    getFormats(resolveLocale(setting, [buildLocale("en", "US")], calendar));

  beforeAll(() => void activateLanguage("en"));

  test.each([
    ["en", "00:05", /^12:05\sAM$/],
    ["en", "12:00", /^12:00\sPM$/],
    ["de", "00:05", /^0?0:05$/],
    ["ja", "18:30", /^18:30$/],
  ])("%s shows %s as %s", (setting, time, expected) => {
    expect(buildFormats(setting).formatTime(time)).toMatch(expected);
  });

  test.each([
    [UNKNOWN_CALENDAR, [1, 0], "Sun Mon"],
    [MONDAY_24_HOUR_CALENDAR, [0, 1], "Mon Sun"],
    [UNKNOWN_CALENDAR, [6, 5, 4, 3, 2, 1, 0], "Every day"],
  ])("%j lists the days %j as %s", (calendar, days, expected) => {
    expect(buildFormats("en", calendar).formatWeekdays(days)).toBe(expected);
  });

  test.each([
    ["2027-01-08T23:59Z", "Today, 23:59"],
    ["2027-01-09T10:00Z", "Tomorrow, 10:00"],
    ["2027-01-07T23:59Z", "Yesterday, 23:59"],
    ["2027-01-11T10:00Z", "Mon, Jan 11, 10:00"],
    ["2026-12-31T10:00Z", "Dec 31, 2026, 10:00"],
  ])("%s is shown as %s", (isoTime, expected) => {
    const { formatDateTime } = buildFormats("en", MONDAY_24_HOUR_CALENDAR);
    expect(formatDateTime(Date.parse(isoTime), START_TIME)).toBe(expected);
  });

  test("a formatter follows a change of time zone", () => {
    const { formatDateTime } = buildFormats("en", MONDAY_24_HOUR_CALENDAR);
    const instant = Date.parse("2027-01-12T02:00Z");
    expect(formatDateTime(instant, START_TIME)).toBe("Tue, Jan 12, 02:00");
    setTimeZone("America/St_Johns");
    expect(formatDateTime(instant, START_TIME)).toBe("Mon, Jan 11, 22:30");
  });
});
