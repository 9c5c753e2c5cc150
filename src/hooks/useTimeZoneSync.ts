import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useApp } from "./useApp";

/** Adopts a new time zone while the calling screen is on top, so that no form or session is lost. */
export function useTimeZoneSync() {
  const navigation = useNavigation();
  const { records, services, time } = useApp();

  useEffect(
    () =>
      time.state.subscribe(async ({ isForeground }) => {
        const isIdle = isForeground && (await records.flushWrites()) && navigation.isFocused();
        if (isIdle) await services.clock.syncTimeZone?.();
      }),
    [navigation, records, services, time],
  );
}
