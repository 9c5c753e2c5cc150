import { memo, useEffect, useImperativeHandle, useLayoutEffect, useState } from "react";
import { AppState, View } from "react-native";
import { WebView } from "react-native-webview";

import type { WebSurfaceProps } from "@/services/webSurface";

import { createSurfaceController } from "./surfaceController";

const MemoizedWebView = memo(WebView);

// Keyboard.dismiss() reaches only React Native's own inputs.
const DISMISS_KEYBOARD_SCRIPT = "document.activeElement?.blur()";

export function WebSurface({ ref, ...props }: WebSurfaceProps) {
  const { isSuspended, shouldAllow, onEvent } = props;
  const [{ channel, shouldRenderWebView, webViewProps, reportInitialLoad }] = useState(() =>
    createSurfaceController(props),
  );

  useLayoutEffect(() => {
    channel.setCallbacks({ shouldAllow, onEvent });
  }, [channel, shouldAllow, onEvent]);

  useLayoutEffect(() => {
    channel.open();
    reportInitialLoad();
    return () => channel.close();
  }, [channel, reportInitialLoad]);

  useEffect(() => {
    // Face ID and password managers deactivate the app, and then autofill the focused field.
    const isAppActive = AppState.currentState === "active";
    if (isSuspended && isAppActive) channel.runScript(DISMISS_KEYBOARD_SCRIPT);
  }, [channel, isSuspended]);

  useImperativeHandle(
    ref,
    () => ({
      goBack: () => channel.goBack(),
      runScript: (script) => channel.runScript(script),
    }),
    [channel],
  );

  return (
    <View
      className="flex-1"
      // View flattening would reparent the native web view whenever `isSuspended` changes.
      collapsable={false}
      // On iOS, "none" clears userInteractionEnabled, which would also blur the focused field.
      pointerEvents={isSuspended ? "box-only" : "auto"}
      aria-hidden={isSuspended}
    >
      {shouldRenderWebView && (
        <MemoizedWebView {...webViewProps} allowsFullscreenVideo={!isSuspended} />
      )}
    </View>
  );
}
