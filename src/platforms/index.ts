import type { Platform, Route, RouteId } from "@/types/platform";

import { facebook } from "./facebook";
import { instagram } from "./instagram";
import { linkedin } from "./linkedin";
import { naver } from "./naver";
import { pinterest } from "./pinterest";
import { reddit } from "./reddit";
import { snapchat } from "./snapchat";
import { threads } from "./threads";
import { tiktok } from "./tiktok";
import { x } from "./x";
import { xiaohongshu } from "./xiaohongshu";
import { youtube } from "./youtube";

export const PLATFORMS: Platform[] = [
  instagram,
  youtube,
  tiktok,
  threads,
  facebook,
  xiaohongshu,
  reddit,
  x,
  pinterest,
  naver,
  snapchat,
  linkedin,
];

export function findPlatform(id: string): Platform | undefined {
  return PLATFORMS.find((platform) => platform.id === id);
}

export function getPlatform(id: string): Platform {
  const platform = findPlatform(id);
  if (!platform) throw new Error(`Unknown platform id "${id}".`);
  return platform;
}

export function getRoute(platform: Platform, routeId: RouteId): Route {
  const route = platform.routes.find(({ id }) => id === routeId);
  if (!route) throw new Error(`Platform "${platform.id}" has no route "${routeId}".`);
  return route;
}
