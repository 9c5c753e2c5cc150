// Hermes has no Intl.PluralRules.
import "intl-pluralrules";

import { i18n, type Messages } from "@lingui/core";
import { getCalendars, getLocales } from "expo-localization";
import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import { DEVICE_LANGUAGE, type Language } from "@/constants/languages";
import { resolveLocale } from "@/lib/locale";

/* eslint-disable @typescript-eslint/no-require-imports -- Only the active catalogue is parsed. */
const catalogLoaders: Record<Language["tag"], () => { messages: Messages }> = {
  en: () => require("../../locale/en/messages.po"),
  es: () => require("../../locale/es/messages.po"),
  de: () => require("../../locale/de/messages.po"),
  ja: () => require("../../locale/ja/messages.po"),
  ko: () => require("../../locale/ko/messages.po"),
  "zh-Hans": () => require("../../locale/zh-Hans/messages.po"),
};
/* eslint-enable @typescript-eslint/no-require-imports */

const readLocale = (setting: string) => resolveLocale(setting, getLocales(), getCalendars()[0]);

export const localeState = createStore(() => readLocale(DEVICE_LANGUAGE));

/** `setting` is `Settings.language`. Returns whether the language changed. */
export function activateLanguage(setting: string): boolean {
  const locale = readLocale(setting);
  if (!shallow(locale, localeState.getState())) localeState.setState(locale);
  const { tag } = locale.language;
  if (tag === i18n.locale) return false;
  i18n.loadAndActivate({ locale: tag, messages: catalogLoaders[tag]().messages });
  return true;
}
