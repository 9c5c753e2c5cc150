import { useLingui } from "@lingui/react/macro";
import { View } from "react-native";
import { useStore } from "zustand";

import { BAR_FONT_SCALE, Button, Icon, IconButton, Text, Touchable } from "@/components/ui";
import { ChevronLeftIcon, SearchIcon } from "@/components/ui/icons";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useApp } from "@/hooks/useApp";
import { useClosingRoutineNames } from "@/hooks/useRoutines";
import { getPurposeName } from "@/i18n/messages";
import { hasDestinationField, isTypedDestination } from "@/lib/destination";
import { getRemainingMs, WARNING_MS } from "@/lib/session";

import { Countdown, CountdownMeter } from "./Countdown";
import type { SessionProps } from "./sessionProps";

export function SessionBar({ platform, route }: SessionProps) {
  const { t } = useLingui();
  const { sessions, webSession } = useApp();
  const destination = useStore(webSession.state, (state) => state.destination);
  const isActive = useStore(sessions.state, ({ session }) => session?.state === "active");
  const isWarning = useStore(
    sessions.state,
    ({ session }) => session?.state === "active" && getRemainingMs(session) <= WARNING_MS,
  );
  const routineNames = useClosingRoutineNames(route.id);
  const warning = routineNames ? t`Last minute: ${routineNames}` : t`Last minute`;
  useAnnouncement(isWarning ? warning : undefined);

  const purposeName = getPurposeName(route.id);
  const hasQuery = destination !== undefined && isTypedDestination(route.id, destination);
  const title = hasQuery ? destination.label : purposeName;
  const subtitle = hasQuery ? purposeName : platform.name;
  const titleBlock = (
    <View className="flex-1">
      <Text
        size="sm"
        weight="semibold"
        numberOfLines={hasQuery ? 1 : 2}
        maxFontSizeMultiplier={BAR_FONT_SCALE}
      >
        {title}
      </Text>
      <Text
        size="xs"
        tone={isWarning ? "warning" : "muted"}
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_FONT_SCALE}
      >
        {isWarning ? warning : subtitle}
      </Text>
    </View>
  );

  return (
    <View>
      <View className="flex-row items-center py-1">
        <IconButton icon={ChevronLeftIcon} label={t`Previous page`} onPress={webSession.goBack} />
        {hasDestinationField(route.id) && isActive ? (
          <Touchable
            accessibilityHint={t`New search`}
            className="mr-2 flex-1 flex-row items-center gap-1 rounded-lg bg-fill px-2"
            onPress={() => webSession.setDialog("query")}
          >
            {titleBlock}
            <Icon icon={SearchIcon} size={16} />
          </Touchable>
        ) : (
          titleBlock
        )}
        <Countdown isWarning={isWarning} />
        <Button
          isInBar
          variant="ghost"

          label={t`End`}
          onPress={() => sessions.endSession("user")}
        />
      </View>
      <CountdownMeter />
    </View>
  );
}
