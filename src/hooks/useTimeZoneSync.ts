import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { KeyboardController } from "react-native-keyboard-controller";

import { useApp } from "./useApp";

/** Adopts a new time zone while the calling screen is on top, so that no form or session is lost. */
export function useTimeZoneSync() {
  const navigation = useNavigation();
  const { records, services, time } = useApp();

  useEffect(
    () =>
      time.state.subscribe(async ({ isForeground }) => {
        const isSaved = isForeground && (await records.flushWrites());
        // A visible keyboard means that a dialog on this screen holds typed text.
        const isIdle = isSaved && navigation.isFocused() && !KeyboardController.isVisible();
        if (isIdle) await services.clock.syncTimeZone?.();
      }),
    [navigation, records, services, time],
  );
}
