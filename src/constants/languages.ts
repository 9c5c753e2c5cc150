/** `Settings.language` when the app follows the device. */
export const DEVICE_LANGUAGE = "device";

/** Each `name` is in its own language. `firstWeekday` 0 is Sunday. Inter has no CJK glyphs. */
export const LANGUAGES = [
  { tag: "en", name: "English", firstWeekday: 0, is24Hour: false, usesSystemFont: false },
  { tag: "es", name: "Español", firstWeekday: 1, is24Hour: true, usesSystemFont: false },
  { tag: "de", name: "Deutsch", firstWeekday: 1, is24Hour: true, usesSystemFont: false },
  { tag: "ja", name: "日本語", firstWeekday: 0, is24Hour: true, usesSystemFont: true },
  { tag: "ko", name: "한국어", firstWeekday: 0, is24Hour: false, usesSystemFont: true },
  { tag: "zh-Hans", name: "简体中文", firstWeekday: 1, is24Hour: true, usesSystemFont: true },
] as const;

export type Language = (typeof LANGUAGES)[number];
