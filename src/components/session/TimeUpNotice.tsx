import { useLingui } from "@lingui/react/macro";
import { useEffect } from "react";
import { useStore } from "zustand";

import { playWarningHaptic } from "@/components/ui";
import { HourglassIcon } from "@/components/ui/icons";
import { MINUTE_MS } from "@/constants/time";
import { useApp } from "@/hooks/useApp";
import { useMinutesLeft } from "@/hooks/useMinutesLeft";
import { useClosingRoutineNames } from "@/hooks/useRoutines";

import { Notice } from "./Notice";
import type { SessionProps } from "./sessionProps";

export function TimeUpNotice({ platform, route }: SessionProps) {
  const { t } = useLingui();
  const { sessions } = useApp();
  const session = useStore(sessions.state, (state) => state.session);
  const routineNames = useClosingRoutineNames(route.id);
  const minutesLeft = useMinutesLeft();
  useEffect(playWarningHaptic, []);
  if (!session) return null;

  const platformName = platform.name;
  const minutes = Math.floor(session.activeMs / MINUTE_MS);
  const extensionMin = sessions.getOfferedExtensionMin(session);

  function getMessage(): string {
    if (routineNames) return t`Routine on: ${routineNames}`;
    return minutesLeft === 0 ? t`Daily limit reached` : t`${minutes} min on ${platformName}.`;
  }

  return (
    <Notice
      icon={HourglassIcon}
      title={t`Time's up`}
      message={getMessage()}
      actions={[
        { label: t`End`, onPress: () => sessions.endSession("user") },
        extensionMin > 0 && {
          label: t`Extend ${extensionMin} min`,
          onPress: sessions.extendSession,
        },
      ]}
    />
  );
}
