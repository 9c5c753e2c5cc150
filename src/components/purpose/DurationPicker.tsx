import { useLingui } from "@lingui/react/macro";
import { View } from "react-native";

import { Chip, ChipGroup, TextField } from "@/components/ui";
import { SESSION_MINUTES } from "@/constants/limits";
import { useMinutesLeft } from "@/hooks/useMinutesLeft";
import { useTimerPresets } from "@/hooks/useTimerPresets";
import { formatMinutes, getRangeError } from "@/i18n/messages";

interface DurationPickerProps {
  text: string;
  /** `text` as a number; undefined if it is invalid. */
  minutes: number | undefined;
  hasSubmitted: boolean;
  onChange(text: string): void;
}

export function DurationPicker({ text, minutes, hasSubmitted, onChange }: DurationPickerProps) {
  const { t } = useLingui();
  const minutesLeft = useMinutesLeft();
  const isInvalid = minutes === undefined && (hasSubmitted || text !== "");

  function getHint() {
    if (minutesLeft === Infinity) return undefined;
    const isCapped = minutes !== undefined && minutes > minutesLeft;
    return isCapped
      ? t`Capped at the ${minutesLeft} min you have left today.`
      : t`${minutesLeft} min left today.`;
  }

  return (
    <View className="gap-3">
      <ChipGroup label={t`How long?`}>
        {useTimerPresets().map((preset) => (
          <Chip
            key={preset}
            label={formatMinutes(preset)}
            isSelected={preset === minutes}
            onPress={() => onChange(String(preset))}
          />
        ))}
      </ChipGroup>
      <TextField
        label={t`Minutes`}
        inputMode="numeric"
        selectTextOnFocus
        value={text}
        hint={getHint()}
        error={isInvalid ? getRangeError(SESSION_MINUTES) : undefined}
        onChangeText={onChange}
      />
    </View>
  );
}
