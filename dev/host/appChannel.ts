import type { WebSocket } from "ws";

import type { SurfaceEvent } from "@/services/webSurface";

import { ignoreDetachedTarget } from "./errors";
import type { Decision } from "./network";
import type { HostMessage } from "./protocol";
import { createTaskQueue } from "./taskQueue";

export type AppChannel = ReturnType<typeof createAppChannel>;

export function sendMessage(socket: WebSocket, message: HostMessage): void {
  socket.send(JSON.stringify(message));
}

/** Sends one view's events and queries to the app, in the order in which they occurred. */
export function createAppChannel(socket: WebSocket) {
  const enqueue = createTaskQueue();
  const pendingQueries = new Map<number, (decision: Decision) => void>();
  let nextQueryId = 0;
  let wasOffline = false;

  /** Holds later messages back until `buildEvent` resolves. */
  function emitDeferredEvent(buildEvent: () => Promise<SurfaceEvent>) {
    return enqueue(async () => {
      sendMessage(socket, { type: "event", event: await buildEvent() });
    }).catch(ignoreDetachedTarget);
  }

  function emitEvent(event: SurfaceEvent) {
    return emitDeferredEvent(async () => event);
  }

  function resolveQuery(queryId: number, decision: Decision) {
    wasOffline = decision.isOffline;
    pendingQueries.get(queryId)?.(decision);
    pendingQueries.delete(queryId);
  }

  /** Without `url` the app reports only `isOffline`. After `timeoutMs` the request is allowed. */
  async function requestDecision({ url, timeoutMs }: { url?: string; timeoutMs?: number }) {
    const queryId = nextQueryId++;
    const decision = new Promise<Decision>((resolve) => pendingQueries.set(queryId, resolve));
    await enqueue(() => sendMessage(socket, { type: "query", queryId, url }));
    if (timeoutMs === undefined) return decision;

    const allowRequest = () => resolveQuery(queryId, { isAllowed: true, isOffline: wasOffline });
    const timer = setTimeout(allowRequest, timeoutMs);
    return decision.finally(() => clearTimeout(timer));
  }

  return { emitEvent, emitDeferredEvent, requestDecision, resolveQuery };
}
