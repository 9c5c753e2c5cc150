// The onboarding pictures, drawn from the theme's colours so that they follow dark mode.
import type { PropsWithChildren } from "react";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { Icon } from "@/components/ui";
import {
  CheckIcon,
  HourglassIcon,
  MessageCircleIcon,
  SearchIcon,
  ShieldCheckIcon,
  TimerIcon,
} from "@/components/ui/icons";
import { useColors } from "@/hooks/useColors";

function Backdrop({ children }: PropsWithChildren) {
  return (
    <View
      aria-hidden
      className="size-60 items-center justify-center gap-3 self-center rounded-full bg-accent-track"
    >
      {children}
    </View>
  );
}

export function PurposeIllustration() {
  const otherRows = [MessageCircleIcon, TimerIcon].map((icon, index) => (
    <View key={index} className="w-44 flex-row items-center gap-3 rounded-xl bg-card p-3">
      <Icon icon={icon} />
      <View className="h-2 w-20 rounded-full bg-line" />
    </View>
  ));
  return (
    <Backdrop>
      {otherRows[0]}
      <View className="w-56 flex-row items-center gap-3 rounded-xl bg-primary p-4">
        <Icon icon={SearchIcon} size={24} color="on-primary" />
        <View className="h-2 flex-1 rounded-full bg-on-primary" />
        <Icon icon={CheckIcon} size={24} color="on-primary" />
      </View>
      {otherRows[1]}
    </Backdrop>
  );
}

export function NoFeedIllustration() {
  return (
    <Backdrop>
      <View className="h-52 w-32 gap-2 rounded-2xl bg-card p-3">
        <View className="h-16 rounded-lg bg-primary" />
        <View className="h-2 w-20 rounded-full bg-line" />
        <View className="flex-1 rounded-lg border border-dashed border-edge opacity-60" />
        <View className="flex-1 rounded-lg border border-dashed border-edge opacity-30" />
      </View>
      <View className="absolute bottom-8 right-6 size-[72px] items-center justify-center rounded-full bg-primary">
        <Icon icon={ShieldCheckIcon} size={40} color="on-primary" />
      </View>
    </Backdrop>
  );
}

export function TimerIllustration() {
  const colors = useColors();
  const ring = { cx: 88, cy: 88, r: 68, fill: "none", strokeWidth: 12 };
  return (
    <Backdrop>
      <View className="size-44 items-center justify-center rounded-full bg-card">
        <View className="absolute -rotate-90">
          <Svg width={176} height={176}>
            <Circle {...ring} stroke={colors.line} />
            <Circle
              {...ring}
              stroke={colors.accent}
              strokeDasharray="300 428"
              strokeLinecap="round"
            />
          </Svg>
        </View>
        <Icon icon={HourglassIcon} size={40} color="accent" />
      </View>
    </Backdrop>
  );
}
