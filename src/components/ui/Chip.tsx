import type { PropsWithChildren } from "react";
import { ScrollView, View } from "react-native";

import { mergeClasses } from "@/lib/classNames";

import { FormField } from "./FormField";
import { playChoiceHaptic } from "./haptics";
import { Icon } from "./Icon";
import type { LucideIcon } from "./icons";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  /** The spoken name, where `label` is abbreviated. */
  fullLabel?: string;
  icon?: LucideIcon;
  role?: "radio" | "checkbox";
  isSelected: boolean;
  onPress(): void;
}

export function Chip({ label, fullLabel, icon, role = "radio", isSelected, onPress }: ChipProps) {
  const tone = isSelected ? "accent" : "muted";
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={fullLabel}
      onPress={() => {
        playChoiceHaptic();
        onPress();
      }}
    >
      <View
        className={mergeClasses(
          "flex-row items-center justify-center gap-2 rounded-full",
          // The thicker edge marks the choice without relying on colour.
          isSelected
            ? "border-2 border-accent bg-accent-tint px-[13px] py-[7px]"
            : "border border-line bg-card px-3.5 py-2",
        )}
      >
        {icon && <Icon icon={icon} size={18} color={tone} />}
        <Text size="sm" weight="semibold" tone={tone}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipGroupProps extends PropsWithChildren {
  label: string;
  role?: "radiogroup" | "group";
  hint?: string;
  error?: string;
  /** Scrolls sideways instead of wrapping. */
  isSingleLine?: boolean;
}

export function ChipGroup({
  role = "radiogroup",
  isSingleLine,
  children,
  ...field
}: ChipGroupProps) {
  const chips = (
    <View role={role} aria-label={field.label} className="flex-row flex-wrap gap-x-2">
      {children}
    </View>
  );
  return (
    <FormField {...field}>
      <View className="-my-1">
        {isSingleLine ? (
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
          >
            {chips}
          </ScrollView>
        ) : (
          chips
        )}
      </View>
    </FormField>
  );
}
