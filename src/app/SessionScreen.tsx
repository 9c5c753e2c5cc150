import {
  CommonActions,
  StackActions,
  useFocusEffect,
  usePreventRemove,
} from "@react-navigation/native";
import { useCallback, useEffect } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { BottomInset, Screen } from "@/components/layout";
import { SessionBar } from "@/components/session/SessionBar";
import { SessionCover } from "@/components/session/SessionCover";
import { SessionDialog } from "@/components/session/SessionDialog";
import { SessionPage } from "@/components/session/SessionPage";
import { KeyboardInset } from "@/components/ui";
import { useApp } from "@/hooks/useApp";
import { getPlatform, getRoute } from "@/platforms";
import type { ScreenProps } from "@/types/navigation";

export function SessionScreen({ navigation }: ScreenProps<"Session">) {
  const { sessions, webSession } = useApp();
  const session = useStore(
    sessions.state,
    useShallow(
      ({ session: open }) =>
        open && { id: open.id, platformId: open.platformId, routeId: open.routeId },
    ),
  );
  const isOpen = session !== undefined;

  // The phone's Back reaches the navigator as an attempt to remove this screen.
  usePreventRemove(isOpen, webSession.goBack);

  useFocusEffect(
    useCallback(() => {
      webSession.setScreenFocused(true);
      return () => webSession.setScreenFocused(false);
    }, [webSession]),
  );

  useEffect(() => {
    if (isOpen) return;
    // Affects only this screen, since a tapped reminder's sheet may be above it.
    navigation.dispatch((state) => {
      if (sessions.state.getState().lastEnded?.reason === "pro-lapsed") {
        return { ...StackActions.replace("Paywall", { hasLapsed: true }), target: state.key };
      }
      const routes = state.routes.filter(({ name }) => name !== "Session");
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }, [isOpen, navigation, sessions]);

  if (!session) return null;
  const platform = getPlatform(session.platformId);
  const sessionProps = { platform, route: getRoute(platform, session.routeId) };

  return (
    <Screen key={session.id} header={<SessionBar {...sessionProps} />}>
      <KeyboardInset>
        <View className="flex-1">
          <SessionPage />
          <SessionCover {...sessionProps} />
        </View>
      </KeyboardInset>
      <BottomInset />
      <SessionDialog {...sessionProps} />
    </Screen>
  );
}
