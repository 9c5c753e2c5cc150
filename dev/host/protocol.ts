import * as v from "valibot";

import type { SurfaceEvent } from "@/services/webSurface";

// A socket carries one view or one store command; its first message says which.

/** The key becomes a directory name, so it may contain no separator or dot. */
const storageKey = v.pipe(v.string(), v.uuid("storageKey must be a UUID"), v.toLowerCase());
const dimension = v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(10_000));
const viewport = v.object({ width: dimension, height: dimension });
const colorScheme = v.picklist(["light", "dark"]);
const point = { x: v.number(), y: v.number() };

const openCommandSchema = v.object({
  type: v.literal("open"),
  storageKey: v.nullable(storageKey),
  initialUrl: v.string(),
  script: v.string(),
  userAgent: v.optional(v.string()),
  isAndroidLike: v.boolean(),
  viewport,
  colorScheme,
});

const storeCommandSchema = v.variant("type", [
  v.object({ type: v.literal("flushStore"), storageKey: v.nullable(storageKey) }),
  v.object({ type: v.literal("wipeStore"), storageKey: v.nullable(storageKey) }),
  v.object({ type: v.literal("removeStore"), storageKey }),
  v.object({ type: v.literal("wipeAllStores") }),
]);

const inputCommandSchema = v.variant("type", [
  v.object({ type: v.picklist(["touchStart", "touchMove"]), ...point }),
  v.object({ type: v.picklist(["touchEnd", "touchCancel"]) }),
  v.object({ type: v.literal("wheel"), ...point, deltaX: v.number(), deltaY: v.number() }),
  v.object({
    type: v.literal("key"),
    key: v.string(),
    modifiers: v.array(v.picklist(["Alt", "Control", "Meta", "Shift"])),
  }),
  v.object({ type: v.literal("text"), text: v.string() }),
]);

const viewCommandSchema = v.variant("type", [
  inputCommandSchema,
  v.object({ type: v.literal("resize"), viewport }),
  v.object({ type: v.literal("setColorScheme"), colorScheme }),
  v.object({ type: v.literal("goBack") }),
  v.object({ type: v.literal("runScript"), script: v.string() }),
]);

export const firstMessageSchema = v.variant("type", [openCommandSchema, storeCommandSchema]);

export const viewMessageSchema = v.variant("type", [
  viewCommandSchema,
  v.object({
    type: v.literal("decision"),
    queryId: v.number(),
    isAllowed: v.boolean(),
    isOffline: v.boolean(),
  }),
]);

export type OpenCommand = v.InferOutput<typeof openCommandSchema>;
export type StoreCommand = v.InferOutput<typeof storeCommandSchema>;
export type InputCommand = v.InferOutput<typeof inputCommandSchema>;
export type ViewCommand = v.InferOutput<typeof viewCommandSchema>;
export type ViewMessage = v.InferOutput<typeof viewMessageSchema>;

/** The host's text messages. A binary message is a JPEG frame. */
export type HostMessage =
  | { type: "event"; event: SurfaceEvent }
  /** Expects a "decision". `url` is set only when the request must pass `shouldAllow`. */
  | { type: "query"; queryId: number; url?: string }
  | { type: "done" }
  | { type: "error"; message: string };
