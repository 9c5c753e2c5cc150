import { DAY_MS } from "@/constants/time";
import type { Entitlement } from "@/types/records";

const OFFLINE_TRUST_MS = 7 * DAY_MS;
const MAX_CLOCK_ROLLBACK_MS = DAY_MS;

export function isProActive({ isPro, expiresAt, lastCheckedAt }: Entitlement, now: number) {
  const trustedUntil = Math.min(expiresAt ?? Infinity, lastCheckedAt + OFFLINE_TRUST_MS);
  return isPro && now < trustedUntil && now >= lastCheckedAt - MAX_CLOCK_ROLLBACK_MS;
}
