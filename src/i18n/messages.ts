// Texts that several screens share.
import { i18n, type MessageDescriptor } from "@lingui/core";
import { msg, t } from "@lingui/core/macro";

import { MAX_NAME_LENGTH } from "@/constants/limits";
import { checkText } from "@/lib/text";
import type { NumberRange } from "@/lib/wholeNumber";
import type { RouteId } from "@/types/platform";

const PURPOSE_NAMES: Record<RouteId, MessageDescriptor> = {
  search: msg({ message: "Search", context: "purpose" }),
  timed: msg({ message: "Timed browsing", context: "purpose" }),
  messages: msg({ message: "Messages", context: "purpose" }),
  notifications: msg({ message: "Notifications", context: "purpose" }),
  post: msg({ message: "Post", context: "purpose" }),
  profile: msg({ message: "Profile", context: "purpose" }),
};

export function getPurposeName(routeId: RouteId): string {
  return i18n._(PURPOSE_NAMES[routeId]);
}

export function formatMinutes(minutes: number): string {
  return t`${minutes} min`;
}

export function getRangeError({ min, max }: NumberRange): string {
  return t`Enter a whole number from ${min} to ${max}.`;
}

export function getLengthError(maxLength: number): string {
  return t`Use ${maxLength} characters or fewer.`;
}

/** Validates a routine's name, a profile's name or a reminder's title. */
export function getNameError(name: string, blankMessage = t`Enter a name.`): string | undefined {
  const { error } = checkText(name, MAX_NAME_LENGTH);
  if (error === "too-long") return getLengthError(MAX_NAME_LENGTH);
  return error && blankMessage;
}
