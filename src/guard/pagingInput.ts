import { addListeners, findInPath, stopEvent } from "./dom";

const CONTROL_SELECTOR = "input,textarea,select,[contenteditable],[role=slider]";
/** A release within this distance of the press is a tap. */
const TAP_SLOP_PX = 10;

type DragInputEvent = MouseEvent | TouchEvent;

const getPoint = (event: DragInputEvent) =>
  "changedTouches" in event ? event.changedTouches[0] : event;

/**
 * Keeps vertical drags, wheel turns and paging keys from the page's scripts while `isLocked`.
 * No default action is cancelled, so chats and comments still scroll natively.
 */
export const interceptPagingInput = (isLocked: () => boolean) => {
  let startPoint: ReturnType<typeof getPoint>;

  const interceptEvent = (event: Event) => {
    if (isLocked() && !findInPath(event, CONTROL_SELECTOR)) stopEvent(event);
  };

  const createDragListener = (minDistance: number) => (event: DragInputEvent) => {
    const point = getPoint(event);
    if (!point || !startPoint) return;
    const distanceX = Math.abs(point.clientX - startPoint.clientX);
    const distanceY = Math.abs(point.clientY - startPoint.clientY);
    if (distanceY > distanceX && distanceY > minDistance) interceptEvent(event);
    // Later mouse moves are hovering.
    if (event.type === "mouseup") startPoint = undefined;
  };

  addListeners(["pointerdown", "touchstart"], (event: DragInputEvent) => {
    startPoint = getPoint(event);
  });
  addListeners(["pointermove", "touchmove", "mousemove"], createDragListener(0));
  addListeners(["pointerup", "touchend", "mouseup"], createDragListener(TAP_SLOP_PX));
  addListeners(["wheel"], (event: WheelEvent) => {
    if (Math.abs(event.deltaY) > Math.abs(event.deltaX)) interceptEvent(event);
  });
  addListeners(["keydown", "keyup"], (event: KeyboardEvent) => {
    if (/^(Arrow|Page)(Up|Down)$/.test(event.key)) interceptEvent(event);
  });
};
