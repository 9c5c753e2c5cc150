import type { CDPSession, Page } from "playwright-core";

import { ignoreDetachedTarget } from "./errors";
import type { InputCommand } from "./protocol";

/** Moves and wheel steps are not awaited: each takes a frame, and Chromium coalesces them. */
export async function dispatchInput(page: Page, session: CDPSession, command: InputCommand) {
  switch (command.type) {
    case "touchStart": {
      const { type, ...point } = command;
      await session.send("Input.dispatchTouchEvent", { type, touchPoints: [point] });
      break;
    }
    case "touchMove": {
      const { type, ...point } = command;
      session
        .send("Input.dispatchTouchEvent", { type, touchPoints: [point] })
        .catch(ignoreDetachedTarget);
      break;
    }
    case "touchEnd":
    case "touchCancel":
      await session.send("Input.dispatchTouchEvent", { type: command.type, touchPoints: [] });
      break;
    case "wheel":
      session
        .send("Input.dispatchMouseEvent", { ...command, type: "mouseWheel" })
        .catch(ignoreDetachedTarget);
      break;
    case "key":
      await page.keyboard.press([...command.modifiers, command.key].join("+"));
      break;
    case "text":
      await page.keyboard.insertText(command.text);
      break;
  }
}
