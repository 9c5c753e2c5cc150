import { useLingui } from "@lingui/react/macro";
import { useState } from "react";
import { View } from "react-native";

import { BackHeader, GroupedScreen } from "@/components/layout";
import { ProBadge } from "@/components/pro/ProBadge";
import { ActionRow, Group, IconButton, MinutesDialog, Row } from "@/components/ui";
import { PlusIcon, TimerIcon, TrashIcon } from "@/components/ui/icons";
import { MAX_TIMER_PRESET_COUNT, SESSION_MINUTES } from "@/constants/limits";
import { useApp } from "@/hooks/useApp";
import { useProGate } from "@/hooks/useProGate";
import { useTimerPresets } from "@/hooks/useTimerPresets";
import { formatMinutes } from "@/i18n/messages";

export function TimerPresetsScreen() {
  const { t } = useLingui();
  const { updateSettings } = useApp().records;
  const runIfPro = useProGate();
  const presets = useTimerPresets();
  const [isAdding, setIsAdding] = useState(false);
  const isFull = presets.length >= MAX_TIMER_PRESET_COUNT;

  function addPreset(minutes: number) {
    updateSettings({
      timerPresets: [...new Set([...presets, minutes])].sort((first, second) => first - second),
    });
  }

  function removePreset(minutes: number) {
    runIfPro(() => updateSettings({ timerPresets: presets.filter((other) => other !== minutes) }));
  }

  return (
    <GroupedScreen header={<BackHeader title={t`Timer presets`} />}>
      <Group
        title={t`Customize`}
        badge={<ProBadge />}
        footnote={t`These lengths are one tap away when you start timed browsing.`}
      >
        {presets.map((minutes) => {
          const duration = formatMinutes(minutes);
          const removeButton = (
            <IconButton
              icon={TrashIcon}
              color="muted"
              size={20}
              label={t`Remove ${duration}`}
              onPress={() => removePreset(minutes)}
            />
          );
          return (
            <Row
              key={minutes}
              icon={TimerIcon}
              title={duration}
              trailing={<View className="-m-2">{removeButton}</View>}
            />
          );
        })}
        <ActionRow
          icon={PlusIcon}
          tone="accent"
          title={t`Add preset`}
          note={isFull ? t`Remove one to add another` : undefined}
          disabled={isFull}
          onPress={() => runIfPro(() => setIsAdding(true))}
        />
      </Group>
      {isAdding && (
        <MinutesDialog
          title={t`Add preset`}
          range={SESSION_MINUTES}
          onSave={addPreset}
          onClose={() => setIsAdding(false)}
        />
      )}
    </GroupedScreen>
  );
}
