import { useLingui } from "@lingui/react/macro";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { View } from "react-native";

import { EditorScreen } from "@/components/layout";
import { PlatformChips } from "@/components/platforms/PlatformChips";
import { DraftChoice } from "@/components/reminders/DraftChoice";
import { getReminderErrorMessage } from "@/components/reminders/reminderErrors";
import { DateTimeField, FieldError, TextField, WeekdayChips } from "@/components/ui";
import { useApp } from "@/hooks/useApp";
import { useEditorForm } from "@/hooks/useEditorForm";
import { useDefaultPlatformId } from "@/hooks/useEnabledPlatforms";
import { getNameError } from "@/i18n/messages";
import { getNextFullHour, toLocalTime } from "@/lib/localTime";
import { resolveReminderDate } from "@/lib/reminders";
import type { ReminderError, ReminderInput } from "@/store/reminderStore";
import type { ScreenProps } from "@/types/navigation";

function createReminder(platformId: string, now: number): ReminderInput {
  const time = toLocalTime(getNextFullHour(now));
  return {
    id: randomUUID(),
    title: "",
    platformId,
    time,
    repeatDays: [],
    date: null,
    draftId: null,
    enabled: true,
  };
}

export function ReminderEditorScreen({ route }: ScreenProps<"ReminderEditor">) {
  const { t } = useLingui();
  const { records, reminders, services } = useApp();
  const now = services.clock.getWallTime();
  const defaultPlatformId = useDefaultPlatformId();
  const [saveError, setSaveError] = useState<ReminderError>();
  const { values, hasSubmitted, isChanged, updateValues, markSubmitted } =
    useEditorForm<ReminderInput>(
      () =>
        records.state.getState().reminders[route.params?.reminderId ?? ""] ??
        createReminder(defaultPlatformId, now),
    );
  const title = values.title.trim();
  const titleError = getNameError(title, t`Enter a title.`);
  // Until the user picks a date, it follows the time to its next occurrence.
  const date = resolveReminderDate(values, now);

  function handleSave() {
    markSubmitted();
    if (titleError) return false;
    const error = reminders.saveReminder({ ...values, title, enabled: true });
    setSaveError(error);
    return error === undefined;
  }

  const deletion = route.params && {
    title: t`Delete reminder`,
    question: t`Delete this reminder?`,
    onDelete: () => reminders.deleteReminder(values.id),
  };

  return (
    <EditorScreen title={t`Reminder`} isChanged={isChanged} deletion={deletion} onSave={handleSave}>
      <TextField
        label={t`Title`}
        placeholder={t`Reply to messages`}
        value={values.title}
        error={hasSubmitted ? titleError : undefined}
        onChangeText={(text) => updateValues({ title: text })}
      />
      <PlatformChips
        value={values.platformId}
        onChange={(platformId) => updateValues({ platformId })}
      />
      <View className="gap-2">
        <View className="flex-row flex-wrap gap-4">
          <DateTimeField
            mode="time"
            label={t`Time`}
            value={values.time}
            onChange={(time) => updateValues({ time })}
          />
          {date !== null && (
            <DateTimeField
              mode="date"
              label={t`Date`}
              value={date}
              onChange={(newDate) => updateValues({ date: newDate })}
            />
          )}
        </View>
        <FieldError message={getReminderErrorMessage(saveError)} />
      </View>
      <WeekdayChips
        label={t`Repeat`}
        hint={t`With no days chosen, it rings once.`}
        value={values.repeatDays}
        onChange={(repeatDays) => updateValues({ repeatDays })}
      />
      <DraftChoice
        platformId={values.platformId}
        value={values.draftId}
        onChange={(draftId) => updateValues({ draftId })}
      />
    </EditorScreen>
  );
}
