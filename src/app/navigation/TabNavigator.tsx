import { useLingui } from "@lingui/react/macro";
import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, Text } from "@/components/ui";
import {
  BellIcon,
  FileTextIcon,
  HourglassIcon,
  HouseIcon,
  SettingsIcon,
  type LucideIcon,
} from "@/components/ui/icons";
import { useTimeZoneSync } from "@/hooks/useTimeZoneSync";
import type { TabParams } from "@/types/navigation";

import { DraftsScreen } from "../tabs/DraftsScreen";
import { HomeScreen } from "../tabs/HomeScreen";
import { LimitsScreen } from "../tabs/LimitsScreen";
import { RemindersScreen } from "../tabs/RemindersScreen";
import { SettingsScreen } from "../tabs/SettingsScreen";

const Tab = createBottomTabNavigator<TabParams>();

const TAB_BAR_HEIGHT = 56;

function createTabOptions(title: string, icon: LucideIcon): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon icon={icon} size={24} color={focused ? "accent" : "muted"} />
    ),
    // Five labels have no room to grow; iOS shows a large one on a long press instead.
    tabBarLabel: ({ focused }) => (
      <Text
        allowFontScaling={false}
        tone={focused ? "accent" : "muted"}
        className="-mx-1 text-center text-[11px] leading-4"
      >
        {title}
      </Text>
    ),
  };
}

export function TabNavigator() {
  const { t } = useLingui();
  const { bottom } = useSafeAreaInsets();
  useTimeZoneSync();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: "below-icon",
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions(t({ message: "Home", context: "tab" }), HouseIcon)}
      />
      <Tab.Screen
        name="Drafts"
        component={DraftsScreen}
        options={createTabOptions(t({ message: "Drafts", context: "tab" }), FileTextIcon)}
      />
      <Tab.Screen
        name="Reminders"
        component={RemindersScreen}
        options={createTabOptions(t({ message: "Reminders", context: "tab" }), BellIcon)}
      />
      <Tab.Screen
        name="Limits"
        component={LimitsScreen}
        options={createTabOptions(t({ message: "Limits", context: "tab" }), HourglassIcon)}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t({ message: "Settings", context: "tab" }), SettingsIcon)}
      />
    </Tab.Navigator>
  );
}
