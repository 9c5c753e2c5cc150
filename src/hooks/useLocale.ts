import { useStore } from "zustand";

import { localeState } from "@/i18n/activate";
import { getFormats } from "@/i18n/formats";

export function useLocale() {
  return useStore(localeState);
}

export function useFormats() {
  return getFormats(useLocale());
}
