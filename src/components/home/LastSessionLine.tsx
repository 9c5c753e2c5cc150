import { useLingui } from "@lingui/react/macro";
import { useStore } from "zustand";

import { Text } from "@/components/ui";
import { MINUTE_MS } from "@/constants/time";
import { useApp, useNow } from "@/hooks/useApp";
import { useMinutesLeft } from "@/hooks/useMinutesLeft";
import { toLocalDate } from "@/lib/localTime";
import { getPlatform } from "@/platforms";

export function LastSessionLine() {
  const { t } = useLingui();
  const session = useStore(useApp().sessions.state, (state) => state.lastEnded?.session);
  const minutesLeft = useMinutesLeft();
  const now = useNow();
  if (!session || toLocalDate(session.lastSeenAt) !== toLocalDate(now)) return null;

  const platformName = getPlatform(session.platformId).name;
  const minutes = Math.floor(session.activeMs / MINUTE_MS);
  const sentences = [
    minutes === 0 ? t`Under a minute on ${platformName}.` : t`${minutes} min on ${platformName}.`,
    minutesLeft === Infinity ? t`No daily limit.` : t`${minutesLeft} min left today.`,
  ];
  return (
    <Text size="sm" tone="muted" className="px-1">
      {sentences.join(" ")}
    </Text>
  );
}
