import type { WebSurfaceProps } from "@/services/webSurface";

import type { HostMessage, OpenCommand, ViewMessage } from "../host/protocol";
import type { WebStandInConfig } from "./types";

interface ViewHandlers extends Pick<WebSurfaceProps, "shouldAllow" | "onEvent"> {
  onFrame(jpeg: Blob): void;
}

export type SendViewMessage = (message: ViewMessage) => void;

/** Opens a view on the host and keeps it open until `signal` aborts. */
export function connectView(
  { hostUrl, getOptions }: WebStandInConfig,
  openCommand: OpenCommand,
  { shouldAllow, onEvent, onFrame }: ViewHandlers,
  signal: AbortSignal,
): SendViewMessage {
  const socket = new WebSocket(hostUrl);
  const pendingMessages: (OpenCommand | ViewMessage)[] = [openCommand];
  let hasConnected = false;

  function sendMessage(message: OpenCommand | ViewMessage) {
    if (socket.readyState === WebSocket.CONNECTING) pendingMessages.push(message);
    else if (socket.readyState === WebSocket.OPEN) socket.send(JSON.stringify(message));
  }

  function isUrlAllowed(url: string) {
    try {
      return shouldAllow(url);
    } catch {
      return false;
    }
  }

  function answerQuery(queryId: number, url: string | undefined) {
    const isAllowed = url === undefined || isUrlAllowed(url);
    sendMessage({ type: "decision", queryId, isAllowed, isOffline: getOptions().isOffline });
    if (url !== undefined) onEvent({ type: isAllowed ? "loadstart" : "refused", url });
  }

  function handleOpen() {
    hasConnected = true;
    pendingMessages.splice(0).forEach(sendMessage);
  }

  function handleMessage({ data }: MessageEvent<string | Blob>) {
    if (typeof data !== "string") return onFrame(data);
    const message: HostMessage = JSON.parse(data);
    if (message.type === "event") onEvent(message.event);
    else if (message.type === "query") answerQuery(message.queryId, message.url);
    else if (message.type === "error") console.error(`Web view host: ${message.message}`);
  }

  function handleClose() {
    onEvent({ type: "failed", kind: hasConnected ? "crashed" : "network" });
  }

  socket.addEventListener("open", handleOpen, { signal });
  socket.addEventListener("message", handleMessage, { signal });
  socket.addEventListener("close", handleClose, { signal });
  signal.addEventListener("abort", () => socket.close());
  return sendMessage;
}
