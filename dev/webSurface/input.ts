import type { InputCommand } from "../host/protocol";

type SendInput = (command: InputCommand) => void;

const MODIFIERS = ["Alt", "Control", "Meta", "Shift"] as const;

/** Printable ASCII and editing keys. Tab is omitted, so that focus can leave the surface. */
const FORWARDED_KEY =
  /^([ -~]|Enter|Backspace|Delete|Escape|Home|End|Page(Up|Down)|Arrow(Up|Down|Left|Right))$/;

/** Forwards the primary pointer as a touch, so that a drag scrolls as it does on a phone. */
export function forwardPointerInput(root: HTMLElement, sendInput: SendInput, signal: AbortSignal) {
  let activePointerId: number | undefined;

  function getPoint({ clientX, clientY }: MouseEvent) {
    // The ratios undo any CSS scale on an ancestor.
    const { left, top, width, height } = root.getBoundingClientRect();
    return {
      x: ((clientX - left) * root.clientWidth) / width,
      y: ((clientY - top) * root.clientHeight) / height,
    };
  }

  function startTouch(event: PointerEvent) {
    if (!event.isPrimary || event.button !== 0) return;
    activePointerId = event.pointerId;
    root.setPointerCapture(event.pointerId);
    sendInput({ type: "touchStart", ...getPoint(event) });
  }

  function moveTouch(event: PointerEvent) {
    if (event.pointerId === activePointerId) sendInput({ type: "touchMove", ...getPoint(event) });
  }

  function endTouch(event: PointerEvent) {
    if (event.pointerId !== activePointerId) return;
    activePointerId = undefined;
    const isCompleted = event.type === "pointerup" && !root.inert;
    sendInput({ type: isCompleted ? "touchEnd" : "touchCancel" });
  }

  function forwardWheel(event: WheelEvent) {
    event.preventDefault();
    sendInput({ type: "wheel", ...getPoint(event), deltaX: event.deltaX, deltaY: event.deltaY });
  }

  root.addEventListener("pointerdown", startTouch, { signal });
  root.addEventListener("pointermove", moveTouch, { signal });
  root.addEventListener("wheel", forwardWheel, { signal, passive: false });
  // On window, because the surface can be suspended in the middle of a touch.
  window.addEventListener("pointerup", endTouch, { signal, capture: true });
  window.addEventListener("pointercancel", endTouch, { signal, capture: true });
}

/** Forwards key presses, and any text that reaches `textarea` another way: IME, paste, dictation. */
export function forwardKeyboardInput(
  textarea: HTMLTextAreaElement,
  sendInput: SendInput,
  signal: AbortSignal,
) {
  function forwardKey(event: KeyboardEvent) {
    // A disabled element keeps the focus, and receives keys, until the next frame.
    if (textarea.disabled) return;
    const { key } = event;
    // An IME reports key code 229 for the key that starts a composition.
    const isImeKey = event.isComposing || event.keyCode === 229;
    const isPaste = (event.ctrlKey || event.metaKey) && key.toLowerCase() === "v";
    const isAltCharacter = key.length === 1 && (event.altKey || event.getModifierState("AltGraph"));
    if (isImeKey || isPaste || isAltCharacter || !FORWARDED_KEY.test(key)) return;
    event.preventDefault();
    const modifiers = MODIFIERS.filter((modifier) => event.getModifierState(modifier));
    sendInput({ type: "key", key, modifiers });
  }

  function forwardText(event: Event) {
    if (event instanceof InputEvent && event.isComposing) return;
    if (textarea.value) sendInput({ type: "text", text: textarea.value });
    textarea.value = "";
  }

  textarea.addEventListener("keydown", forwardKey, { signal });
  textarea.addEventListener("input", forwardText, { signal });
  textarea.addEventListener("compositionend", forwardText, { signal });
}
