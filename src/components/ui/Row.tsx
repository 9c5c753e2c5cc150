import type { ReactNode } from "react";
import { Pressable, Switch, View } from "react-native";

import { useColors } from "@/hooks/useColors";
import { mergeClasses } from "@/lib/classNames";

import { playChoiceHaptic } from "./haptics";
import { Icon } from "./Icon";
import { CheckIcon, ChevronRightIcon, type LucideIcon } from "./icons";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface RowProps {
  title: string;
  note?: string;
  /** Cuts a note that previews the user's own text. */
  noteLineCount?: number;
  tone?: "foreground" | "muted" | "accent" | "error";
  icon?: LucideIcon;
  /** Takes the place of `icon`. */
  leading?: ReactNode;
  /** Short content at the end of the title's line. It wraps below a long title. */
  detail?: ReactNode;
  trailing?: ReactNode;
}

export function Row({
  title,
  note,
  noteLineCount,
  tone,
  icon,
  leading,
  detail,
  trailing,
}: RowProps) {
  return (
    <View className="min-h-14 flex-row items-center gap-3 px-4 py-3">
      {icon ? <Icon icon={icon} color={tone} /> : leading}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text weight="semibold" tone={tone} className="max-w-full">
            {title}
          </Text>
          {typeof detail === "string" ? (
            <Text size="sm" tone="muted">
              {detail}
            </Text>
          ) : (
            detail
          )}
        </View>
        {note !== undefined && (
          <Text size="sm" tone="muted" numberOfLines={noteLineCount}>
            {note}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

interface ActionRowProps extends RowProps {
  disabled?: boolean;
  onPress(): void;
}

/** A disabled row is not dimmed, because its note gives the reason and must stay readable. */
export function ActionRow({ disabled, onPress, ...row }: ActionRowProps) {
  return (
    <Touchable disabled={disabled} className="opacity-100" onPress={onPress}>
      <Row {...row} tone={disabled ? "muted" : row.tone} />
    </Touchable>
  );
}

/** Leads to another screen or a dialog. */
export function LinkRow(props: ActionRowProps) {
  return <ActionRow trailing={<Icon icon={ChevronRightIcon} size={16} />} {...props} />;
}

interface ChoiceRowProps extends RowProps {
  role?: "radio" | "checkbox";
  isSelected: boolean;
  onPress(): void;
}

export function ChoiceRow({ role = "radio", isSelected, onPress, ...row }: ChoiceRowProps) {
  const check = (
    <View
      className={mergeClasses(
        "size-6 items-center justify-center border",
        role === "radio" ? "rounded-full" : "rounded-md",
        isSelected ? "border-primary bg-primary" : "border-edge",
      )}
    >
      {isSelected && <Icon icon={CheckIcon} size={16} color="on-primary" />}
    </View>
  );
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      className={isSelected ? "bg-accent-tint" : "bg-card"}
      onPress={() => {
        playChoiceHaptic();
        onPress();
      }}
    >
      <Row trailing={check} {...row} />
    </Touchable>
  );
}

interface SwitchRowProps extends RowProps {
  value: boolean;
  onChange(value: boolean): void;
  /** Without it, a press anywhere on the row flips the switch. */
  onPress?: () => void;
}

export function SwitchRow({ value, onChange, onPress, trailing, ...row }: SwitchRowProps) {
  const colors = useColors();
  return (
    <View className="flex-row items-center pr-4">
      {onPress ? (
        <>
          <View className="flex-1">
            <LinkRow {...row} onPress={onPress} />
          </View>
          <View className="-ml-2 mr-3 h-8 w-px bg-line" />
        </>
      ) : (
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          className="flex-1 active:opacity-70"
          onPress={() => onChange(!value)}
        >
          <Row {...row} />
        </Pressable>
      )}
      {trailing}
      <Switch
        accessibilityLabel={row.title}
        accessibilityHint={row.note}
        hitSlop={12}
        trackColor={{ false: colors.edge, true: colors.primary }}
        thumbColor={colors["on-primary"]}
        value={value}
        onValueChange={onChange}
      />
    </View>
  );
}
