import type { RouteId } from "@/types/platform";
import type { UrlRules } from "@/types/urlRules";
import type { UrlPolicy } from "@/types/verdict";

import { createUrlPolicy } from "./policy";

const policiesByRules = new WeakMap<UrlRules, Partial<Record<RouteId, UrlPolicy>>>();

/** Compiles each policy once, since the search field needs one on every key. */
export function getUrlPolicy(rules: UrlRules, purpose: RouteId): UrlPolicy {
  const policies = policiesByRules.get(rules) ?? {};
  policiesByRules.set(rules, policies);
  policies[purpose] ??= createUrlPolicy(rules, purpose);
  return policies[purpose];
}
