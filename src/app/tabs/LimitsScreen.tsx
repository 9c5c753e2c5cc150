import { useLingui } from "@lingui/react/macro";
import { useState } from "react";

import { BlockingSection } from "@/components/blocking/BlockingSection";
import { GroupedScreen, Header } from "@/components/layout";
import { RoutineList } from "@/components/routines/RoutineList";
import { Group, LinkRow, MinutesDialog } from "@/components/ui";
import { HourglassIcon, TimerIcon } from "@/components/ui/icons";
import { DAILY_LIMIT_MINUTES, SESSION_MINUTES } from "@/constants/limits";
import { useApp, useRecords } from "@/hooks/useApp";
import { formatMinutes } from "@/i18n/messages";

function TimeLimits() {
  const { t } = useLingui();
  const { updateSettings } = useApp().records;
  const { dailyLimitMin, defaultSessionMin } = useRecords((records) => records.settings);
  const [dialog, setDialog] = useState<"daily-limit" | "session-length">();
  const closeDialog = () => setDialog(undefined);

  return (
    <>
      <Group
        footnote={t`Only timed browsing counts toward the daily limit. It resets at midnight.`}
      >
        <LinkRow
          icon={HourglassIcon}
          title={t`Daily limit`}
          detail={dailyLimitMin === 0 ? t`No limit` : formatMinutes(dailyLimitMin)}
          onPress={() => setDialog("daily-limit")}
        />
        <LinkRow
          icon={TimerIcon}
          title={t`Default session length`}
          detail={formatMinutes(defaultSessionMin)}
          onPress={() => setDialog("session-length")}
        />
      </Group>
      {dialog === "daily-limit" && (
        <MinutesDialog
          title={t`Daily limit`}
          message={t`How much timed browsing you allow yourself each day. 0 means no limit.`}
          range={DAILY_LIMIT_MINUTES}
          initialMinutes={dailyLimitMin}
          onSave={(minutes) => updateSettings({ dailyLimitMin: minutes })}
          onClose={closeDialog}
        />
      )}
      {dialog === "session-length" && (
        <MinutesDialog
          title={t`Default session length`}
          range={SESSION_MINUTES}
          initialMinutes={defaultSessionMin}
          onSave={(minutes) => updateSettings({ defaultSessionMin: minutes })}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

export function LimitsScreen() {
  const { t } = useLingui();
  return (
    <GroupedScreen header={<Header title={t`Limits`} />}>
      <TimeLimits />
      <RoutineList />
      <BlockingSection />
    </GroupedScreen>
  );
}
