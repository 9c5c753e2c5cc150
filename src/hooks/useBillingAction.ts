import { useState } from "react";

import type { BillingResult } from "@/store/proStore";

/** Tracks one Buy or Restore at a time. */
export function useBillingAction() {
  const [status, setStatus] = useState<BillingResult | "running">();

  async function runAction(action: () => Promise<BillingResult | undefined>) {
    setStatus("running");
    setStatus(await action());
  }

  const isRunning = status === "running";
  return { isRunning, result: isRunning ? undefined : status, runAction };
}
