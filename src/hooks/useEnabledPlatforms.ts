import { useShallow } from "zustand/react/shallow";

import { PLATFORMS } from "@/platforms";

import { useRecords } from "./useApp";

export function useEnabledPlatforms() {
  return useRecords(
    useShallow(({ platformPrefs }) => PLATFORMS.filter(({ id }) => platformPrefs[id]?.enabled)),
  );
}

/** The platform that a new draft or reminder starts with. */
export function useDefaultPlatformId(): string {
  const [platform] = [...useEnabledPlatforms(), ...PLATFORMS];
  if (!platform) throw new Error("PLATFORMS is empty.");
  return platform.id;
}
