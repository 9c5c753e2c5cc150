import dayjs from "dayjs";

/** YYYY-MM-DD in the device's current time zone. */
export function toLocalDate(instant: number): string {
  return dayjs(instant).format("YYYY-MM-DD");
}

/** HH:mm in the device's current time zone. */
export function toLocalTime(instant: number): string {
  return dayjs(instant).format("HH:mm");
}

export function toInstant(date: string, time: string): number {
  return dayjs(`${date} ${time}`).valueOf();
}

export function parseLocalTime(time: string): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

/** Adds calendar days, which are not always 24 hours long. */
export function addDays(instant: number, dayCount: number): number {
  return dayjs(instant).add(dayCount, "day").valueOf();
}

export function getNextMidnight(instant: number): number {
  return dayjs(instant).startOf("day").add(1, "day").startOf("day").valueOf();
}

/** Skips an hour that daylight saving repeats, whose wall time `toInstant` reads as the first. */
export function getNextFullHour(instant: number): number {
  const date = new Date(instant);
  return date.setHours(date.getHours() + 1, 0, 0, 0);
}
