import { setNotificationHandler } from "expo-notifications";
import { Linking, Platform } from "react-native";

import type { Notifier } from "@/services/notifier";

import { getPermission, requestPermission } from "./permission";
import { cancelGroup, getGroupIds, scheduleGroup } from "./scheduler";
import { subscribeToTaps } from "./taps";

/** iOS silently drops pending requests beyond this count. */
const IOS_MAX_TRIGGER_COUNT = 64;
/** Android throws at 500 alarms per app. The remainder is reserved for libraries. */
const ANDROID_MAX_TRIGGER_COUNT = 450;
const ANDROID_12_API_LEVEL = 31;

function openExactAlarmSettings(): Promise<void> {
  return Linking.sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM");
}

export function createNotifier(): Notifier {
  // Without a handler, nothing shows while the app is in the foreground.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no heads-up banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  // A group takes several native calls, so a cancel must not overtake an earlier schedule.
  let queueTail: Promise<unknown> = Promise.resolve();
  function enqueueTask<T>(task: () => Promise<T>): Promise<T> {
    const result = queueTail.then(task);
    queueTail = result.catch(() => undefined);
    return result;
  }

  const hasExactAlarmSetting =
    Platform.OS === "android" && Platform.Version >= ANDROID_12_API_LEVEL;

  return {
    maxTriggerCount: Platform.OS === "ios" ? IOS_MAX_TRIGGER_COUNT : ANDROID_MAX_TRIGGER_COUNT,
    getPermission,
    requestPermission,
    schedule: (reminder) => enqueueTask(() => scheduleGroup(reminder)),
    cancel: (notificationId) => enqueueTask(() => cancelGroup(notificationId)),
    getScheduledIds: () => enqueueTask(getGroupIds),
    onTap: subscribeToTaps,
    openExactAlarmSettings: hasExactAlarmSetting ? openExactAlarmSettings : undefined,
  };
}
