import {
  AndroidImportance,
  getNotificationChannelAsync,
  setNotificationChannelAsync,
} from "expo-notifications";
import { Platform } from "react-native";

export const CHANNEL_ID = "reminders";

/** Creates or renames the Android channel. Android keeps the user's own settings for it. */
export async function upsertChannel(name: string): Promise<void> {
  if (Platform.OS !== "android") return;
  await setNotificationChannelAsync(CHANNEL_ID, { name, importance: AndroidImportance.HIGH });
}

/** A user can block the channel while the app's permission stays granted. */
export async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== "android") return false;
  const channel = await getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === AndroidImportance.NONE;
}
