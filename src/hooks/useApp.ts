import { use } from "react";
import { useStore } from "zustand";

import { AppContext } from "@/contexts/AppContext";
import { isProActive } from "@/lib/entitlement";
import type { Records } from "@/types/records";

/** The stores and the services that the entry point handed in. */
export function useApp() {
  const app = use(AppContext);
  if (!app) throw new Error("useApp was called outside AppContext.");
  return app;
}

export function useRecords<Selected>(selector: (records: Records) => Selected): Selected {
  return useStore(useApp().records.state, selector);
}

/** Not a ticking clock; see `createTimeStore`. */
export function useNow(): number {
  return useStore(useApp().time.state, (time) => time.now);
}

export function useIsPro(): boolean {
  const entitlement = useRecords((records) => records.entitlement);
  return useStore(useApp().time.state, (time) => isProActive(entitlement, time.now));
}
