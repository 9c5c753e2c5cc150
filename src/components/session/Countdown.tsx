// The only components that redraw on a tick.
import { plural } from "@lingui/core/macro";
import { View } from "react-native";
import { useStore } from "zustand";

import { BAR_FONT_SCALE, Meter, Text } from "@/components/ui";
import { SECOND_MS } from "@/constants/time";
import { useApp } from "@/hooks/useApp";
import { getRemainingMs, getTotalMs } from "@/lib/session";

export function Countdown({ isWarning }: { isWarning: boolean }) {
  const seconds = useStore(useApp().sessions.state, ({ session }) =>
    session ? Math.ceil(getRemainingMs(session) / SECOND_MS) : 0,
  );
  // Whole minutes, so that a focused screen reader does not speak each second.
  const minutes = Math.ceil(seconds / 60);

  return (
    <View
      accessible
      role="timer"
      aria-label={plural(minutes, { one: "# minute left", other: "# minutes left" })}
    >
      <Text
        aria-hidden
        isTabular
        weight="semibold"
        tone={isWarning ? "warning" : "foreground"}
        maxFontSizeMultiplier={BAR_FONT_SCALE}
      >
        {`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`}
      </Text>
    </View>
  );
}

export function CountdownMeter() {
  const fraction = useStore(useApp().sessions.state, ({ session }) =>
    session ? getRemainingMs(session) / getTotalMs(session) : 0,
  );
  return <Meter fraction={fraction} className="h-0.5 rounded-none" />;
}
