import type { Site } from "../engine/types";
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

export const SITES: Site[] = [
  facebook,
  instagram,
  linkedin,
  naver,
  pinterest,
  reddit,
  snapchat,
  threads,
  tiktok,
  x,
  xiaohongshu,
  youtube,
];
