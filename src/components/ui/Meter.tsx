import { View } from "react-native";

import { mergeClasses } from "@/lib/classNames";

/** Decorative: the text beside it gives the same value. `fraction` runs from 0 to 1. */
export function Meter({ fraction, className }: { fraction: number; className?: string }) {
  return (
    <View
      aria-hidden
      className={mergeClasses("h-1 overflow-hidden rounded-sm bg-accent-track", className)}
    >
      <View className="h-full bg-accent" style={{ width: `${Math.min(1, fraction) * 100}%` }} />
    </View>
  );
}
