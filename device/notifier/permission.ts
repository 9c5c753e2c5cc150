import { getPermissionsAsync, PermissionStatus, requestPermissionsAsync } from "expo-notifications";

import type { NotificationPermission } from "@/services/notifier";

import { isChannelBlocked, upsertChannel } from "./channel";

export async function getPermission(): Promise<NotificationPermission> {
  const { status, granted, canAskAgain } = await getPermissionsAsync();
  if (status === PermissionStatus.GRANTED) return (await isChannelBlocked()) ? "denied" : "granted";
  // Android 13+ reports status "denied" before the first prompt. It also does so with `granted`
  // true when notifications are disabled in Settings, where no prompt can appear.
  return canAskAgain && !granted ? "undetermined" : "denied";
}

export async function requestPermission(channelName: string): Promise<"granted" | "denied"> {
  // Android may withhold the prompt until a channel exists.
  await upsertChannel(channelName);
  await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return (await getPermission()) === "granted" ? "granted" : "denied";
}
