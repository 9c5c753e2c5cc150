import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, useMemo, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { useApp, useRecords } from "@/hooks/useApp";
import { useColors } from "@/hooks/useColors";
import { findPlatform } from "@/platforms";
import type { SessionStore } from "@/store/sessionStore";
import type { StackParams } from "@/types/navigation";

import { DraftEditorScreen } from "../modal/DraftEditorScreen";
import { LegalScreen } from "../modal/LegalScreen";
import { PaywallScreen } from "../modal/PaywallScreen";
import { PurposeSheetScreen } from "../modal/PurposeSheetScreen";
import { ReminderEditorScreen } from "../modal/ReminderEditorScreen";
import { RoutineEditorScreen } from "../modal/RoutineEditorScreen";
import { OnboardingScreen } from "../OnboardingScreen";
import { SessionScreen } from "../SessionScreen";
import { AboutScreen } from "../settings/AboutScreen";
import { FeedHidingScreen } from "../settings/FeedHidingScreen";
import { HideRulesScreen } from "../settings/HideRulesScreen";
import { LanguageScreen } from "../settings/LanguageScreen";
import { PlatformsScreen } from "../settings/PlatformsScreen";
import { ProfilesScreen } from "../settings/ProfilesScreen";
import { SubscriptionScreen } from "../settings/SubscriptionScreen";
import { TimerPresetsScreen } from "../settings/TimerPresetsScreen";
import { navigationRef } from "./navigationRef";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<StackParams>();

/** A session that survived a kill reopens, or offers the Paywall if Pro has lapsed meanwhile. */
function getInitialState(sessions: SessionStore) {
  const { session, lastEnded } = sessions.state.getState();
  if (session) return { routes: [{ name: "Tabs" }, { name: "Session" }] };
  if (lastEnded?.reason !== "pro-lapsed") return undefined;
  return { routes: [{ name: "Tabs" }, { name: "Paywall", params: { hasLapsed: true } }] };
}

const MODAL_SCREEN_NAMES = [
  "PurposeSheet",
  "Paywall",
  "Legal",
  "DraftEditor",
  "ReminderEditor",
  "RoutineEditor",
];

/** Above a modal, iOS would default to a page sheet, and would push a card out of sight. */
function getSessionPresentation(routes: { name: string }[]) {
  const sessionIndex = routes.findIndex(({ name }) => name === "Session");
  const hasModalBelow = routes.some(
    ({ name }, index) => index < sessionIndex && MODAL_SCREEN_NAMES.includes(name),
  );
  return hasModalBelow ? "fullScreenModal" : "card";
}

export function RootNavigator() {
  const { services, sessions, time } = useApp();
  const isOnboarded = useRecords((records) => records.settings.onboarded);
  const isMotionReduced = useReducedMotion();
  const { page, line } = useColors();
  const [isReady, setIsReady] = useState(false);
  const [initialState] = useState(() => getInitialState(sessions));
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: { ...DefaultTheme.colors, background: page, card: page, border: line },
    }),
    [page, line],
  );

  // Subscribing also delivers the tap that launched the app, so it waits for the navigator.
  useEffect(() => {
    if (!isReady || !isOnboarded) return undefined;
    return services.notifier.onTap((tap) => {
      if (findPlatform(tap.platformId)) navigationRef.navigate("PurposeSheet", tap);
    });
  }, [isOnboarded, isReady, services]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      initialState={initialState}
      onReady={() => setIsReady(true)}
      onStateChange={time.refreshTime}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? "none" : "default" }}
      >
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen
              name="Session"
              component={SessionScreen}
              options={({ navigation }) => ({
                gestureEnabled: false,
                presentation: getSessionPresentation(navigation.getState().routes),
              })}
            />
            <Stack.Screen name="Platforms" component={PlatformsScreen} />
            <Stack.Screen name="Profiles" component={ProfilesScreen} />
            <Stack.Screen name="FeedHiding" component={FeedHidingScreen} />
            <Stack.Screen name="HideRules" component={HideRulesScreen} />
            <Stack.Screen name="TimerPresets" component={TimerPresetsScreen} />
            <Stack.Screen name="Language" component={LanguageScreen} />
            <Stack.Screen name="Subscription" component={SubscriptionScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen
              name="PurposeSheet"
              component={PurposeSheetScreen}
              options={{ presentation: "transparentModal", animation: "fade" }}
            />
            <Stack.Group
              screenOptions={{
                presentation: "fullScreenModal",
                animation: isMotionReduced ? "none" : "slide_from_bottom",
              }}
            >
              <Stack.Screen name="Paywall" component={PaywallScreen} />
              <Stack.Screen name="Legal" component={LegalScreen} />
              <Stack.Screen
                name="DraftEditor"
                component={DraftEditorScreen}
                getId={({ params }) => params?.draftId}
              />
              <Stack.Screen name="ReminderEditor" component={ReminderEditorScreen} />
              <Stack.Screen name="RoutineEditor" component={RoutineEditorScreen} />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
