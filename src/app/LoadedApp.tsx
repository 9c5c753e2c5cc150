import { useEffect, useMemo } from "react";
import { AppState, type AppStateStatus } from "react-native";

import { ErrorBoundary } from "@/components/placeholders/ErrorBoundary";
import { AppContext } from "@/contexts/AppContext";
import type { Services } from "@/services";
import type { Stores } from "@/store";

import { RootNavigator } from "./navigation/RootNavigator";

export function LoadedApp({ stores, services }: { stores: Stores; services: Services }) {
  const app = useMemo(() => ({ ...stores, services }), [stores, services]);
  const { PickerHost } = services.blocker;

  useEffect(() => {
    // iOS's "inactive" (app switcher, Control Center) counts as away too.
    const handleStatus = (status: AppStateStatus) => stores.time.setForeground(status === "active");
    handleStatus(AppState.currentState);
    const subscription = AppState.addEventListener("change", handleStatus);
    return () => subscription.remove();
  }, [stores]);

  return (
    <AppContext value={app}>
      <ErrorBoundary onReset={() => stores.sessions.endSession("user")}>
        <RootNavigator />
        {PickerHost && <PickerHost />}
      </ErrorBoundary>
    </AppContext>
  );
}
