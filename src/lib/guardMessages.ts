import * as v from "@badrap/valita";

import type { GuardMessage } from "@/types/guard";
import { jsonText } from "@/types/schemas";

import { MAX_REPORTED_URL_LENGTH } from "./guardProtocol";

// JSON escaping at most doubles a serialized URL. The other fields need under 256 characters.
const MAX_MESSAGE_LENGTH = 2 * MAX_REPORTED_URL_LENGTH + 256;

function defineText(maxLength: number) {
  return v.string().assert((text) => text.length > 0 && text.length <= maxLength);
}

const urlSchema = defineText(MAX_REPORTED_URL_LENGTH);

const messageSchema = defineText(MAX_MESSAGE_LENGTH)
  .chain(jsonText)
  .chain(
    v.union(
      v.object({
        type: v.literal("ready"),
        url: urlSchema,
        documentId: defineText(64),
      }),
      v.object({ type: v.literal("blocked"), url: urlSchema, isVeiled: v.boolean() }),
      v.object({ type: v.literal("interaction") }),
      v.object({ type: v.literal("suspended") }),
    ),
  );

/** Validates untrusted `data` from the page. Returns undefined for anything but a guard message. */
export function parseGuardMessage(data: string): GuardMessage | undefined {
  const result = messageSchema.try(data, { mode: "strip" });
  return result.ok ? result.value : undefined;
}
