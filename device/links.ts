import { openSettings, openURL } from "expo-linking";

import type { SystemLinks } from "@/services/systemLinks";

export const links: SystemLinks = { openUrl: openURL, openSettings };
