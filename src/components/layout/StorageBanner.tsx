import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { useIsFocused } from "@react-navigation/native";
import { useStore } from "zustand";

import { Banner } from "@/components/ui";
import { useApp } from "@/hooks/useApp";

export function StorageBanner() {
  const { t } = useLingui();
  const { records } = useApp();
  const { hasSaveFailed, damagedCount } = useStore(records.status);
  if (!useIsFocused()) return null;

  if (hasSaveFailed) {
    return (
      <Banner
        isError
        className="m-4"
        message={t`Couldn't save your latest changes. Storage may be full: free some space or delete old drafts, and keep Errand open.`}
        action={{ label: t`Retry`, onPress: records.flushWrites }}
      />
    );
  }
  if (damagedCount === 0) return null;
  return (
    <Banner
      isError
      className="m-4"
      message={plural(damagedCount, {
        one: "# saved item was damaged and has been set aside. Everything else is intact.",
        other: "# saved items were damaged and have been set aside. Everything else is intact.",
      })}
      action={{ label: t`Dismiss`, onPress: records.dismissDamageNotice }}
    />
  );
}
