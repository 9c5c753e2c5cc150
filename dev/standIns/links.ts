import type { SystemLinks } from "@/services/systemLinks";

import { deviceState } from "./deviceState";

export function recordOpenedLink(link: string) {
  deviceState.setState(({ openedLinks }) => ({ openedLinks: [...openedLinks, link] }));
}

/** Lists each link on the panel instead of opening it. */
export const links: SystemLinks = {
  async openUrl(url) {
    if (!url.startsWith("http") && !deviceState.getState().hasOfficialApps) {
      throw new Error(`No installed app handles ${url}.`);
    }
    recordOpenedLink(url);
  },
  openSettings: async () => recordOpenedLink("(system settings)"),
};
