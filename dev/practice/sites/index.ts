import type { Site } from "../engine/types";
import { instagram } from "./instagram";
import { reddit } from "./reddit";
import { youtube } from "./youtube";

export const SITES: Site[] = [instagram, reddit, youtube];
