import { View } from "react-native";

import type { ColorRole } from "@/constants/colors";
import { useColors } from "@/hooks/useColors";

import type { LucideIcon } from "./icons";

interface IconProps {
  icon: LucideIcon;
  size?: 16 | 18 | 20 | 24 | 40;
  color?: ColorRole;
}

/** Decorative: the control or row around it carries the label. */
export function Icon({ icon: Shape, size = 20, color = "muted" }: IconProps) {
  return (
    <View aria-hidden>
      <Shape size={size} color={useColors()[color]} strokeWidth={size > 24 ? 1.5 : 2} />
    </View>
  );
}
