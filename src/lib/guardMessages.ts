import * as v from "valibot";

import type { GuardMessage } from "@/types/guard";

import { MAX_REPORTED_URL_LENGTH } from "./guardProtocol";

// JSON escaping at most doubles a serialized URL. The other fields need under 256 characters.
const MAX_MESSAGE_LENGTH = 2 * MAX_REPORTED_URL_LENGTH + 256;

const urlSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_REPORTED_URL_LENGTH));

const messageSchema = v.pipe(
  v.string(),
  v.maxLength(MAX_MESSAGE_LENGTH),
  v.parseJson(),
  v.variant("type", [
    v.object({
      type: v.literal("ready"),
      url: urlSchema,
      documentId: v.pipe(v.string(), v.nonEmpty(), v.maxLength(64)),
    }),
    v.object({ type: v.literal("blocked"), url: urlSchema, isVeiled: v.boolean() }),
    v.object({ type: v.literal("interaction") }),
    v.object({ type: v.literal("suspended") }),
  ]),
);

/** Validates untrusted `data` from the page. Returns undefined for anything but a guard message. */
export function parseGuardMessage(data: string): GuardMessage | undefined {
  const result = v.safeParse(messageSchema, data, { abortEarly: true });
  return result.success ? result.output : undefined;
}
