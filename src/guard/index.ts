// The bundle's entry point. `buildGuardScript` evaluates it once per document.
// These modules use arrow functions, which minify about 800 bytes smaller than declarations.
import { GUARD_HANDLE_KEY } from "@/lib/guardProtocol";

import { installFrameMediaControl } from "./media";
import { visitAllRoots, wrapAttachShadow } from "./roots";
import { handleCommand, startTopFrameGuard } from "./topFrame";

const isTopFrame = window === top;

wrapAttachShadow();
if (isTopFrame) startTopFrameGuard();
else installFrameMediaControl();

Object.defineProperty(window, Symbol.for(GUARD_HANDLE_KEY), {
  value: isTopFrame ? handleCommand : () => visitAllRoots(),
});
