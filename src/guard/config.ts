import { createUrlPolicy } from "@/lib/urlPolicy";
import type { GuardConfig } from "@/types/guard";

/** The parameter of the function that `buildGuardScript` wraps around the bundle. */
declare const GUARD_CONFIG: GuardConfig;

export const { urlRules, purpose, hideTargets } = GUARD_CONFIG;

export const judgeUrl = createUrlPolicy(urlRules, purpose);
