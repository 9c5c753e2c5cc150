import { View } from "react-native";
import { useStore } from "zustand";

import { useApp } from "@/hooks/useApp";
import { isPageLoading } from "@/lib/page/pageState";

function SessionSurface() {
  const { services, webSession } = useApp();
  const { state, attachSurface, shouldAllow, handleSurfaceEvent } = webSession;
  const surfaceConfig = useStore(state, (current) =>
    current.isViewDiscarded ? undefined : current.surfaceConfig,
  );
  const viewId = useStore(state, ({ page }) => page?.viewId);
  const initialUrl = useStore(state, ({ page }) =>
    page?.hasFailed ? undefined : page?.initialUrl,
  );
  const isSuspended = useStore(state, (current) => current.isSuspended);
  // A failed view is unmounted too: with no guard in it, nothing else could silence it.
  if (!surfaceConfig || viewId === undefined || initialUrl === undefined) return null;

  return (
    <services.WebSurface
      key={viewId}
      ref={attachSurface}
      {...surfaceConfig}
      initialUrl={initialUrl}
      isSuspended={isSuspended}
      shouldAllow={shouldAllow}
      onEvent={(event) => handleSurfaceEvent(viewId, event)}
    />
  );
}

/** The site, hidden from screen readers whenever `SessionCover` hides it from sight. */
export function SessionPage() {
  const isCovered = useStore(
    useApp().webSession.state,
    ({ page, isSuspended }) => isSuspended || !page || isPageLoading(page),
  );
  return (
    <View aria-hidden={isCovered} collapsable={false} className="flex-1">
      <SessionSurface />
    </View>
  );
}
