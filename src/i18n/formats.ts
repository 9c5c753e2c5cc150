import { t } from "@lingui/core/macro";

import { WEEKDAYS } from "@/constants/time";
import type { AppLocale } from "@/lib/locale";
import { addDays, parseLocalTime, toLocalDate, toLocalTime } from "@/lib/localTime";

/** 2023-01-01 was a Sunday. */
const getWeekdayInstant = (day: number) => Date.UTC(2023, 0, 1 + day);

/**
 * A formatter keeps the time zone that it was built in, which goes stale after travel. These
 * format wall-clock values as UTC instead, and are built on first use because that is slow.
 */
function createFormatter(tag: string, options: Intl.DateTimeFormatOptions) {
  let formatter: Intl.DateTimeFormat | undefined;
  return (wallClockAsUtc: number) => {
    formatter ??= new Intl.DateTimeFormat(tag, { ...options, timeZone: "UTC" });
    return formatter.format(wallClockAsUtc);
  };
}

function createFormats({ formatTag, is24Hour, firstWeekday }: AppLocale) {
  const hourCycle = is24Hour ? "h23" : "h12";
  const formatClock = createFormatter(formatTag, { hour: "numeric", minute: "2-digit", hourCycle });
  const formatDay = createFormatter(formatTag, {
    weekday: "short",
    month: "short",
    day: "numeric",
  });
  const formatYearDay = createFormatter(formatTag, {
    year: "numeric",
    month: "short",
    day: "numeric",
  });
  const weekdayFormatters = {
    narrow: createFormatter(formatTag, { weekday: "narrow" }),
    short: createFormatter(formatTag, { weekday: "short" }),
    long: createFormatter(formatTag, { weekday: "long" }),
  };
  const weekdays = WEEKDAYS.map((index) => (firstWeekday + index) % WEEKDAYS.length);

  /** `time` is HH:mm. */
  function formatTime(time: string): string {
    const { hour, minute } = parseLocalTime(time);
    return formatClock(Date.UTC(2023, 0, 1, hour, minute));
  }

  function formatDate(instant: number, now: number): string {
    const isThisYear = new Date(instant).getFullYear() === new Date(now).getFullYear();
    return (isThisYear ? formatDay : formatYearDay)(Date.parse(toLocalDate(instant)));
  }

  /** "Today, 14:30", "Tomorrow, 7:00" or "Fri, Jan 8, 9:00". */
  function formatDateTime(instant: number, now: number): string {
    const time = formatTime(toLocalTime(instant));
    const isDayOffset = (days: number) => toLocalDate(instant) === toLocalDate(addDays(now, days));
    if (isDayOffset(0)) return t`Today, ${time}`;
    if (isDayOffset(1)) return t`Tomorrow, ${time}`;
    if (isDayOffset(-1)) return t`Yesterday, ${time}`;
    const date = formatDate(instant, now);
    return t`${date}, ${time}`;
  }

  function formatWeekday(day: number, width: keyof typeof weekdayFormatters): string {
    return weekdayFormatters[width](getWeekdayInstant(day));
  }

  function formatWeekdays(days: number[]): string {
    const orderedDays = weekdays.filter((day) => days.includes(day));
    if (orderedDays.length === WEEKDAYS.length) return t`Every day`;
    return orderedDays.map((day) => formatWeekday(day, "short")).join(" ");
  }

  return { weekdays, formatTime, formatDate, formatDateTime, formatWeekday, formatWeekdays };
}

const formatsByLocale = new WeakMap<AppLocale, ReturnType<typeof createFormats>>();

export function getFormats(locale: AppLocale) {
  const formats = formatsByLocale.get(locale) ?? createFormats(locale);
  formatsByLocale.set(locale, formats);
  return formats;
}
