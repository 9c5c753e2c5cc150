import {
  type CSSProperties,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from "react";

import type { WebSurfaceProps } from "@/services/webSurface";

import { createFramePainter } from "./framePainter";
import { forwardKeyboardInput, forwardPointerInput } from "./input";
import type { WebStandInConfig } from "./types";
import { connectView, type SendViewMessage } from "./viewConnection";

const styles = {
  root: { position: "relative", flex: 1, width: "100%", height: "100%", overflow: "hidden" },
  canvas: { position: "absolute", top: 0, left: 0, width: "100%" },
  // Invisible and on top, so that a tap gives it the keyboard focus.
  textarea: {
    position: "absolute",
    inset: 0,
    width: "100%",
    height: "100%",
    boxSizing: "border-box",
    opacity: 0,
    resize: "none",
    cursor: "default",
    touchAction: "none",
  },
} satisfies Record<string, CSSProperties>;

function getViewport({ clientWidth, clientHeight }: HTMLElement) {
  return { width: Math.max(clientWidth, 1), height: Math.max(clientHeight, 1) };
}

/** Shows the screencast of a page in the Chromium host, and forwards input to it. */
export function RemoteWebSurface({
  ref,
  config,
  isSuspended,
  shouldAllow,
  onEvent,
  ...viewProps
}: WebSurfaceProps & { config: WebStandInConfig }) {
  const [initialViewProps] = useState(viewProps);
  const rootRef = useRef<HTMLDivElement>(null);
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const textareaRef = useRef<HTMLTextAreaElement>(null);
  const sendMessageRef = useRef<SendViewMessage>(null);
  const checkUrl = useEffectEvent(shouldAllow);
  const emitEvent = useEffectEvent(onEvent);

  useImperativeHandle(
    ref,
    () => ({
      goBack: () => sendMessageRef.current?.({ type: "goBack" }),
      runScript: (script) => sendMessageRef.current?.({ type: "runScript", script }),
    }),
    [],
  );

  useEffect(() => {
    const root = rootRef.current;
    const canvas = canvasRef.current;
    const textarea = textareaRef.current;
    if (!root || !canvas || !textarea) return;

    const controller = new AbortController();
    const { signal } = controller;
    const darkQuery = matchMedia("(prefers-color-scheme: dark)");
    const getColorScheme = () => (darkQuery.matches ? "dark" : "light");

    const sendMessage = connectView(
      config,
      {
        type: "open",
        ...initialViewProps,
        isAndroidLike: config.getOptions().isAndroidLike,
        viewport: getViewport(root),
        colorScheme: getColorScheme(),
      },
      {
        shouldAllow: (url) => checkUrl(url),
        onEvent: (event) => emitEvent(event),
        onFrame: createFramePainter(canvas),
      },
      signal,
    );
    sendMessageRef.current = sendMessage;

    forwardPointerInput(root, sendMessage, signal);
    forwardKeyboardInput(textarea, sendMessage, signal);
    darkQuery.addEventListener(
      "change",
      () => sendMessage({ type: "setColorScheme", colorScheme: getColorScheme() }),
      { signal },
    );
    const resizeObserver = new ResizeObserver(() => {
      sendMessage({ type: "resize", viewport: getViewport(root) });
    });
    resizeObserver.observe(root);

    return () => {
      resizeObserver.disconnect();
      controller.abort();
    };
  }, [config, initialViewProps]);

  return (
    <div ref={rootRef} data-testid="web-surface" inert={isSuspended} style={styles.root}>
      <canvas ref={canvasRef} aria-hidden style={styles.canvas} />
      <textarea
        ref={textareaRef}
        aria-label="Web page"
        autoCapitalize="none"
        autoComplete="off"
        spellCheck={false}
        disabled={isSuspended}
        style={styles.textarea}
      />
    </div>
  );
}
