import { cva } from "class-variance-authority";
import { View } from "react-native";

import type { ColorRole } from "@/constants/colors";

import { Icon } from "./Icon";
import type { LucideIcon } from "./icons";
import { BAR_FONT_SCALE, Text } from "./Text";
import { Touchable } from "./Touchable";

const buttonVariants = cva("flex-row items-center justify-center py-2", {
  variants: {
    variant: {
      primary: "bg-primary",
      outline: "border border-edge",
      ghost: "",
      destructive: "bg-destructive",
    },
    isInBar: { true: "rounded-full px-3", false: "min-h-12 rounded-lg px-4" },
  },
});

const LABEL_TONES = {
  primary: "on-primary",
  outline: "foreground",
  ghost: "accent",
  destructive: "on-primary",
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof LABEL_TONES;
  disabled?: boolean;
  /** A pill whose label stays small enough for a header. */
  isInBar?: boolean;
  className?: string;
}

export function Button({ label, variant = "primary", isInBar = false, ...props }: ButtonProps) {
  return (
    <Touchable {...props}>
      <View className={buttonVariants({ variant, isInBar })}>
        <Text
          weight="semibold"
          size={isInBar ? "sm" : "base"}
          tone={LABEL_TONES[variant]}
          maxFontSizeMultiplier={isInBar ? BAR_FONT_SCALE : undefined}
          className="shrink text-center"
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  color?: ColorRole;
  size?: 20 | 24;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  color = "foreground",
  size = 24,
  onPress,
}: IconButtonProps) {
  return (
    <Touchable aria-label={label} className="items-center" onPress={onPress}>
      <Icon icon={icon} size={size} color={color} />
    </Touchable>
  );
}
