import { useLingui } from "@lingui/react/macro";

import { Banner } from "@/components/ui";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { BillingResult } from "@/store/proStore";

export function BillingResultBanner({ result }: { result: BillingResult | undefined }) {
  const { t } = useLingui();
  const messages: Partial<Record<BillingResult, string>> = {
    pending: t`Your purchase is pending. Pro unlocks once the store approves it.`,
    unconfirmed: t`The store hasn't confirmed your purchase yet. Try Restore purchases in a moment.`,
    failed: t`The purchase didn't go through.`,
    restored: t`Purchase restored.`,
    "no-purchase": t`No purchase found`,
    unavailable: t`Store unavailable, try later`,
  };
  const message = result && messages[result];
  const isError = result === "failed" || result === "unavailable";
  // An error banner announces itself.
  useAnnouncement(isError ? undefined : message);
  return message ? <Banner isError={isError} message={message} /> : null;
}
