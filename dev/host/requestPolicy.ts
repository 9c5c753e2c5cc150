import type { CDPSession } from "playwright-core";

import type { AppChannel } from "./appChannel";
import type { RequestPolicy } from "./network";

/** How long the patched Android web view waits for `shouldAllow` before it allows the request. */
const ANDROID_DECISION_TIMEOUT_MS = 1000;

export async function createRequestPolicy(
  session: CDPSession,
  channel: AppChannel,
  isAndroidLike: boolean,
): Promise<RequestPolicy> {
  const { frameTree } = await session.send("Page.getFrameTree");
  const mainFrameId = frameTree.frame.id;
  const frameIds = new Set([mainFrameId]);
  const timeoutMs = isAndroidLike ? ANDROID_DECISION_TIMEOUT_MS : undefined;
  let isTraversalOrReload = false;

  session.on("Page.frameAttached", ({ frameId }) => frameIds.add(frameId));
  session.on("Page.frameStartedNavigating", ({ frameId, navigationType }) => {
    if (frameId === mainFrameId) isTraversalOrReload = /^(history|reload)/.test(navigationType);
  });

  return {
    mainFrameId,
    frameIds,
    decideNavigation({ url, method }) {
      const skipsShouldAllow = isAndroidLike && (method === "POST" || isTraversalOrReload);
      // Android does ask about the redirects that follow such a request.
      isTraversalOrReload = false;
      return channel.requestDecision({ url: skipsShouldAllow ? undefined : url, timeoutMs });
    },
    decideSubresource: () => channel.requestDecision({ timeoutMs }),
    refuseAppLink: (url) => channel.emitEvent({ type: "refused", url }),
  };
}
