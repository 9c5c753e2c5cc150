import type { Platform, Route } from "@/types/platform";

export interface SessionProps {
  platform: Platform;
  route: Route;
}
