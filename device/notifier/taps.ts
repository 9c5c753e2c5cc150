import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  type NotificationResponse,
} from "expo-notifications";

import type { ReminderTap } from "@/services/notifier";

export function subscribeToTaps(handler: (tap: ReminderTap) => void): () => void {
  let lastDeliveryKey: string | null = null;

  function handleResponse({ notification: { request, date } }: NotificationResponse) {
    // The native side would replay its stored response to the next subscriber.
    clearLastNotificationResponse();

    // The launch tap can arrive both stored and as an event. Repeats share their identifier.
    const deliveryKey = `${request.identifier}@${date}`;
    if (deliveryKey === lastDeliveryKey) return;
    lastDeliveryKey = deliveryKey;

    const { reminderId, platformId } = request.content.data ?? {};
    if (typeof reminderId === "string" && typeof platformId === "string") {
      handler({ reminderId, platformId });
    }
  }

  const subscription = addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}
