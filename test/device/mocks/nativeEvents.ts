import { EventEmitter } from "node:events";

/** Emits the events of the mocked native modules. */
export const nativeEvents = new EventEmitter();

export function addListener(eventName, listener) {
  nativeEvents.on(eventName, listener);
  return { remove: () => nativeEvents.off(eventName, listener) };
}
