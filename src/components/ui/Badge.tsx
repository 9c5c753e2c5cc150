import { cva } from "class-variance-authority";
import { View } from "react-native";

import { Text } from "./Text";

const badgeVariants = cva("rounded-xl px-2 py-1", {
  variants: {
    tone: {
      success: "bg-success-tint",
      accent: "bg-accent-tint",
      warning: "bg-warning-tint",
      muted: "bg-grouped",
    },
  },
});

interface BadgeProps {
  label: string;
  tone: "success" | "accent" | "warning" | "muted";
}

export function Badge({ label, tone }: BadgeProps) {
  return (
    <View className={badgeVariants({ tone })}>
      <Text size="xs" weight="semibold" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
