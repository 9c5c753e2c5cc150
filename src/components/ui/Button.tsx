import { cva } from "class-variance-authority";

import type { ColorRole } from "@/constants/colors";
import { mergeClasses } from "@/lib/classNames";

import { Icon } from "./Icon";
import type { LucideIcon } from "./icons";
import { BAR_FONT_SCALE, Text } from "./Text";
import { Touchable } from "./Touchable";

const buttonVariants = cva("flex-row items-center gap-2 rounded-lg px-4 py-2", {
  variants: {
    variant: {
      primary: "bg-primary",
      outline: "border border-edge",
      ghost: "",
      destructive: "bg-destructive",
    },
    isInBar: { true: "rounded-full px-3" },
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
  icon?: LucideIcon;
  disabled?: boolean;
  /** A pill whose label stays small enough for a header. */
  isInBar?: boolean;
  className?: string;
}

export function Button({
  label,
  variant = "primary",
  icon,
  isInBar,
  className,
  ...props
}: ButtonProps) {
  const tone = LABEL_TONES[variant];
  return (
    <Touchable className={mergeClasses(buttonVariants({ variant, isInBar }), className)} {...props}>
      {icon && <Icon icon={icon} color={tone} />}
      <Text
        weight="semibold"
        size={isInBar ? "sm" : "base"}
        tone={tone}
        maxFontSizeMultiplier={isInBar ? BAR_FONT_SCALE : undefined}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  color?: ColorRole;
  onPress(): void;
}

export function IconButton({ icon, label, color = "foreground", onPress }: IconButtonProps) {
  return (
    <Touchable aria-label={label} className="items-center" onPress={onPress}>
      <Icon icon={icon} size={24} color={color} />
    </Touchable>
  );
}
