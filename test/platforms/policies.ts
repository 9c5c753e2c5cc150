import { ROUTE_IDS } from "@/constants/routes";
import { createUrlPolicy, pickUrlRules } from "@/lib/urlPolicy";
import { PLATFORMS } from "@/platforms";

/** Policies by platform id and purpose, built from the serialised rules that the guard receives. */
export const POLICIES = Object.fromEntries(
  PLATFORMS.map((platform) => {
    const rules = JSON.parse(JSON.stringify(pickUrlRules(platform)));
    const entries = ROUTE_IDS.map((purpose) => [purpose, createUrlPolicy(rules, purpose)]);
    return [platform.id, Object.fromEntries(entries)];
  }),
);
