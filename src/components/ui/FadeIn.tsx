import { useEffect, type PropsWithChildren } from "react";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

const TIMING = { duration: 200, easing: Easing.out(Easing.cubic) };

/** Fades in while rising by `riseDistance` points. Reanimated skips this under Reduce Motion. */
export function FadeIn({
  riseDistance = 0,
  children,
}: PropsWithChildren<{ riseDistance?: number }>) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, TIMING)), [progress]);
  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * riseDistance }],
  }));
  return <Animated.View style={[{ flexShrink: 1 }, style]}>{children}</Animated.View>;
}
