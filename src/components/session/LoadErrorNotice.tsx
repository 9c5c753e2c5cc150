import { useLingui } from "@lingui/react/macro";
import { useNetworkState } from "expo-network";
import { useStore } from "zustand";

import { CircleAlertIcon, WifiOffIcon } from "@/components/ui/icons";
import { useApp } from "@/hooks/useApp";

import { Notice } from "./Notice";

export function LoadErrorNotice({ onRetry }: { onRetry(): void }) {
  const { t } = useLingui();
  // Only a hint: the system's answer can be wrong, so the web view's own error decides.
  const isOffline = useNetworkState().isConnected === false;
  const isEngineOutdated = useStore(useApp().profiles.state, (state) => state.isEngineOutdated);
  const actions = [{ label: t`Retry`, onPress: onRetry }];

  if (isEngineOutdated) {
    return (
      <Notice
        isError
        icon={CircleAlertIcon}
        title={t`Update Android System WebView`}
        message={t`This version is too old to keep your logins safe. Update it in Google Play.`}
        actions={actions}
      />
    );
  }
  return (
    <Notice
      isError
      icon={WifiOffIcon}
      title={t`Couldn't load. Check your connection`}
      message={isOffline ? t`You're offline. Your timer is paused.` : t`Your timer is paused.`}
      actions={actions}
    />
  );
}
