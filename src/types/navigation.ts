import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { RouteId } from "./platform";

export type TabParams = Record<"Home" | "Drafts" | "Reminders" | "Limits" | "Settings", undefined>;

export type StackParams = {
  Onboarding: { stepIndex: number } | undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Session: undefined;
  PurposeSheet: { platformId: string; routeId?: RouteId; input?: string; reminderId?: string };
  Paywall: { hasLapsed: boolean } | undefined;
  Legal: { document: "privacy" | "terms" };
  DraftEditor: { draftId: string } | undefined;
  ReminderEditor: { reminderId: string } | undefined;
  RoutineEditor: { routineId: string } | undefined;
  Platforms: undefined;
  Profiles: { platformId: string };
  FeedHiding: undefined;
  HideRules: { platformId: string };
  TimerPresets: undefined;
  Language: undefined;
  Subscription: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

/* eslint-disable @typescript-eslint/no-empty-object-type -- How React Navigation types its hooks. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
