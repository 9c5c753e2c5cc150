import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";

import { PlatformGlyph } from "@/components/platforms/PlatformGlyph";
import { SwitchRow } from "@/components/ui";
import { useNow } from "@/hooks/useApp";
import { useFormats } from "@/hooks/useLocale";
import { getPlatform } from "@/platforms";
import type { Reminder } from "@/types/records";

interface ReminderRowProps {
  reminder: Reminder;
  /** Undefined if the reminder is off or has passed. */
  fireAt: number | undefined;
  onToggle(enabled: boolean): void;
}

export function ReminderRow({ reminder, fireAt, onToggle }: ReminderRowProps) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { formatDateTime, formatWeekdays } = useFormats();
  const now = useNow();
  const platform = getPlatform(reminder.platformId);
  const inactiveStatus = reminder.enabled ? t`Passed` : t`Off`;
  const status = fireAt === undefined ? inactiveStatus : formatDateTime(fireAt, now);
  const repeat = reminder.repeatDays.length > 0 ? formatWeekdays(reminder.repeatDays) : t`Once`;

  return (
    <SwitchRow
      leading={<PlatformGlyph platform={platform} size={40} />}
      title={reminder.title}
      note={`${platform.name} · ${status}\n${repeat}`}
      value={fireAt !== undefined}
      onChange={onToggle}
      onPress={() => navigation.navigate("ReminderEditor", { reminderId: reminder.id })}
    />
  );
}
