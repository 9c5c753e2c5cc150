import { cva, type VariantProps } from "class-variance-authority";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from "react-native";

import { useLocale } from "@/hooks/useLocale";
import { mergeClasses } from "@/lib/classNames";

const textVariants = cva("", {
  variants: {
    size: {
      xs: "text-xs",
      sm: "text-sm",
      base: "text-base",
      lg: "text-lg",
      xl: "text-xl",
      "2xl": "text-2xl",
      "4xl": "text-4xl",
    },
    tone: {
      foreground: "text-foreground",
      muted: "text-muted",
      accent: "text-accent",
      error: "text-error",
      warning: "text-warning",
      success: "text-success",
      "on-primary": "text-on-primary",
    },
  },
  defaultVariants: { size: "base", tone: "foreground" },
});

const FONT_CLASSES = {
  regular: { inter: "font-inter", system: "font-normal" },
  semibold: { inter: "font-inter-semibold", system: "font-semibold" },
  bold: { inter: "font-inter-bold", system: "font-bold" },
};

// NativeWind has no native form of `tabular-nums`.
const TABULAR_DIGITS: TextStyle = { fontVariant: ["tabular-nums"] };

/** How far text grows with the system's size where it must stay inside a fixed bar. */
export const BAR_FONT_SCALE = 1.3;

type FontWeight = keyof typeof FONT_CLASSES;

export function useFontClass(weight: FontWeight): string {
  return FONT_CLASSES[weight][useLocale().language.usesSystemFont ? "system" : "inter"];
}

interface TextProps extends Omit<NativeTextProps, "style">, VariantProps<typeof textVariants> {
  weight?: FontWeight;
  isTabular?: boolean;
}

export function Text({
  size,
  tone,
  weight = "regular",
  isTabular,
  className,
  ...props
}: TextProps) {
  return (
    <NativeText
      className={mergeClasses(textVariants({ size, tone }), useFontClass(weight), className)}
      style={isTabular ? TABULAR_DIGITS : undefined}
      {...props}
    />
  );
}
