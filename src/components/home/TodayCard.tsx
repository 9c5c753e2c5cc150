import { useLingui } from "@lingui/react/macro";
import { View } from "react-native";

import { Meter, Text } from "@/components/ui";
import { useNow, useRecords } from "@/hooks/useApp";
import { useMinutesLeft } from "@/hooks/useMinutesLeft";
import { getMinutesUsed } from "@/lib/usage";

import { WeekBars } from "./WeekBars";

function Figure({ value, caption }: { value: number | string; caption: string }) {
  return (
    <View accessible>
      <Text isTabular size="4xl" weight="bold">
        {value}
      </Text>
      <Text size="sm" tone="muted">
        {caption}
      </Text>
    </View>
  );
}

export function TodayCard() {
  const { t } = useLingui();
  const now = useNow();
  const minutesUsed = useRecords((records) => getMinutesUsed(records.usage, now));
  const minutesLeft = useMinutesLeft();
  const hasLimit = minutesLeft !== Infinity;

  return (
    <View testID="today-card" className="gap-3 rounded-xl border border-line bg-card p-4">
      <Text role="heading" aria-level={2} size="sm" weight="semibold" tone="muted">
        {t`Timed browsing today`}
      </Text>
      <View className="flex-row flex-wrap items-end justify-between gap-4">
        <View className="max-w-full flex-row flex-wrap gap-x-6">
          <Figure value={minutesUsed} caption={t`min used`} />
          <Figure
            value={hasLimit ? minutesLeft : "∞"}
            caption={hasLimit ? t`min left` : t`No limit`}
          />
        </View>
        <WeekBars />
      </View>
      {hasLimit && <Meter fraction={minutesUsed / (minutesUsed + minutesLeft)} />}
    </View>
  );
}
