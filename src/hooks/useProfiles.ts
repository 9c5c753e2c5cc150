import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { getPlatformProfiles } from "@/lib/profiles";

import { useApp, useRecords } from "./useApp";

/** `canIsolate` is undefined until the device has answered. */
export function useProfiles(platformId: string) {
  const canIsolate = useStore(useApp().profiles.state, (state) => state.canIsolate);
  const accountProfiles = useRecords(
    useShallow((records) => getPlatformProfiles(records.profiles, platformId)),
  );
  return { accountProfiles, canIsolate };
}
