import { SECOND_MS } from "@/constants/time";
import { parseGuardMessage } from "@/lib/guardMessages";
import type { Clock } from "@/services/clock";
import type { GuardMessage } from "@/types/guard";

export const MAX_MESSAGES_PER_SECOND = 60;

/**
 * Admits valid messages from the main frame's origin, at a bounded rate. `onOverflow` fires once
 * in each second that drops messages, since the guard's own may be among them.
 */
export function createMessageFilter(clock: Clock, onOverflow: () => void) {
  let windowStart = -Infinity;
  let messageCount = 0;

  return function filterMessage(
    { origin, data }: { origin: string; data: string },
    mainFrameUrls: (string | undefined)[],
  ): GuardMessage | undefined {
    if (!mainFrameUrls.some((url) => url?.startsWith(`${origin}/`))) return undefined;

    const now = clock.getMonotonicTime();
    if (now - windowStart >= SECOND_MS) {
      windowStart = now;
      messageCount = 0;
    }
    messageCount += 1;
    if (messageCount === MAX_MESSAGES_PER_SECOND + 1) onOverflow();
    return messageCount > MAX_MESSAGES_PER_SECOND ? undefined : parseGuardMessage(data);
  };
}
