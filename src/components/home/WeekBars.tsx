import { useLingui } from "@lingui/react/macro";
import { View } from "react-native";

import { BAR_FONT_SCALE, Text } from "@/components/ui";
import { useNow, useRecords } from "@/hooks/useApp";
import { useFormats } from "@/hooks/useLocale";
import { formatMinutes } from "@/i18n/messages";
import { mergeClasses } from "@/lib/classNames";
import { addDays } from "@/lib/localTime";
import { getMinutesUsed } from "@/lib/usage";

/** Keeps a quiet week's bars short. */
const MIN_SCALE_MINUTES = 30;

export function WeekBars() {
  const { t } = useLingui();
  const { weekdays, formatWeekday } = useFormats();
  const now = useNow();
  const usage = useRecords((records) => records.usage);
  const today = new Date(now).getDay();
  const bars = weekdays.map((day, index) => ({
    day,
    minutes: getMinutesUsed(usage, addDays(now, index - weekdays.indexOf(today))),
  }));
  const scaleMinutes = Math.max(MIN_SCALE_MINUTES, ...bars.map(({ minutes }) => minutes));
  const summary = bars
    .map(({ day, minutes }) => `${formatWeekday(day, "long")} ${formatMinutes(minutes)}`)
    .join(", ");

  return (
    <View accessible role="img" aria-label={t`This week: ${summary}`} className="flex-row">
      {bars.map(({ day, minutes }) => (
        <View key={day} className="w-[18px] items-center gap-1">
          <View className="h-11 justify-end">
            <View
              className={mergeClasses(
                "min-h-1 w-2.5 rounded-sm",
                day === today ? "bg-accent" : "bg-accent-track",
              )}
              style={{ height: `${(minutes / scaleMinutes) * 100}%` }}
            />
          </View>
          <Text
            size="xs"
            tone={day === today ? "accent" : "muted"}
            maxFontSizeMultiplier={BAR_FONT_SCALE}
          >
            {formatWeekday(day, "narrow")}
          </Text>
        </View>
      ))}
    </View>
  );
}
