import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";

import { ListScreen } from "@/components/layout";
import { NotificationBanner } from "@/components/reminders/NotificationBanner";
import { getReminderErrorMessage } from "@/components/reminders/reminderErrors";
import { ReminderRow } from "@/components/reminders/ReminderRow";
import { Banner, LinkRow } from "@/components/ui";
import { BellIcon, CalendarClockIcon } from "@/components/ui/icons";
import { useApp, useNow, useRecords } from "@/hooks/useApp";
import { sortByNextFireTime } from "@/lib/reminders";
import type { ReminderError } from "@/store/reminderStore";

export function RemindersScreen() {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { reminders, services } = useApp();
  const now = useNow();
  const remindersById = useRecords((records) => records.reminders);
  const items = useMemo(
    () => sortByNextFireTime(Object.values(remindersById), now),
    [remindersById, now],
  );
  const [error, setError] = useState<ReminderError>();
  const errorMessage = getReminderErrorMessage(error);

  return (
    <ListScreen
      title={t`Reminders`}
      items={items}
      renderRow={({ reminder, fireAt }) => (
        <ReminderRow
          reminder={reminder}
          fireAt={fireAt}
          onToggle={(enabled) => setError(reminders.setReminderEnabled(reminder, enabled))}
        />
      )}
      addAction={{ label: t`New reminder`, onPress: () => navigation.navigate("ReminderEditor") }}
      emptyState={{
        icon: BellIcon,
        title: t`No reminders yet`,
        message: t`Decide when to check in, so you don't have to keep looking.`,
      }}
      banner={
        <>
          <NotificationBanner className="m-4" />
          {errorMessage !== undefined && (
            <Banner
              isError
              className="m-4"
              message={errorMessage}
              action={{ label: t`Dismiss`, onPress: () => setError(undefined) }}
            />
          )}
        </>
      }
      footer={
        services.notifier.openExactAlarmSettings && (
          <LinkRow
            icon={CalendarClockIcon}
            title={t`Reminders arriving late?`}
            note={t`Allow Errand to set alarms and reminders`}
            onPress={reminders.openExactAlarmSettings}
          />
        )
      }
    />
  );
}
