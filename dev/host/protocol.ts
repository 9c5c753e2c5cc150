import * as v from "@badrap/valita";

import type { SurfaceEvent } from "@/services/webSurface";
import { defineEnum, defineInteger, uuid } from "@/types/schemas";

// A socket carries one view or one store command; its first message says which.

/** The key becomes a directory name, so it may contain no separator or dot. */
const storageKey = uuid.map((key) => key.toLowerCase());
const dimension = defineInteger({ min: 1, max: 10_000 });
const viewport = v.object({ width: dimension, height: dimension });
const colorScheme = defineEnum(["light", "dark"]);
const point = { x: v.number(), y: v.number() };

const openCommandSchema = v.object({
  type: v.literal("open"),
  storageKey: storageKey.nullable(),
  initialUrl: v.string(),
  script: v.string(),
  userAgent: v.string().optional(),
  isAndroidLike: v.boolean(),
  viewport,
  colorScheme,
});

const storeCommandSchema = v.union(
  v.object({ type: v.literal("flushStore"), storageKey: storageKey.nullable() }),
  v.object({ type: v.literal("wipeStore"), storageKey: storageKey.nullable() }),
  v.object({ type: v.literal("removeStore"), storageKey }),
  v.object({ type: v.literal("wipeAllStores") }),
);

const inputCommandSchema = v.union(
  v.object({ type: defineEnum(["touchStart", "touchMove"]), ...point }),
  v.object({ type: defineEnum(["touchEnd", "touchCancel"]) }),
  v.object({ type: v.literal("wheel"), ...point, deltaX: v.number(), deltaY: v.number() }),
  v.object({
    type: v.literal("key"),
    key: v.string(),
    modifiers: v.array(defineEnum(["Alt", "Control", "Meta", "Shift"])),
  }),
  v.object({ type: v.literal("text"), text: v.string() }),
);

const viewCommandSchema = v.union(
  inputCommandSchema,
  v.object({ type: v.literal("resize"), viewport }),
  v.object({ type: v.literal("setColorScheme"), colorScheme }),
  v.object({ type: v.literal("goBack") }),
  v.object({ type: v.literal("runScript"), script: v.string() }),
);

export const firstMessageSchema = v.union(openCommandSchema, storeCommandSchema);

export const viewMessageSchema = v.union(
  viewCommandSchema,
  v.object({
    type: v.literal("decision"),
    queryId: v.number(),
    isAllowed: v.boolean(),
    isOffline: v.boolean(),
  }),
);

export type OpenCommand = v.Infer<typeof openCommandSchema>;
export type StoreCommand = v.Infer<typeof storeCommandSchema>;
export type InputCommand = v.Infer<typeof inputCommandSchema>;
export type ViewCommand = v.Infer<typeof viewCommandSchema>;
export type ViewMessage = v.Infer<typeof viewMessageSchema>;

/** The host's text messages. A binary message is a JPEG frame. */
export type HostMessage =
  | { type: "event"; event: SurfaceEvent }
  /** Expects a "decision". `url` is set only when the request must pass `shouldAllow`. */
  | { type: "query"; queryId: number; url?: string }
  | { type: "done" }
  | { type: "error"; message: string };
