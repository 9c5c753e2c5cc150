import { useLingui } from "@lingui/react/macro";
import { View } from "react-native";

import { NotificationBanner } from "@/components/reminders/NotificationBanner";
import { getReminderErrorMessage } from "@/components/reminders/reminderErrors";
import { DateTimeField, FieldError, Group, SwitchRow } from "@/components/ui";
import { BellIcon } from "@/components/ui/icons";
import { useApp } from "@/hooks/useApp";
import { getNextFullHour, toInstant, toLocalDate, toLocalTime } from "@/lib/localTime";
import type { ReminderError } from "@/store/reminderStore";

interface DraftReminderProps {
  fireAt: number | undefined;
  error: ReminderError | undefined;
  onChange(fireAt: number | undefined): void;
}

export function DraftReminder({ fireAt, error, onChange }: DraftReminderProps) {
  const { t } = useLingui();
  const { clock } = useApp().services;

  function renderFields(date: string, time: string) {
    return (
      <View className="gap-3 p-4">
        <View className="flex-row flex-wrap gap-4">
          <DateTimeField
            mode="date"
            label={t`Date`}
            value={date}
            onChange={(newDate) => onChange(toInstant(newDate, time))}
          />
          <DateTimeField
            mode="time"
            label={t`Time`}
            value={time}
            onChange={(newTime) => onChange(toInstant(date, newTime))}
          />
        </View>
        <FieldError message={getReminderErrorMessage(error)} />
        <NotificationBanner />
      </View>
    );
  }

  return (
    <Group>
      <SwitchRow
        icon={BellIcon}
        title={t`Remind me`}
        value={fireAt !== undefined}
        onChange={(isOn) => onChange(isOn ? getNextFullHour(clock.getWallTime()) : undefined)}
      />
      {fireAt !== undefined && renderFields(toLocalDate(fireAt), toLocalTime(fireAt))}
    </Group>
  );
}
