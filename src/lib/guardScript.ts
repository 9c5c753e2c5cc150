import { GUARD_BUNDLE, MANGLED_KEYS } from "@/generated/guardBundle";
import type { GuardCommand, GuardConfig } from "@/types/guard";
import type { HideRule } from "@/types/hideRule";
import type { Platform, RouteId } from "@/types/platform";

import { GUARD_HANDLE_KEY } from "./guardProtocol";
import { pickUrlRules } from "./urlPolicy";

const GUARD_HANDLE = `window[Symbol.for("${GUARD_HANDLE_KEY}")]`;

interface GuardScriptOptions {
  platform: Platform;
  purpose: RouteId;
  /** The rules in force. `platform.feedContainers` apply in addition. */
  hideRules: HideRule[];
}

/** Serializes `config` as an object literal with the keys that the minified bundle reads. */
function serializeConfig(config: GuardConfig): string {
  // Only a key can match, because JSON escapes every quote inside a string.
  return JSON.stringify(config).replace(
    /([{,])"(\w+)":/g,
    (_, delimiter: string, key: string) => `${delimiter}${MANGLED_KEYS[key] ?? key}:`,
  );
}

/**
 * Builds the script that starts the guard, or makes a running one check and report again.
 * Injected scripts end in `true`, because iOS rejects a result that it cannot serialize.
 */
export function buildGuardScript({ platform, purpose, hideRules }: GuardScriptOptions): string {
  const config: GuardConfig = {
    urlRules: pickUrlRules(platform),
    purpose,
    hideTargets: [...platform.feedContainers, ...hideRules.flatMap((rule) => rule.targets)],
  };
  const startExpression = `(GUARD_CONFIG=>{${GUARD_BUNDLE}})(${serializeConfig(config)})`;
  return `${GUARD_HANDLE}?${GUARD_HANDLE}():${startExpression};true;`;
}

export function getDefaultHideRules(platform: Platform): HideRule[] {
  return platform.hideRules.filter((rule) => !rule.isAdFilter);
}

/** Builds a script that delivers `command`. It does nothing in a document with no guard. */
export function buildGuardCommand(command: GuardCommand): string {
  return `${GUARD_HANDLE}?.(${JSON.stringify(command)});true;`;
}
