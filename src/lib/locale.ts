import { LANGUAGES, type Language } from "@/constants/languages";

interface DeviceLocale {
  languageCode: string | null;
  languageScriptCode: string | null;
  languageRegionCode: string | null;
}

interface DeviceCalendar {
  uses24hourClock: boolean | null;
  /** 1 is Sunday. */
  firstWeekday: number | null;
}

export interface AppLocale {
  language: Language;
  /** The tag for dates, with the device's region if it has one for this language. */
  formatTag: string;
  is24Hour: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

const TRADITIONAL_CHINESE_REGIONS = ["TW", "HK", "MO"];

function findLanguage(locale: DeviceLocale): Language | undefined {
  // Android can omit the script, which the region then implies.
  const isTraditionalRegion = TRADITIONAL_CHINESE_REGIONS.includes(locale.languageRegionCode ?? "");
  const script = locale.languageScriptCode ?? (isTraditionalRegion ? "Hant" : "Hans");
  const tag = locale.languageCode === "zh" ? `zh-${script}` : locale.languageCode;
  return LANGUAGES.find((language) => language.tag === tag);
}

/** The device's clock and week settings hold, unless the user chose a language other than its own. */
export function resolveLocale(
  setting: string,
  deviceLocales: DeviceLocale[],
  deviceCalendar: DeviceCalendar,
): AppLocale {
  const deviceLanguage = deviceLocales.map(findLanguage).find(Boolean) ?? LANGUAGES[0];
  const language = LANGUAGES.find(({ tag }) => tag === setting) ?? deviceLanguage;
  const regionalLocale = deviceLocales.find((locale) => findLanguage(locale) === language);
  const calendar = language === deviceLanguage ? deviceCalendar : undefined;
  return {
    language,
    formatTag: [language.tag, regionalLocale?.languageRegionCode].filter(Boolean).join("-"),
    is24Hour: calendar?.uses24hourClock ?? language.is24Hour,
    firstWeekday: calendar?.firstWeekday ? calendar.firstWeekday - 1 : language.firstWeekday,
  };
}
