import {
  AuthorizationStatus,
  getAuthorizationStatus,
  onAuthorizationStatusChange,
  pollAuthorizationStatus,
  requestAuthorization,
} from "react-native-device-activity";
import type { Blocker } from "@/services/blocker";
import { createIosPicker } from "./iosPicker";
import { createIosShield } from "./iosShield";

export function createIosBlocker(): Blocker {
  let initialStatusPoll: Promise<unknown> | undefined;

  return {
    affectsOwnWebView: true,
    ...createIosPicker(),
    ...createIosShield(),

    async getPermission() {
      // Just after launch, iOS reports `notDetermined` even for an approved app.
      initialStatusPoll ??= pollAuthorizationStatus();
      await initialStatusPoll;
      return getAuthorizationStatus() === AuthorizationStatus.approved ? "granted" : "denied";
    },

    // iOS reports a refusal as an error.
    requestPermission: () =>
      requestAuthorization("individual").then(
        () => "granted",
        () => "denied",
      ),

    onPermissionChange(handler) {
      const subscription = onAuthorizationStatusChange(() => handler());
      return () => subscription.remove();
    },
  };
}
